// Runs a lesson's quiz: the attempt in progress, or a new one.
import type { Lesson } from '@pupitre/core';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../components/DetailHeader';
import { UnreadyScreen } from '../components/lesson/Unready';
import { QuestionRunner } from '../components/quiz/QuestionRunner';
import { useBackToLesson } from '../hooks/useBackToLesson';
import { useLesson, usePool } from '../hooks/useContent';
import { useDevice } from '../hooks/useDevice';
import { useQuizDraft } from '../hooks/useStudy';
import type { ScreenProps } from '../navigation/routes';
import { askedQuestions } from '../utils/askedQuestions';

function LessonQuiz({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const backToLesson = useBackToLesson(lesson.id);
  const { quizzes } = useDevice();
  const draft = useQuizDraft(lesson.id);
  const resource = usePool(lesson.id, draft?.attempt.poolVersion);
  const pool = resource.data;
  const submitted = useRef(false);

  useEffect(() => {
    if (focused && pool && !draft && !submitted.current) quizzes.start(pool);
  }, [focused, pool, draft, quizzes]);

  if (!pool || !draft) return <UnreadyScreen title={t('screens.Quiz')} resource={resource} />;

  const submit = () => {
    const attempt = quizzes.submit(pool);
    if (!attempt) return;
    submitted.current = true;
    navigation.dispatch(StackActions.replace('Results', { attemptId: attempt.id }));
  };

  return (
    <QuestionRunner
      key={draft.attempt.id}
      header={
        <DetailHeader
          closes
          title={t('screens.Quiz')}
          subtitle={lesson.title}
          onBack={() => backToLesson('quiz')}
        />
      }
      questions={askedQuestions(draft.attempt, pool, draft.choiceOrders)}
      index={draft.index}
      onAnswer={({ question }, answer) => quizzes.answer(lesson.id, question.id, answer)}
      onGoTo={(index) => quizzes.goTo(lesson.id, index)}
      onSubmit={submit}
    />
  );
}

export function QuizScreen({ route }: ScreenProps<'Quiz'>) {
  const { t } = useTranslation();
  const lesson = useLesson(route.params.lessonId);
  return lesson.data ? (
    <LessonQuiz lesson={lesson.data} />
  ) : (
    <UnreadyScreen title={t('screens.Quiz')} resource={lesson} />
  );
}
