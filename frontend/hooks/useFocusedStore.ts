// Subscribes a screen to a store only while it is focused. Covered screens stay mounted, and would otherwise
// re-render on every saved answer before the focused screen can paint.
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

interface Subscribable {
  subscribe(listener: () => void): () => void;
}

/** `getSnapshot` must return the same value while `store` is unchanged. */
export function useFocusedStore<T>(store: Subscribable, getSnapshot: () => T): T {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeStore = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      const unsubscribeFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeStore();
        unsubscribeFocus();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
