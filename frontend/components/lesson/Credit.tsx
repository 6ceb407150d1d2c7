// Who wrote the lesson, and whether a teacher has read it.
import type { Credit as LessonCredit } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../Text';

export function Credit({ credit: { author, review } }: { credit: LessonCredit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const written = author ? t('lesson.credit.author', { author }) : t('lesson.credit.model');
  const day = review && format.date(`${review.on}T12:00:00`);
  const reviewed = review
    ? t('lesson.credit.reviewed', { by: review.by, day })
    : t('lesson.credit.unreviewed');
  return (
    <Text centered variant="caption">
      {written}, {reviewed}.
    </Text>
  );
}
