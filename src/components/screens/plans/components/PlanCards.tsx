import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Product } from '@/billing/BillingService';
import { Button } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Panel } from '@/components/common/Panel';
import type { ToldPlan } from '@/components/screens/shared/usePlanStory';
import { tints } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';

export function CurrentPlan({ story, summary, advice }: ToldPlan): ReactElement {
  const t = useAdultText();
  const held = 'kind' in story;
  return (
    <Panel testID="current-plan" title={t('plans.current')} style={held && styles.held}>
      <Copy kind="strong">{summary}</Copy>
      {held && <Copy>{t(`plans.${story.kind}Terms`)}</Copy>}
      {story.state === 'ended' && <Copy>{advice}</Copy>}
    </Panel>
  );
}

interface OfferProps {
  product: Product;
  /** Stores give the trial only with a first plan. */
  firstPlan: boolean;
  busy: boolean;
  onBuy: () => void;
}

/** The amount billed is the largest thing on it; the trial and renewal follow. */
export function Offer({ product, firstPlan, busy, onBuy }: OfferProps): ReactElement {
  const t = useAdultText();
  const { kind, price, trialDays } = product;
  const trial = firstPlan && trialDays > 0;
  return (
    <Panel title={t(`plans.${kind}`)} style={styles.offer}>
      <Copy kind="figure">{t(`plans.${kind}Price`, { price })}</Copy>
      {trial && <Copy>{t('plans.trial', { days: trialDays })}</Copy>}
      <Copy style={styles.terms}>{t(`plans.${kind}Terms`)}</Copy>
      <Button
        testID={`buy-${kind}`}
        look={trial ? 'primary' : 'secondary'}
        label={trial ? t('plans.startTrial') : t('plans.choose')}
        context={`${t(`plans.${kind}`)}, ${price}`}
        disabled={busy}
        onPress={onBuy}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  held: { gap: 2, backgroundColor: tints.pineWash },
  offer: { gap: 2 },
  terms: { marginBottom: 8 },
});
