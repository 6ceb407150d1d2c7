// Gives the whole screen to the player and its captions, without moving the video in the page, which would reload it.
import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';
import { View } from 'react-native';
import type { FullScreenProps } from './FullScreen';

const FILLING: CSSProperties = { display: 'flex', width: '100%', height: '100%', padding: 0, border: 0 };

export function FullScreen({ active, onExit, style, children }: FullScreenProps) {
  const frame = useRef<HTMLDivElement>(null);
  const exit = useEffectEvent(onExit);
  // An iPhone's browser gives its screen only to a bare video, so there the player covers the page instead.
  const popover = active && !document.fullscreenEnabled;

  useEffect(() => {
    if (!active) return;
    if (popover) return frame.current?.showPopover();
    const onChange = () => document.fullscreenElement || exit();
    document.addEventListener('fullscreenchange', onChange);
    frame.current?.requestFullscreen().catch(onChange);
    return () => {
      document.removeEventListener('fullscreenchange', onChange);
      if (document.fullscreenElement) void document.exitFullscreen();
    };
  }, [active, popover]);

  return (
    <div ref={frame} popover={popover ? 'manual' : undefined} style={active ? FILLING : undefined}>
      <View style={active && style}>{children}</View>
    </div>
  );
}
