// A lesson in a plan: why it is there, and whether it was worked on today.
import type { PlacedLesson, PlanStep } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { subjectLook } from '../../constants/subjects';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../Icon';
import { MenuRow } from '../MenuRow';

export function StepRow({ step: { lesson, pct, ticked } }: { step: PlanStep<PlacedLesson> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const reason = pct === null ? t('plan.untested') : t('plan.weak', { score: format.percent(pct) });
  return (
    <MenuRow
      {...subjectLook(lesson.subjectId)}
      label={lesson.title}
      caption={`${lesson.subjectName} · ${ticked ? t('plan.ticked') : reason}`}
      chevron={false}
      trailing={
        <Icon
          name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
          size="large"
          color={ticked ? 'success' : 'muted'}
        />
      }
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}
