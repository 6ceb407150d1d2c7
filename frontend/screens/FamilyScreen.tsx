// For a parent: how each child of the family is getting on.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '../components/Awaited';
import { DetailHeader } from '../components/DetailHeader';
import { ChildCard } from '../components/family/ChildCard';
import { Grid } from '../components/Grid';
import { Screen } from '../components/Screen';
import { useDevice } from '../hooks/useDevice';
import { useProfiles } from '../hooks/useProfiles';
import { useTheme } from '../hooks/useTheme';

export function FamilyScreen() {
  const { t } = useTranslation();
  const { wide, roomyText } = useTheme();
  const { sync } = useDevice();
  const profiles = useProfiles();
  // The children work on devices of their own.
  useEffect(() => void sync.now(), [sync]);

  return (
    <Screen header={<DetailHeader title={t('screens.Family')} />}>
      <Awaited resource={profiles}>
        {(family) => (
          <Grid columns={wide && !roomyText && family.length > 1 ? 2 : 1}>
            {family.map((profile) => (
              <ChildCard key={profile.id} profile={profile} />
            ))}
          </Grid>
        )}
      </Awaited>
    </Screen>
  );
}
