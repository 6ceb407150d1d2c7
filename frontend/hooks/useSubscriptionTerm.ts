// The sentence that says when the subscription renews, ends or ended.
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useAccess, useEntitlement } from './useSubscription';

export function useSubscriptionTerm(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const access = useAccess();
  const entitlement = useEntitlement();

  if (access === 'unverified') return t('subscription.unverifiedHint');
  if (!entitlement?.expiresAt) return t('subscription.freeHint');
  const date = format.date(entitlement.expiresAt);
  if (access === 'premium')
    return t(entitlement.willRenew ? 'subscription.renewsOn' : 'subscription.endsOn', { date });
  // A refund ends premium before its date.
  const refunded = !entitlement.isPremium && entitlement.expiresAt > entitlement.lastVerifiedAt;
  return refunded ? t('subscription.freeHint') : t('subscription.endedOn', { date });
}
