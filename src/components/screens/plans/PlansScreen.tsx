import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Notice } from '@/components/common/Notice';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { LinkFailure, OutsideLinks } from '@/components/screens/shared/OutsideLinks';
import { usePlanStory } from '@/components/screens/shared/usePlanStory';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

import { CurrentPlan, Offer } from './components/PlanCards';
import { ToyParade } from './components/ToyParade';
import { useStoreStatus } from './useStoreStatus';

export function PlansScreen(): ReactElement {
  const t = useAdultText();
  const { products, entitlement, loadPlans, buy, restorePurchases } = useApp();
  const plan = usePlanStory();
  const { busy, message } = useStoreStatus();
  useEffect(() => void loadPlans(), [loadPlans]);

  const heldKind = 'kind' in plan.story ? plan.story.kind : null;
  const offers = heldKind === 'lifetime' ? [] : products;
  const hadPlan = entitlement !== null && entitlement.kind !== 'none';

  return (
    <AdultPage testID="screen-plans" title={t('plans.title')} footer={message}>
      <LinkFailure />
      <ToyParade />
      <Notice testID="plans-local" text={t('plans.local')} />
      {hadPlan && !offers.some(({ kind }) => kind === heldKind) && <CurrentPlan {...plan} />}
      {/* The plan held takes its own offer's place, so that the other offers stay where they are. */}
      {offers.map((product) =>
        product.kind === heldKind ? (
          <CurrentPlan key={product.id} {...plan} />
        ) : (
          <Offer
            key={product.id}
            product={product}
            firstPlan={!hadPlan}
            busy={busy}
            onBuy={() => buy(product.id)}
          />
        ),
      )}
      <Copy kind="note">{t('plans.howToCancel')}</Copy>
      {Platform.OS === 'ios' && <Copy kind="note">{t('plans.family')}</Copy>}
      <Button
        testID="restore"
        look="secondary"
        label={t('plans.restore')}
        disabled={busy}
        onPress={restorePurchases}
      />
      <OutsideLinks withManage />
    </AdultPage>
  );
}
