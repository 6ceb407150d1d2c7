// Returns to a lesson from its quiz, results or exercises, also when they were opened by their address.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { LessonTab } from '../navigation/routes';

export function useBackToLesson(lessonId: string): (tab: LessonTab) => void {
  const navigation = useNavigation();
  return (tab) => navigation.dispatch(StackActions.popTo('Lesson', { lessonId, tab }));
}
