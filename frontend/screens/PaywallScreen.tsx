// The offer for a free family, its confirmation once premium, and a request to connect when that cannot be checked.
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { DetailHeader } from '../components/DetailHeader';
import { Benefits } from '../components/paywall/Benefits';
import { Offer } from '../components/paywall/Offer';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import { useBusy } from '../hooks/useBusy';
import { useDevice } from '../hooks/useDevice';
import { useGoBack } from '../hooks/useGoBack';
import { useAccess } from '../hooks/useSubscription';
import { useSubscriptionTerm } from '../hooks/useSubscriptionTerm';

export function PaywallScreen() {
  const { t } = useTranslation();
  const { subscription } = useDevice();
  const access = useAccess();
  const term = useSubscriptionTerm();
  const goBack = useGoBack();
  const [checking, during] = useBusy();
  const header = <DetailHeader closes title={t('paywall.title')} subtitle={t('paywall.subtitle')} />;

  if (access === 'free') return <Offer header={header} />;
  if (access === 'unverified') {
    return (
      <Screen
        narrow
        header={header}
        footer={
          <Button
            label={t('common.retry')}
            loading={checking}
            onPress={() => during(subscription.recheck())}
          />
        }
      >
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('subscription.unverified')}
          message={term}
        />
      </Screen>
    );
  }
  return (
    <Screen narrow header={header} footer={<Button label={t('common.continue')} onPress={goBack} />}>
      <EmptyState icon="checkmark-circle" tone="success" title={t('paywall.confirmed')} message={term} />
      <Benefits />
    </Screen>
  );
}
