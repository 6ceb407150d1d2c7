// One subject's goal card: its bar and average, its weak lessons, and the lessons ticked.
import { isLessonDone, standing, weakLessons, type Subject } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { subjectLook } from '../../constants/subjects';
import { useFormat } from '../../hooks/useFormat';
import { useOpenWeakLesson } from '../../hooks/useOpenWeakLesson';
import { useSummary } from '../../hooks/useStudy';
import { makeStyles } from '../../hooks/useTheme';
import { lessonsOf } from '../../utils/lessonsOf';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { MenuRow } from '../MenuRow';
import { LessonList } from './LessonList';
import { LessonsDoneBar } from './LessonsDoneBar';

export function SubjectProgress({ subject }: { subject: Subject }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const openWeak = useOpenWeakLesson();
  const summary = useSummary();
  const lessons = lessonsOf(subject);
  const look = subjectLook(subject.id);
  const position = standing(summary, lessons);

  const weak = weakLessons(summary, lessons).map(({ lesson, source, pct }) => ({
    lesson,
    caption: t(`progress.${source}`),
    mark: <Badge tone="accent" label={format.percent(pct)} />,
  }));
  const done = lessons
    .filter(({ id }) => isLessonDone(summary.lessons[id]))
    .map((lesson) => ({
      lesson,
      mark: <Icon name="checkmark-circle" size="large" color="success" label={t('chapters.done')} />,
    }));

  return (
    <Card flush testID={`progress-${subject.id}`}>
      <MenuRow
        {...look}
        label={subject.name}
        caption={t('progress.subjectAverage', { value: format.percent(position.averagePct) })}
        onPress={() => navigation.navigate('ChapterList', { subjectId: subject.id })}
      />
      <View style={styles.bar}>
        <LessonsDoneBar standing={position} tone={look.tone} />
      </View>
      <LessonList title={t('progress.weak')} tone="accent" rows={weak} onOpen={openWeak} />
      <LessonList
        title={t('progress.ticked')}
        tone="success"
        rows={done}
        onOpen={({ id }) => navigation.navigate('Lesson', { lessonId: id })}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
