import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { iconsArt } from '@/assets/art/icons';
import { Button } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Notice, type Tone } from '@/components/common/Notice';
import { Picture } from '@/components/common/Picture';
import { AdultPage } from '@/components/screens/shared/AdultPage';
import { LinkFailure, OutsideLinks } from '@/components/screens/shared/OutsideLinks';
import { colours, space } from '@/constants/theme';
import { useAdultText, type AdultKey } from '@/i18n/menus/useAdultText';
import { useApp } from '@/store/store';

import { CurrentPlan, Offer } from './components/PlanCards';

type Outcome = 'success' | 'cancelled' | 'failed' | 'unconfirmed' | 'restored' | 'nothing';

const NEWS: Record<Outcome, { key: AdultKey; tone: Tone } | null> = {
  success: { key: 'plans.bought', tone: 'good' },
  cancelled: null,
  failed: { key: 'plans.failed', tone: 'problem' },
  unconfirmed: { key: 'plans.unconfirmed', tone: 'problem' },
  restored: { key: 'plans.restored', tone: 'good' },
  nothing: { key: 'plans.nothingToRestore', tone: 'problem' },
};

export function PlansScreen(): ReactElement {
  const t = useAdultText();
  const { products, plansStatus, entitlement, unlocked, loadPlans, buy, restorePurchases, goHome } =
    useApp();
  const [outcome, setOutcome] = useState<Outcome | 'waiting' | 'unreachable' | null>(null);
  useEffect(() => void loadPlans(), [loadPlans]);

  async function ask(request: () => Promise<typeof outcome>): Promise<void> {
    setOutcome('waiting');
    setOutcome(await request());
  }
  const reload = (): Promise<void> => ask(() => loadPlans().then(() => null));
  const restore = (): Promise<void> =>
    ask(() => restorePurchases().then((result) => (result === 'failed' ? 'unreachable' : result)));

  const busy = outcome === 'waiting' || plansStatus === 'loading';
  const held = unlocked ? entitlement : null;
  // The plan held takes its own offer's place, so a second tap never lands on another offer.
  const offers = held?.kind === 'lifetime' ? [] : products;

  function status(): ReactElement | null {
    if (outcome === 'waiting' || plansStatus === 'loading') return <Waiting />;
    if (outcome === 'unreachable' || (plansStatus === 'unreachable' && !outcome)) {
      const text = unlocked ? t('plans.unreachable') : t('plans.connect');
      return (
        <Notice testID="plans-message" tone="problem" text={text}>
          <Button
            testID="plans-retry"
            look="secondary"
            label={t('common.retry')}
            onPress={reload}
          />
        </Notice>
      );
    }
    const news = outcome && NEWS[outcome];
    return (
      news && (
        <Notice testID="plans-message" tone={news.tone} text={t(news.key)}>
          {news.tone === 'good' && (
            <Button testID="to-shelf" label={t('menu.toShelf')} onPress={goHome} />
          )}
        </Notice>
      )
    );
  }

  return (
    <AdultPage testID="screen-plans" title={t('plans.title')} footer={status()}>
      <LinkFailure />
      <View style={styles.line}>
        <Picture art={iconsArt.plans} width={60} />
        <Copy kind="heading" style={styles.pitch}>
          {t('plans.pitch')}
        </Copy>
      </View>
      <Notice testID="plans-local" text={t('plans.local')} />
      {held && !offers.some(({ kind }) => kind === held.kind) && <CurrentPlan {...held} />}
      {offers.map((product) =>
        product.kind === held?.kind ? (
          <CurrentPlan key={product.id} {...held} />
        ) : (
          <Offer
            key={product.id}
            product={product}
            firstPlan={!entitlement || entitlement.kind === 'none'}
            busy={busy}
            onBuy={() => ask(() => buy(product.id))}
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
        onPress={restore}
      />
      <OutsideLinks withManage />
    </AdultPage>
  );
}

function Waiting(): ReactElement {
  const t = useAdultText();
  return (
    <View testID="plans-loading" role="status" style={[styles.line, styles.waiting]}>
      <ActivityIndicator aria-hidden color={colours.pine} />
      <Copy style={styles.pitch}>{t('plans.loading')}</Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  pitch: { flexShrink: 1 },
  waiting: { justifyContent: 'center', paddingVertical: space.small },
});
