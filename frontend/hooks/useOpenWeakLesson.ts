// Opens a weak lesson on its exercises, which are offered first, or else on its quiz.
import type { Lesson } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';

export function useOpenWeakLesson(): (lesson: Lesson) => void {
  const navigation = useNavigation();
  return ({ id, exerciseSetId }) =>
    navigation.navigate('Lesson', { lessonId: id, tab: exerciseSetId ? 'exercices' : 'quiz' });
}
