// A lesson in its chapter: a tick once done, an icon for each part, and a lock on the premium ones.
import { isLessonDone, weakness, type Lesson, type LessonSummary } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LESSON_PARTS } from '../../constants/lessonParts';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  lesson: Lesson;
  studied: LessonSummary | undefined;
  premium: boolean;
  offline: boolean;
}

export const LessonRow = memo(function LessonRow({ lesson, studied, premium, offline }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { stackedLayout } = useTheme();
  const scoreBadge = studied?.quiz && (
    <Badge
      tone={weakness(studied)?.source === 'quiz' ? 'accent' : 'neutral'}
      label={format.percent(studied.quiz.bestPct)}
    />
  );

  return (
    <Tappable
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={styles.row}
      testID={`lesson-${lesson.id}`}
    >
      {isLessonDone(studied) ? (
        <Icon name="checkmark-circle" size="large" color="success" label={t('chapters.done')} />
      ) : (
        <Icon name="ellipse-outline" size="large" />
      )}
      <View style={styles.words}>
        <Text variant="row">{lesson.title}</Text>
        <View style={styles.parts}>
          {LESSON_PARTS.filter(({ field }) => lesson[field]).map(({ key, icon, paid }) => {
            const locked = paid && !premium;
            return (
              <View key={key} style={[styles.part, locked && styles.locked]}>
                <Icon name={icon} size="small" label={t(`chapters.parts.${key}`)} />
                {locked && <Icon name="lock-closed" size="tiny" color="neutral" label={t('common.locked')} />}
              </View>
            );
          })}
          {offline && (
            <View style={styles.part}>
              <Icon name="cloud-done" size="small" color="success" label={t('chapters.offline')} />
            </View>
          )}
        </View>
        {stackedLayout && scoreBadge}
      </View>
      {!stackedLayout && (scoreBadge ?? <Icon name="chevron-forward" size="small" />)}
    </Tappable>
  );
});

const useStyles = makeStyles(({ tones, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    outlineOffset: -size.focusRing,
  },
  words: { flex: 1, gap: space.xs },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.small,
  },
  locked: { backgroundColor: tones.neutral.tint },
}));
