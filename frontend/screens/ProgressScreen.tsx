// Where the pupil stands: overall, then subject by subject.
import { standing } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { Awaited } from '../components/Awaited';
import { Deferred } from '../components/Deferred';
import { Note } from '../components/Note';
import { PageHeader } from '../components/PageHeader';
import { SubjectProgress } from '../components/progress/SubjectProgress';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { LoadingState } from '../components/StateView';
import { StatRow, StatTile } from '../components/StatTile';
import { NoSubjects } from '../components/subjects/NoSubjects';
import { useFormat } from '../hooks/useFormat';
import { useActiveProfile } from '../hooks/useProfiles';
import { useProgramme } from '../hooks/useProgramme';
import { useHistoryLoaded, useHistoryPending, useSummary } from '../hooks/useStudy';
import { splitSubjects } from '../utils/splitSubjects';

export function ProgressScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const programme = useProgramme();
  const summary = useSummary();
  const historyLoaded = useHistoryLoaded();
  const historyPending = useHistoryPending();
  const profile = useActiveProfile();
  if (!profile) return null;

  return (
    <Screen>
      <PageHeader title={t('screens.Progress')} subtitle={t('progress.subtitle')} />
      <Awaited resource={programme}>
        {({ subjects, lessons }) => {
          if (historyPending) return <LoadingState />;
          if (subjects.length === 0) return <NoSubjects />;
          const { done, averagePct } = standing(summary, lessons);
          const { enrolled, others, othersTitleKey } = splitSubjects(subjects, profile);
          return (
            <>
              <StatRow>
                <StatTile
                  testID="lessons-done"
                  value={String(done)}
                  label={t('progress.done', { count: done })}
                />
                <StatTile
                  testID="quiz-average"
                  value={format.percent(averagePct)}
                  label={t('progress.average')}
                />
              </StatRow>
              {!historyLoaded && (
                <Note tone="accent" icon="cloud-offline-outline" message={t('progress.partial')} />
              )}
              {historyLoaded && done === 0 && <Note message={t('progress.howTo')} />}
              {enrolled.map((subject, index) => (
                <Deferred key={subject.id} enabled={index > 0}>
                  <SubjectProgress subject={subject} />
                </Deferred>
              ))}
              <Deferred>
                {others.length > 0 && <SectionTitle title={t(othersTitleKey)} />}
                {others.map((subject) => (
                  <SubjectProgress key={subject.id} subject={subject} />
                ))}
              </Deferred>
            </>
          );
        }}
      </Awaited>
    </Screen>
  );
}
