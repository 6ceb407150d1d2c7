// Creates a profile, or edits the one that the address names.
import { useTranslation } from 'react-i18next';
import { Awaited } from '../components/Awaited';
import { DetailHeader } from '../components/DetailHeader';
import { ProfileForm } from '../components/profile/ProfileForm';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import { useProfiles } from '../hooks/useProfiles';
import type { ScreenProps } from '../navigation/routes';

export function ProfileFormScreen({ route }: ScreenProps<'ProfileForm'>) {
  const { t } = useTranslation();
  const profileId = route.params?.profileId;
  const family = useProfiles();
  const edited = family.data?.find(({ id }) => id === profileId);

  if (family.data && (edited || !profileId))
    return <ProfileForm key={profileId} family={family.data} edited={edited} />;
  return (
    <Screen narrow header={<DetailHeader title={t('screens.ProfileForm')} />}>
      <Awaited resource={family}>
        {() => <EmptyState icon="person-outline" title={t('profileForm.gone')} />}
      </Awaited>
    </Screen>
  );
}
