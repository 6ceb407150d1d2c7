// Home: a greeting and one obvious next step, then the streak, the exam, what needs work today, and the subjects.
import { examCountdown } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { Awaited } from '../components/Awaited';
import { CountdownCard } from '../components/home/CountdownCard';
import { NextStep } from '../components/home/NextStep';
import { Prepare } from '../components/home/Prepare';
import { StreakCard } from '../components/home/StreakCard';
import { SubjectShortcuts } from '../components/home/SubjectShortcuts';
import { TodaysShare } from '../components/home/TodaysShare';
import { WorkOnThese } from '../components/home/WorkOnThese';
import { MenuCard } from '../components/MenuCard';
import { MenuRow } from '../components/MenuRow';
import { PageHeader } from '../components/PageHeader';
import { Screen } from '../components/Screen';
import { SearchButton } from '../components/search/SearchButton';
import { NoSubjects } from '../components/subjects/NoSubjects';
import { Tappable } from '../components/Tappable';
import { useActiveProfile } from '../hooks/useProfiles';
import { useProgramme } from '../hooks/useProgramme';
import { makeStyles } from '../hooks/useTheme';
import { useToday } from '../hooks/useToday';
import { lessonsOf } from '../utils/lessonsOf';
import { splitSubjects } from '../utils/splitSubjects';

export function HomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useActiveProfile();
  const programme = useProgramme();
  const today = useToday();
  if (!profile) return null;

  return (
    <Screen>
      <PageHeader
        title={t('home.greeting', { name: profile.name })}
        subtitle={t(`grades.${profile.grade}`)}
        trailing={
          <>
            <SearchButton />
            <Tappable
              aria-label={t('account.switchProfile')}
              onPress={() => navigation.navigate('ProfilePicker')}
              style={styles.avatar}
            >
              <Avatar name={profile.name} color={profile.avatarColor} />
            </Tappable>
          </>
        }
      />
      <Awaited resource={programme}>
        {({ subjects, lessons, exams }) => {
          const countdown = examCountdown(exams, profile.grade, today);
          const { enrolled, others, lacksSpecialities, othersTitleKey } = splitSubjects(subjects, profile);
          return (
            <>
              <NextStep lessons={lessons} />
              <StreakCard today={today} />
              {countdown && (
                <CountdownCard countdown={countdown} lessons={enrolled.flatMap(lessonsOf)} today={today} />
              )}
              {lacksSpecialities && (
                <MenuCard>
                  <MenuRow
                    icon="school-outline"
                    tone="violet"
                    label={t('home.pickSpecialities')}
                    caption={t('home.pickSpecialitiesHint')}
                    onPress={() => navigation.navigate('ProfileForm', { profileId: profile.id })}
                  />
                </MenuCard>
              )}
              <TodaysShare lessons={lessons} today={today} />
              <WorkOnThese lessons={lessons} />
              <SubjectShortcuts title={t('home.subjects')} subjects={enrolled} />
              {subjects.length > 0 ? <Prepare today={today} /> : <NoSubjects />}
              <SubjectShortcuts title={t(othersTitleKey)} subjects={others} />
            </>
          );
        }}
      </Awaited>
    </Screen>
  );
}

const useStyles = makeStyles(({ radius, shadow }) => ({
  avatar: { borderRadius: radius.pill, boxShadow: shadow.card },
}));
