// Everything that the voice says, scene by scene. Each line takes the video to its moment.
import type { Caption } from '@pupitre/core';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IN_FRENCH } from '../../constants/reading';
import { makeStyles } from '../../hooks/useTheme';
import { clockTime } from '../../utils/duration';
import { Card } from '../Card';
import { SectionTitle } from '../SectionTitle';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  captions: Caption[];
  current: Caption | undefined;
  onJump: (start: number) => void;
}

export const Transcript = memo(function Transcript({ captions, current, onJump }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SectionTitle title={t('video.transcript')} />
      <Card flush testID="transcript">
        <View {...IN_FRENCH} style={styles.lines}>
          {captions.map((caption, index) => (
            <Fragment key={index}>
              {!!caption.scene && (
                <Text variant="row" level={3} style={styles.scene}>
                  {caption.scene}
                </Text>
              )}
              <Tappable
                onPress={() => onJump(caption.start)}
                style={[styles.line, caption === current && styles.current]}
              >
                <Text variant="label" color="primary" style={styles.time}>
                  {clockTime(caption.start)}
                </Text>
                <Text color={caption === current ? 'ink' : 'body'} style={styles.words}>
                  {caption.text}
                </Text>
              </Tappable>
            </Fragment>
          ))}
        </View>
      </Card>
    </>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  lines: { padding: space.sm },
  scene: { padding: space.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.between,
    borderRadius: radius.tile,
  },
  current: { backgroundColor: colors.tint },
  time: { minWidth: space.xxxl },
  words: { flex: 1 },
}));
