// Shows the player over the whole phone, turned sideways. The system's own full screen would drop the captions.
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Modal } from '../Modal';

export interface FullScreenProps {
  active: boolean;
  onExit: () => void;
  /** Applies while it is active. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FullScreen({ active, onExit, style, children }: FullScreenProps) {
  useEffect(() => {
    if (!active) return;
    // A tablet in split view refuses to turn, and the player then fills it as it stands.
    void Promise.allSettled([lockAsync(OrientationLock.LANDSCAPE)]);
    return () => void Promise.allSettled([unlockAsync()]);
  }, [active]);

  if (!active) return children;
  return (
    <Modal onRequestClose={onExit}>
      <StatusBar hidden />
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SafeAreaView style={style}>{children}</SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
