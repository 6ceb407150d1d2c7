// The lessons that cost points in a mock exam.
import { lessonsToRevisit, MAX_WEAK_LESSONS, type PracticeRun } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { subjectLook } from '../../constants/subjects';
import { useCatalogue } from '../../hooks/useContent';
import { Button } from '../Button';
import { MenuCard } from '../MenuCard';
import { MenuRow } from '../MenuRow';
import { SectionTitle } from '../SectionTitle';

export function LessonsToRevisit({ run }: { run: PracticeRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const programme = useCatalogue().data?.lessons;
  const [expanded, setExpanded] = useState(false);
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
      <MenuCard testID="lessons-to-revisit">
        {expanded ? rows : rows.slice(0, MAX_WEAK_LESSONS)}
        {rows.length > MAX_WEAK_LESSONS && (
          <Button
            compact
            variant="text"
            label={expanded ? t('progress.fewer') : t('progress.all', { total: rows.length })}
            onPress={() => setExpanded(!expanded)}
          />
        )}
      </MenuCard>
    </>
  );
}
