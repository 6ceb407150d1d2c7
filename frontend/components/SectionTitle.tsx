// The heading over a group of cards.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Text } from './Text';

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="heading" level={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.md,
    paddingHorizontal: space.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
