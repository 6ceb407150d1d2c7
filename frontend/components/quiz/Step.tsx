// One question or exercise as it arrives: it slides in and takes the focus. Give each its own key.
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { FOCUS_TARGET, moveFocus, NO_RING } from '../../utils/focus';
import { Appear } from '../Appear';

export function Step({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  const view = useRef<View>(null);
  useEffect(() => moveFocus(view.current), []);
  return (
    <Appear>
      <View ref={view} {...FOCUS_TARGET} role="group" aria-label={label} style={[styles.step, NO_RING]}>
        {children}
      </View>
    </Appear>
  );
}

const useStyles = makeStyles(({ space }) => ({ step: { gap: space.md } }));
