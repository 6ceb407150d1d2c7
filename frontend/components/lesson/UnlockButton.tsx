// Leads to the Paywall, or asks to connect when a subscription only needs checking again.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBusy } from '../../hooks/useBusy';
import { useDevice } from '../../hooks/useDevice';
import { useAccess } from '../../hooks/useSubscription';
import { showBanner } from '../../stores/bannerStore';
import { Button } from '../Button';
import { Note } from '../Note';

export function UnlockButton({ label, quiet }: { label: string; quiet?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscription } = useDevice();
  const [checking, during] = useBusy();

  const recheck = async () => {
    if ((await during(subscription.recheck())) === 'unverified') showBanner(t('states.offline.title'));
  };

  if (useAccess() !== 'unverified') {
    return (
      <Button
        variant={quiet ? 'secondary' : 'primary'}
        icon="lock-open-outline"
        label={label}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <>
      <Note tone="accent" icon="cloud-offline-outline" message={t('lesson.unverified')} />
      <Button
        variant="secondary"
        label={t('common.retry')}
        loading={checking}
        onPress={() => void recheck()}
      />
    </>
  );
}
