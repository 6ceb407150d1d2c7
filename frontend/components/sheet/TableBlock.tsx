// A table card: tinted header and hairline rows. It fills the column, and scrolls when its words need more.
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAssets } from '../../hooks/useAssets';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { tableColumns } from '../../utils/tableColumns';
import { RichText } from './RichText';
import { SideScroll } from './SideScroll';

/** A column no wider than this holds numbers or signs, which read best centred. */
const CENTRED_EM = 4.5;

export function TableBlock({ rows }: { rows: string[][] }) {
  const { fontScale, letterWidthScale, space, wide } = useTheme();
  // Fractions are set in small digits, which a phone's smaller table text would make unreadable.
  const styles = useStyles(wide || rows.flat().some((cell) => cell.includes('\\frac')));
  const assets = useAssets();
  const columns = useMemo(() => tableColumns(rows, assets), [rows, assets]);
  const em = styles.text.fontSize * fontScale * letterWidthScale;
  const sizes = columns.map(({ least, ideal }) => ({
    width: Math.ceil(least * em) + space.md,
    flexGrow: 1 + Math.max(0, ideal - least),
  }));
  const narrowest = { width: sizes.reduce((total, { width }) => total + width, space.sm) };

  return (
    <SideScroll style={styles.frame} contentStyle={[styles.content, narrowest]}>
      <View role="table" style={styles.table}>
        {rows.map((row, line) => (
          <View key={line} role="row" style={[styles.row, line === 0 ? styles.header : styles.ruled]}>
            {columns.map(({ ideal }, column) => (
              <View
                key={column}
                role={line === 0 && row[column] ? 'columnheader' : 'cell'}
                style={[styles.cell, sizes[column]]}
              >
                <RichText
                  text={row[column] ?? ''}
                  variant={line === 0 || column === 0 ? 'row' : 'body'}
                  color={line === 0 ? 'primary' : column === 0 ? 'ink' : 'body'}
                  centered={column > 0 && ideal <= CENTRED_EM}
                  style={styles.text}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </SideScroll>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }, large: boolean) => ({
  frame: {
    borderRadius: radius.tile,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1 },
  table: { flex: 1 },
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  header: { backgroundColor: colors.tint },
  ruled: { borderTopWidth: size.hairline, borderTopColor: colors.hairline },
  cell: { justifyContent: 'center', paddingHorizontal: space.md / 2, paddingVertical: space.between },
  text: {
    fontSize: (large ? type.body : type.caption).fontSize,
    lineHeight: (large ? type.body : type.caption).lineHeight + 1,
  },
}));
