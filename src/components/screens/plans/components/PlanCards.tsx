import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Product } from '@/billing/BillingService';
import { Button } from '@/components/common/Button';
import { Copy } from '@/components/common/Copy';
import { Panel } from '@/components/common/Panel';
import { colours, tints } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';
import { useDates } from '@/i18n/menus/useDates';
import type { Entitlement } from '@/rules/entitlement';

export function CurrentPlan({ kind, inTrial, expiresAt }: Entitlement): ReactElement {
  const t = useAdultText();
  const dates = useDates();
  const until = inTrial ? 'plans.trialUntil' : 'plans.activeUntil';
  return (
    <Panel testID="current-plan" style={styles.current}>
      <Copy kind="label" colour={colours.pine}>
        {t('plans.current')}
      </Copy>
      <Copy kind="figure">{t(`plans.${kind}`)}</Copy>
      <Copy>
        {expiresAt
          ? t(until, { plan: t(`plans.${kind}`), date: dates.day(new Date(expiresAt)) })
          : t('plans.lifetimeTerms')}
      </Copy>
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
  const action = trial ? t('plans.startTrial') : t('plans.choose');
  return (
    <Panel style={[styles.offer, trial && styles.featured]}>
      <Copy kind="heading">{t(`plans.${kind}`)}</Copy>
      <Copy kind="figure">{t(`plans.${kind}Price`, { price })}</Copy>
      {trial && <Copy>{t('plans.trial', { days: trialDays })}</Copy>}
      <Copy kind="note" style={styles.terms}>
        {t(`plans.${kind}Terms`)}
      </Copy>
      <Button
        testID={`buy-${kind}`}
        look={trial ? 'primary' : 'secondary'}
        label={action}
        context={`${t(`plans.${kind}`)}, ${price}`}
        disabled={busy}
        onPress={onBuy}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  current: { gap: 2, backgroundColor: tints.pineWash, borderColor: colours.grass },
  offer: { gap: 2 },
  featured: { borderColor: colours.pine },
  terms: { marginBottom: 10 },
});
