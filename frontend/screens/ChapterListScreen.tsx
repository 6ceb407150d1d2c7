// A subject's chapters and their lessons.
import { standing } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { Awaited } from '../components/Awaited';
import { Deferred } from '../components/Deferred';
import { DetailHeader } from '../components/DetailHeader';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import { ChapterCard } from '../components/subjects/ChapterCard';
import { useCatalogue } from '../hooks/useContent';
import { useSummary } from '../hooks/useStudy';
import type { ScreenProps } from '../navigation/routes';
import { lessonsOf } from '../utils/lessonsOf';

export function ChapterListScreen({ route, navigation }: ScreenProps<'ChapterList'>) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const subject = catalogue.data?.subjects.find(({ id }) => id === route.params.subjectId);
  const { done, total } = standing(useSummary(), subject ? lessonsOf(subject) : []);

  return (
    <Screen
      header={
        <DetailHeader
          title={subject?.name ?? t('screens.ChapterList')}
          subtitle={subject && t('chapters.doneOf', { count: done, total })}
        />
      }
    >
      <Awaited resource={catalogue}>
        {() =>
          subject?.chapters.map((chapter, index) => (
            <Deferred key={chapter.id} enabled={index > 0}>
              <ChapterCard chapter={chapter} number={index + 1} />
            </Deferred>
          )) ?? (
            <EmptyState
              icon="library-outline"
              title={t('chapters.unknown')}
              action={{
                label: t('chapters.seeSubjects'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Subjects' }),
              }}
            />
          )
        }
      </Awaited>
    </Screen>
  );
}
