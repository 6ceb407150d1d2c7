// Replaces expo-video, which ships no mock. A test reads the player from the `player` prop of `video-view`.
import { EventEmitter } from 'expo';
import { useMemo } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer extends EventEmitter {
  currentTime = 0;
  playbackRate = 1;
  playing = false;

  constructor(readonly source: string) {
    super();
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  private setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

export const useVideoPlayer = (source: string) => useMemo(() => new FakeVideoPlayer(source), [source]);

export const VideoView = (props) => <View testID="video-view" {...props} />;
