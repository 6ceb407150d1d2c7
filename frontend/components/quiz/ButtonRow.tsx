// Buttons side by side at the foot of a step, equally wide.
import { Children, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { FOCUS_TARGET, NO_RING } from '../../utils/focus';

export function ButtonRow({ children, ref }: { children: ReactNode; ref?: Ref<View> }) {
  const styles = useStyles();
  return (
    <View ref={ref} {...FOCUS_TARGET} style={[styles.row, NO_RING]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = makeStyles(({ space, stackedLayout }) => ({
  row: { flexDirection: stackedLayout ? 'column' : 'row', gap: space.between },
  cell: { flex: stackedLayout ? undefined : 1 },
}));
