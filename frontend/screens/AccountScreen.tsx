// The Account tab: the pupil, the family's subscription, settings, and the family's data.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DeleteAccountRow, ExportRow, HelpRow, PrivacyRow } from '../components/account/FamilyRows';
import { LanguageRow } from '../components/account/LanguageRow';
import { ProfileHeader } from '../components/account/ProfileHeader';
import { SignOutRow } from '../components/account/SignOutRow';
import { SubscriptionCard } from '../components/account/SubscriptionCard';
import { Deferred } from '../components/Deferred';
import { MenuCard } from '../components/MenuCard';
import { MenuRow } from '../components/MenuRow';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { useStorageUse } from '../hooks/useDownloads';
import { useFormat } from '../hooks/useFormat';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { usedBytes, waiting, setAside } = useStorageUse();
  const unsent = waiting + setAside.length;

  return (
    <Screen>
      <ProfileHeader />
      <MenuCard>
        <MenuRow
          icon="people-outline"
          label={t('account.switchProfile')}
          onPress={() => navigation.navigate('ProfilePicker')}
        />
        <MenuRow
          icon="pulse-outline"
          label={t('screens.Family')}
          caption={t('family.pitch')}
          onPress={() => navigation.navigate('Family')}
        />
      </MenuCard>

      <SectionTitle title={t('account.subscription')} />
      <SubscriptionCard />

      <SectionTitle title={t('account.settings')} />
      <MenuCard>
        <MenuRow
          icon="text-outline"
          label={t('screens.ReadingComfort')}
          caption={t('account.comfortHint')}
          onPress={() => navigation.navigate('ReadingComfort')}
        />
        <LanguageRow />
        <MenuRow
          icon="cloud-download-outline"
          label={t('screens.Storage')}
          caption={`${format.bytes(usedBytes)} · ${unsent > 0 ? t('storage.waiting', { count: unsent }) : t('storage.allSent')}`}
          onPress={() => navigation.navigate('Storage')}
        />
      </MenuCard>

      <Deferred>
        <SectionTitle title={t('account.helpAndData')} />
        <MenuCard>
          <HelpRow />
          <PrivacyRow />
          <ExportRow />
        </MenuCard>
        <MenuCard>
          <SignOutRow />
          <DeleteAccountRow />
        </MenuCard>
      </Deferred>
    </Screen>
  );
}
