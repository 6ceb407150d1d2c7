// Restores the store's purchases and says what came of it.
import { useTranslation } from 'react-i18next';
import { showBanner } from '../stores/bannerStore';
import { useBusy } from './useBusy';
import { useDevice } from './useDevice';

export function useRestore() {
  const { t } = useTranslation();
  const { subscription } = useDevice();
  const [restoring, during] = useBusy();

  const restore = async () => {
    // With no store here, the server may still know of a subscription bought elsewhere.
    const result = await during<'premium' | 'none' | 'failed' | 'pending' | 'inUse' | 'refused' | 'noStore'>(
      subscription.canPurchase
        ? subscription.restore()
        : subscription.recheck().then((access) => (access === 'premium' ? access : 'noStore')),
    );
    if (result === 'premium') showBanner(t('subscription.restored'), 'success');
    else if (result === 'failed') showBanner(t('subscription.restoreFailed'), 'danger');
    else showBanner(t(`subscription.${result}`));
  };
  return { restoring, restore };
}
