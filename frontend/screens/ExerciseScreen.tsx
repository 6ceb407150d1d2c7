// A lesson's interactive exercises.
import type { Lesson } from '@pupitre/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseRun } from '../components/exercise/ExerciseRun';
import { UnreadyScreen } from '../components/lesson/Unready';
import { useExerciseSet, useLesson } from '../hooks/useContent';
import { useExerciseDraft } from '../hooks/useStudy';
import type { ScreenProps } from '../navigation/routes';

function LessonExercises({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const draft = useExerciseDraft(lesson.id);
  // A lesson corrected meanwhile must not change the exercises under the pupil's hands.
  const [version] = useState(draft?.setVersion ?? lesson.versions.exercises);
  const set = useExerciseSet(lesson.id, version);
  return set.data ? (
    <ExerciseRun key={set.data.version} lesson={lesson} set={set.data} />
  ) : (
    <UnreadyScreen title={t('screens.Exercise')} resource={set} />
  );
}

export function ExerciseScreen({ route }: ScreenProps<'Exercise'>) {
  const { t } = useTranslation();
  const lesson = useLesson(route.params.lessonId);
  return lesson.data ? (
    <LessonExercises key={lesson.data.id} lesson={lesson.data} />
  ) : (
    <UnreadyScreen title={t('screens.Exercise')} resource={lesson} />
  );
}
