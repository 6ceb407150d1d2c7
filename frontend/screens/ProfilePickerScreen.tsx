// The family's profiles: pick one to study, or add, edit and delete them.
import { MAX_PROFILES, type Profile } from '@pupitre/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FamilyMenu } from '../components/account/FamilyMenu';
import { Awaited } from '../components/Awaited';
import { BottomSheet } from '../components/BottomSheet';
import { DetailHeader } from '../components/DetailHeader';
import { Grid } from '../components/Grid';
import { MenuRow } from '../components/MenuRow';
import { PageHeader } from '../components/PageHeader';
import { DeleteProfileDialog } from '../components/profile/DeleteProfileDialog';
import { AddProfileCard, ProfileCard } from '../components/profile/ProfileCard';
import { Screen } from '../components/Screen';
import { useDevice } from '../hooks/useDevice';
import { useActiveProfile, useProfiles } from '../hooks/useProfiles';
import { useTheme } from '../hooks/useTheme';
import type { ScreenProps } from '../navigation/routes';

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>) {
  const { t } = useTranslation();
  const { wide, stackedLayout } = useTheme();
  const { profiles } = useDevice();
  const family = useProfiles();
  const active = useActiveProfile();
  const [open, setOpen] = useState<{ step: 'menu' | 'delete'; profile: Profile }>();
  const close = () => setOpen(undefined);

  const pick = ({ id }: Profile) => {
    // In a browser, the end of a long press is also a click.
    if (open) return;
    if (id === active?.id) navigation.popTo('Tabs', { screen: 'Home' });
    else profiles.select(id);
  };
  const edit = ({ id }: Profile) => {
    close();
    navigation.navigate('ProfileForm', { profileId: id });
  };

  const title = t('profiles.title');
  const subtitle = t(family.data?.length === 0 ? 'profiles.firstHint' : 'profiles.hint');
  return (
    <Screen
      header={
        active ? (
          <DetailHeader title={title} subtitle={subtitle} />
        ) : (
          <PageHeader title={title} subtitle={subtitle} trailing={<FamilyMenu />} />
        )
      }
    >
      <Awaited resource={family}>
        {(members) => (
          <Grid columns={members.length === 0 || stackedLayout ? 1 : wide ? 4 : 2}>
            {members.map((profile) => (
              <ProfileCard
                key={profile.id}
                profile={profile}
                active={profile.id === active?.id}
                onPick={() => pick(profile)}
                onMenu={() => setOpen({ step: 'menu', profile })}
              />
            ))}
            <AddProfileCard
              full={members.length >= MAX_PROFILES}
              onPress={() => navigation.navigate('ProfileForm')}
            />
          </Grid>
        )}
      </Awaited>
      {open?.step === 'menu' && (
        <BottomSheet visible title={open.profile.name} onClose={close}>
          <MenuRow icon="create-outline" label={t('profiles.edit')} onPress={() => edit(open.profile)} />
          <MenuRow
            destructive
            chevron={false}
            icon="trash-outline"
            label={t('profiles.delete')}
            onPress={() => setOpen({ ...open, step: 'delete' })}
          />
        </BottomSheet>
      )}
      {open?.step === 'delete' && (
        <DeleteProfileDialog profile={open.profile} onCancel={close} onDeleted={close} />
      )}
    </Screen>
  );
}
