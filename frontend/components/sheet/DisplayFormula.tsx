// A formula on a line of its own: centred, shrunk a little if it must, and then scrolling.
import { View } from 'react-native';
import { EM, IN_FRENCH, SMALLEST_FORMULA } from '../../constants/reading';
import { useAssets } from '../../hooks/useAssets';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Formula } from './Formula';
import { SideScroll } from './SideScroll';

export function DisplayFormula({ tex }: { tex: string }) {
  const { colors, fontScale, type } = useTheme();
  const styles = useStyles();
  const em = type.reading.fontSize * EM.displayFormula * fontScale;
  const smallest = { width: (SMALLEST_FORMULA * em * (useAssets().formulas[tex]?.viewBox[2] ?? 0)) / 1000 };
  return (
    <SideScroll contentStyle={[styles.content, smallest]}>
      <View {...IN_FRENCH} style={styles.line}>
        <Formula tex={tex} em={em} color={colors.ink} />
      </View>
    </SideScroll>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1 },
  line: { flex: 1, flexDirection: 'row', justifyContent: 'center', paddingVertical: space.xs },
}));
