// The foot of a chapter: download it, follow the download, or see that it is on the device.
import type { Chapter } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChapterDownload } from '../../hooks/useDownloads';
import { makeStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export function ChapterDownload({ chapter }: { chapter: Chapter }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, done, total, start } = useChapterDownload(chapter);

  if (status === 'done') {
    return (
      <View role="status" style={styles.row}>
        <Icon name="cloud-done-outline" size="large" color="success" />
        <Text variant="label" color="success" style={styles.fill}>
          {t('chapters.offline')}
        </Text>
      </View>
    );
  }
  if (status === 'downloading') {
    return (
      <View role="status" style={styles.row}>
        <View style={styles.fill}>
          <ProgressBar value={done} max={total} label={t('chapters.downloading')} />
        </View>
        <Text variant="label" color="muted">{`${done} / ${total}`}</Text>
      </View>
    );
  }
  return (
    <Tappable onPress={start} style={styles.row}>
      <Icon name="cloud-download-outline" size="large" color="primary" />
      <View style={styles.fill}>
        <Text variant="label" color="primary">
          {t('chapters.download')}
        </Text>
        {status !== 'idle' && (
          <Text role="alert" variant="caption" color="danger">
            {t(`chapters.stopped.${status}`)}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    minHeight: size.target,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    outlineOffset: -size.focusRing,
  },
  fill: { flex: 1 },
}));
