// The menu rows for help, privacy, and the export and deletion of the family's data.
import { useNavigation } from '@react-navigation/native';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useBusy } from '../../hooks/useBusy';
import { useDevice } from '../../hooks/useDevice';
import { useAccount } from '../../hooks/useSession';
import { showBanner } from '../../stores/bannerStore';
import { failureMessage } from '../../utils/failureMessage';
import { MenuRow } from '../MenuRow';

export function HelpRow() {
  const { t } = useTranslation();
  const email = useAccount()?.supportEmail;
  if (!email)
    return <MenuRow icon="mail-outline" label={t('account.help')} caption={t('failures.offline')} />;
  const write = () =>
    Linking.openURL(`mailto:${email}?subject=${encodeURIComponent(t('account.helpSubject'))}`).catch(() =>
      showBanner(t('account.noMailApp', { email })),
    );
  return <MenuRow icon="mail-outline" label={t('account.help')} caption={email} onPress={write} />;
}

export function PrivacyRow() {
  const { t, i18n } = useTranslation();
  const { baseUrl } = useDevice();
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      label={t('account.privacy')}
      onPress={() => openBrowserAsync(`${baseUrl}/privacy?ui_locales=${i18n.language}`)}
    />
  );
}

export function ExportRow() {
  const { t } = useTranslation();
  const { account } = useDevice();
  const [busy, during] = useBusy();
  const exportData = async () => {
    const outcome = await during(account.exportData());
    if (!outcome.ok) showBanner(failureMessage(outcome.reason), 'danger');
  };
  return (
    <MenuRow
      icon="download-outline"
      label={t('account.export')}
      caption={t('account.exportHint')}
      busy={busy}
      onPress={exportData}
    />
  );
}

export function DeleteAccountRow({ onLeave }: { onLeave?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => {
    onLeave?.();
    navigation.navigate('DeleteAccount');
  };
  return <MenuRow destructive icon="trash-outline" label={t('screens.DeleteAccount')} onPress={open} />;
}
