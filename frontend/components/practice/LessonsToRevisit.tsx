// The lessons that cost points in a mock exam.
import { lessonsToRevisit, type PracticeRun } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { subjectLook } from '../../constants/subjects';
import { useCatalogue } from '../../hooks/useContent';
import { MenuCard } from '../MenuCard';
import { MenuRow } from '../MenuRow';
import { SectionTitle } from '../SectionTitle';

export function LessonsToRevisit({ run }: { run: PracticeRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const programme = useCatalogue().data?.lessons;
  const rows = lessonsToRevisit(run).flatMap(({ lessonId, missed, asked }) => {
    const lesson = programme?.find(({ id }) => id === lessonId);
    if (!lesson) return [];
    return (
      <MenuRow
        key={lessonId}
        {...subjectLook(lesson.subjectId)}
        label={lesson.title}
        caption={t('mock.missed', { count: missed, total: asked })}
        onPress={() => navigation.navigate('Lesson', { lessonId })}
      />
    );
  });
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('mock.revisit')} />
      <MenuCard testID="lessons-to-revisit">{rows}</MenuCard>
    </>
  );
}
