// A lesson and its parts. It opens on the course sheet, and its address names the part shown.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DetailHeader } from '../components/DetailHeader';
import { ExercisesTab } from '../components/exercise/ExercisesTab';
import { SheetTab } from '../components/lesson/SheetTab';
import { UnreadyScreen } from '../components/lesson/Unready';
import { QuizTab } from '../components/quiz/QuizTab';
import { Screen } from '../components/Screen';
import { Segments } from '../components/Segments';
import { VideoTab } from '../components/video/VideoTab';
import { LESSON_PARTS } from '../constants/lessonParts';
import { useLesson } from '../hooks/useContent';
import { useDevice } from '../hooks/useDevice';
import { useAccess } from '../hooks/useSubscription';
import type { LessonTab, ScreenProps } from '../navigation/routes';

export function LessonScreen({ navigation, route: { params } }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const { downloads, study } = useDevice();
  const premium = useAccess() === 'premium';
  const resource = useLesson(params.lessonId);
  const lesson = resource.data;
  const scroll = useRef<ScrollView>(null);
  const [tapped, setTapped] = useState(false);

  const recordOpening = useEffectEvent(() => lesson && study.openLesson(lesson));
  useEffect(() => void recordOpening(), [lesson?.id]);
  useEffect(() => lesson && downloads.watchLesson(lesson), [downloads, lesson]);

  if (!lesson) return <UnreadyScreen title={t('screens.Lesson')} resource={resource} />;

  const parts = LESSON_PARTS.filter(({ field }) => lesson[field]);
  const tab = parts.find((part) => part.tab === params.tab)?.tab ?? 'cours';
  const options = parts.map((part) => ({
    value: part.tab,
    label: t(`lesson.tabs.${part.tab}`),
    icon: part.icon,
    locked: part.paid && !premium,
  }));
  const show = (next: LessonTab) => {
    setTapped(true);
    navigation.setParams({ tab: next });
    scroll.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <Screen
      scrollRef={scroll}
      header={
        <>
          <DetailHeader title={lesson.title} subtitle={`${lesson.grade} · ${lesson.subjectName}`} />
          {parts.length > 1 && (
            <Segments label={t('lesson.parts')} options={options} value={tab} onChange={show} />
          )}
        </>
      }
    >
      {tab === 'video' && (
        <VideoTab
          key={lesson.id}
          lesson={lesson}
          tapped={tapped}
          onJump={() => scroll.current?.scrollTo({ y: 0 })}
        />
      )}
      {(tab === 'cours' || tab === 'revision') && (
        <SheetTab
          key={lesson.id + tab}
          lesson={lesson}
          kind={tab === 'cours' ? 'course' : 'revision'}
          tapped={tapped}
          onQuiz={() => show('quiz')}
        />
      )}
      {tab === 'quiz' && <QuizTab lesson={lesson} />}
      {tab === 'exercices' && <ExercisesTab lesson={lesson} />}
    </Screen>
  );
}
