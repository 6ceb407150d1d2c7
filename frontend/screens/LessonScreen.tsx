// A lesson and its parts. It opens on the course sheet, and its address names the part shown.
import type { Lesson } from '@pupitre/core';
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
import type { IconName } from '../constants/icons';
import { useLesson } from '../hooks/useContent';
import { useDevice } from '../hooks/useDevice';
import { useAccess } from '../hooks/useSubscription';
import { LESSON_TABS, type LessonTab, type ScreenProps } from '../navigation/routes';

const PARTS: Record<LessonTab, { icon: IconName; source: keyof Lesson; paid?: true }> = {
  video: { icon: 'play-circle-outline', source: 'videoPath', paid: true },
  cours: { icon: 'document-text-outline', source: 'courseSheetPath' },
  revision: { icon: 'flash-outline', source: 'revisionSheetPath', paid: true },
  quiz: { icon: 'help-circle-outline', source: 'quizPoolId' },
  exercices: { icon: 'extension-puzzle-outline', source: 'exerciseSetId' },
};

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

  const tabs = LESSON_TABS.filter((name) => lesson[PARTS[name].source]);
  const tab = tabs.find((name) => name === params.tab) ?? 'cours';
  const options = tabs.map((value) => ({
    value,
    label: t(`lesson.tabs.${value}`),
    icon: PARTS[value].icon,
    locked: PARTS[value].paid && !premium,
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
          {tabs.length > 1 && (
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
