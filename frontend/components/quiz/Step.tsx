// One question or exercise as it arrives: it slides in and takes the focus. Give each its own key.
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { FOCUS_TARGET, moveFocus, NO_RING } from '../../utils/focus';
import { Appear } from '../Appear';

interface Props extends Pick<ViewProps, 'onLayout'> {
  label: string;
  children: ReactNode;
}

export function Step({ label, onLayout, children }: Props) {
  const styles = useStyles();
  const view = useRef<View>(null);
  useEffect(() => moveFocus(view.current), []);
  return (
    <Appear onLayout={onLayout}>
      <View ref={view} {...FOCUS_TARGET} role="group" aria-label={label} style={[styles.step, NO_RING]}>
        {children}
      </View>
    </Appear>
  );
}

const useStyles = makeStyles(({ space }) => ({ step: { gap: space.md } }));
