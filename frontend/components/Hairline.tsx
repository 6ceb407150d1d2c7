// The thin line between two rows.
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';

export function Hairline() {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({ colors, size }) => ({
  line: { height: size.hairline, backgroundColor: colors.hairline },
}));
