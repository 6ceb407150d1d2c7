// A list with bullets, numbers or ticks.
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { RichText } from './RichText';

interface Props {
  items: string[];
  /** The first number of a numbered list. */
  start?: number;
  ticked?: boolean;
}

export function ListBlock({ items, start, ticked }: Props) {
  const styles = useStyles();
  const bullet = ticked ? <Icon name="checkmark-circle" color="success" /> : <View style={styles.dot} />;
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={styles.mark}>
            {start === undefined ? (
              bullet
            ) : (
              <Text variant="row" color="primary">
                {start + index}.
              </Text>
            )}
          </View>
          <View style={styles.words}>
            <RichText text={item} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ tones, fontScale, radius, space, type }) => ({
  list: { gap: space.sm },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  mark: {
    minWidth: space.lg,
    minHeight: type.reading.lineHeight * fontScale,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: space.md / 2,
    height: space.md / 2,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.fill,
  },
  words: { flex: 1 },
}));
