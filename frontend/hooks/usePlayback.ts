// Drives a player from a playhead: resumes, saves, stops when the screen is left, and renews a lapsed address.
import type { Video } from '@pupitre/core';
import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import type { Playhead } from '../utils/playhead';

const FOLLOW_MS = 200;
const SAVE_MS = 10_000;
/** A second error within this time is not a lapsed address. */
const RENEWAL_PAUSE_MS = 60_000;

/** Browsers refuse to play sound on a page that nobody has touched yet. */
const soundIsBlocked = () => Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false;

export interface PlaybackOptions {
  video: Video;
  head: Playhead;
  storedPosition: number;
  onRenew: () => void;
  onFail: () => void;
}

export function usePlayback({ video, head, storedPosition, onRenew, onFail }: PlaybackOptions) {
  const player = useVideoPlayer(video.url, (created) => {
    created.preservesPitch = true;
  });
  const focused = useIsFocused();
  const [position, setPosition] = useState(head.position);
  const [speed, setSpeed] = useState(head.speed);
  const [playing, setPlaying] = useState(false);
  const [waiting, setWaiting] = useState(true);
  const failedAt = useRef(0);

  const renew = () => {
    head.detach();
    setPlaying(false);
    setWaiting(true);
    onRenew();
  };
  const renewIfLapsed = () => Date.parse(video.expiresAt) <= Date.now() && renew();

  useEventListener(player, 'statusChange', ({ status }) => {
    setWaiting(status === 'loading');
    if (soundIsBlocked()) head.setPlaying(false);
    if (status === 'readyToPlay') head.attach(player, video.seconds, storedPosition);
    if (status === 'error') {
      if (Date.now() - failedAt.current > RENEWAL_PAUSE_MS) renew();
      else onFail();
      failedAt.current = Date.now();
    }
    setPosition(head.position);
  });
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    setPlaying(isPlaying);
    if (isPlaying) return;
    head.follow();
    head.save();
  });
  useEventListener(player, 'playToEnd', () => {
    head.finish();
    setPosition(head.position);
  });

  // Lets go of the player before it is released.
  useLayoutEffect(() => () => head.detach(), [head, player]);

  useEffect(() => {
    if (!playing) return;
    const follow = () => {
      head.follow();
      setPosition(head.position);
    };
    const timers = [setInterval(follow, FOLLOW_MS), setInterval(() => head.save(), SAVE_MS)];
    return () => timers.forEach((timer) => clearInterval(timer));
  }, [playing, head]);

  useEffect(() => {
    const stop = () => {
      head.setPlaying(false);
      head.save();
    };
    if (!focused) stop();
    const listener = AppState.addEventListener('change', (state) => state === 'background' && stop());
    return () => listener.remove();
  }, [focused, head]);

  return {
    player,
    position,
    speed,
    playing,
    waiting,
    setPlaying: (wanted: boolean) => {
      if (wanted) renewIfLapsed();
      head.setPlaying(wanted);
    },
    setSpeed: (wanted: number) => {
      head.setSpeed(wanted);
      setSpeed(wanted);
    },
    seek: (wanted: number) => {
      renewIfLapsed();
      head.seek(wanted);
      head.save();
      setPosition(head.position);
    },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
