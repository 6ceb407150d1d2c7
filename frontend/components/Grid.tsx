// Lays cards out in rows of equal cells.
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';

export function Grid({ columns, children }: { columns: number; children: ReactNode }) {
  const styles = useStyles(columns);
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((card) => (
          <View key={card.key} style={styles.cell}>
            {card}
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }, columns: number) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.between / 2 },
  // Rounded down: in Yoga's 32-bit floats, three thirds can exceed the row and wrap.
  cell: { width: `${Math.floor(10_000 / columns) / 100}%`, padding: space.between / 2 },
}));
