// The picture with its captions and controls, and the transcript under it.
import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { DARK_COLORS } from '../../constants/colors';
import { usePlayback, type PlaybackOptions } from '../../hooks/usePlayback';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { CaptionLine } from './CaptionLine';
import { Controls } from './Controls';
import { FullScreen } from './FullScreen';
import { Transcript } from './Transcript';

export function Player({ onJump, ...options }: PlaybackOptions & { onJump: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const window = useWindowDimensions();
  const playback = usePlayback(options);
  const [captioned, setCaptioned] = useState(true);
  const [full, setFull] = useState(false);

  const { captions, seconds } = options.video;
  const { position, playing, waiting } = playback;
  // A seek may land a hair before the line that it aimed at.
  const current = captions.filter(({ start }) => start <= position + 0.05).at(-1);
  const spoken = current && position <= current.end ? current.text : '';
  // An upright phone's picture is too small to share with its captions.
  const sideways = window.width > window.height;

  // A stable function spares the transcript a redraw at each tick of the position.
  const jump = useLatestCallback((start: number) => {
    playback.seek(start);
    playback.setPlaying(true);
    onJump();
  });

  return (
    <>
      <Card flush>
        <FullScreen active={full} onExit={() => setFull(false)} style={styles.full}>
          <View style={full ? styles.filling : [styles.inline, sideways && styles.framed]}>
            <VideoView
              player={playback.player}
              nativeControls={false}
              playsInline
              allowsVideoFrameAnalysis={false}
              contentFit="contain"
              surfaceType="textureView"
              style={styles.video}
            />
            <View
              style={styles.overlay}
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => playback.setPlaying(!playing)}
            >
              {(waiting || !playing) && (
                <View style={styles.disc}>
                  {waiting ? (
                    <Spinner color={colors.onPrimary} label={t('states.loading')} />
                  ) : (
                    <Icon name={position < seconds ? 'play' : 'refresh'} size="large" color="onPrimary" />
                  )}
                </View>
              )}
            </View>
            {captioned && sideways && <CaptionLine floating text={spoken} />}
          </View>
          {captioned && !sideways && captions.length > 0 && <CaptionLine text={spoken} />}
          <Controls
            playback={playback}
            seconds={seconds}
            oneRow={sideways}
            captioned={captioned}
            full={full}
            onCaptions={setCaptioned}
            onFull={setFull}
          />
        </FullScreen>
      </Card>
      {captions.length > 0 && <Transcript captions={captions} current={current} onJump={jump} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  full: { flex: 1, backgroundColor: colors.card },
  inline: { aspectRatio: 16 / 9, backgroundColor: colors.track },
  framed: { marginTop: space.sm, marginHorizontal: space.sm, borderRadius: radius.small, overflow: 'hidden' },
  filling: { flex: 1, backgroundColor: DARK_COLORS.page },
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: size.row,
    height: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadow.floating,
  },
}));
