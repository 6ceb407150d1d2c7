// The large title at the top of a tab.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageHeader({ title, subtitle, trailing }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="title" level={1}>
          {title}
        </Text>
        {!!subtitle && <Text color="muted">{subtitle}</Text>}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingLeft: space.xs,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: space.xxs },
}));
