// A large figure over its label, and the row that sets tiles side by side.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Ink } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  color?: Ink;
  testID?: string;
}

export function StatTile({ value, label, color, testID }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.tile} testID={testID}>
      <View accessible>
        <Text centered variant="figure" color={color}>
          {value}
        </Text>
        <Text centered variant="caption">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function StatRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles(({ space, stackedLayout }) => ({
  row: { flexDirection: stackedLayout ? 'column' : 'row', gap: space.between },
  tile: { flex: stackedLayout ? undefined : 1 },
}));
