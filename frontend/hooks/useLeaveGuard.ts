// Holds back any attempt to leave a screen with unsaved changes, until the user has answered.
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const lifted = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) =>
    lifted.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    asking: held !== undefined,
    stay: () => setHeld(undefined),
    leave: () => {
      setHeld(undefined);
      if (held) navigation.dispatch(held);
    },
    /** Call once there is nothing left to lose. */
    lift: () => {
      lifted.current = true;
    },
  };
}
