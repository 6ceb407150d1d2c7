// What the voice is saying: over the picture, or in a band under it that keeps its height between lines.
import { View } from 'react-native';
import { DARK_COLORS } from '../../constants/colors';
import { IN_FRENCH } from '../../constants/reading';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from '../Text';

const BAND_LINES = 3;

export function CaptionLine({ text, floating }: { text: string; floating?: boolean }) {
  const styles = useStyles();
  return (
    <View style={floating ? styles.floating : styles.band}>
      {!!text && (
        <Text {...IN_FRENCH} centered testID="caption" color="onPrimary" style={floating && styles.pill}>
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ fontScale, radius, space, type }) => ({
  band: {
    minHeight: BAND_LINES * type.body.lineHeight * fontScale + space.sm,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: DARK_COLORS.tint,
  },
  floating: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: DARK_COLORS.bar,
    fontSize: type.heading.fontSize,
  },
}));
