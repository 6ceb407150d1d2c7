// A labelled bar of the lessons done.
import type { Standing } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../../constants/colors';
import { makeStyles } from '../../hooks/useTheme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export function LessonsDoneBar({ standing: { done, total }, tone }: { standing: Standing; tone?: Tone }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.goal}>
      <View style={styles.labels}>
        <Text variant="caption" style={styles.label}>
          {t('progress.lessonsDone')}
        </Text>
        <Text variant="label">{`${done} / ${total}`}</Text>
      </View>
      <ProgressBar value={done} max={total} tone={tone} label={t('progress.lessonsDone')} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  goal: { gap: space.xs },
  labels: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
}));
