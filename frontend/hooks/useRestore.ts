// Restores the store's purchases and says what came of it.
import { useTranslation } from 'react-i18next';
import { showBanner } from '../stores/bannerStore';
import { useBusy } from './useBusy';
import { useDevice } from './useDevice';

export function useRestore() {
  const { t } = useTranslation();
  const { subscription } = useDevice();
  const [restoring, during] = useBusy();

  // With no store here, the server may still know of a subscription bought elsewhere.
  const find = async () => {
    if (subscription.canPurchase) return subscription.restore();
    return (await subscription.recheck()) === 'premium' ? 'premium' : 'noStore';
  };
  const restore = async () => {
    const result = await during(find());
    if (result === 'premium') showBanner(t('subscription.restored'), 'success');
    else if (result === 'failed') showBanner(t('subscription.restoreFailed'), 'danger');
    else showBanner(t(`subscription.${result}`));
  };
  return { restoring, restore };
}
