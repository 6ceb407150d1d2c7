// One chapter, which folds in place: its lessons, and the way to keep them offline.
import { standing, type Chapter } from '@pupitre/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { subjectLook } from '../../constants/subjects';
import { useOfflineLessons } from '../../hooks/useDownloads';
import { useSummary } from '../../hooks/useStudy';
import { useAccess } from '../../hooks/useSubscription';
import { makeStyles } from '../../hooks/useTheme';
import { Badge } from '../Badge';
import { Hairline } from '../Hairline';
import { Icon } from '../Icon';
import { StripeCard } from '../StripeCard';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { ChapterDownload } from './ChapterDownload';
import { LessonRow } from './LessonRow';

export function ChapterCard({ chapter, number }: { chapter: Chapter; number: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(true);
  const summary = useSummary();
  const offline = useOfflineLessons(chapter.lessons);
  const premium = useAccess() === 'premium';
  const { tone } = subjectLook(chapter.subjectId);
  const { done, total } = standing(summary, chapter.lessons);

  return (
    <StripeCard flush tone={tone} testID={`chapter-${chapter.id}`}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <View style={styles.words}>
          <View style={styles.badges}>
            <Badge tone={tone} label={t('chapters.number', { number })} />
            {done === total && <Badge tone="success" icon="checkmark" label={t('chapters.finished')} />}
          </View>
          <Text variant="heading">{chapter.title}</Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open && (
        <>
          {chapter.lessons.map((lesson) => (
            <Fragment key={lesson.id}>
              <Hairline />
              <LessonRow
                lesson={lesson}
                studied={summary.lessons[lesson.id]}
                premium={premium}
                offline={offline.has(lesson.id)}
              />
            </Fragment>
          ))}
          <Hairline />
          <ChapterDownload chapter={chapter} />
        </>
      )}
    </StripeCard>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.card,
    outlineOffset: -size.focusRing,
  },
  words: { flex: 1, gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
