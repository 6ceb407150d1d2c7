// Pairs to make: a tile from the bank goes into the waiting slot, and a tap on a slot gives its tile back.
import { dealTiles, type ExerciseItem } from '@pupitre/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAssets } from '../../hooks/useAssets';
import { makeStyles } from '../../hooks/useTheme';
import { FOCUS_TARGET, moveFocus } from '../../utils/focus';
import { haptics } from '../../utils/haptics';
import { spokenText } from '../../utils/spokenText';
import { tableColumns } from '../../utils/tableColumns';
import { RichText } from '../sheet/RichText';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { markOf, useTileStyles, type Marks } from './board';
import { MatchSlot } from './MatchSlot';

/** In em: the room that a side takes beyond its longest word, and the most that its length may claim. */
const SIDE = { padding: 3, longest: 16 };

interface Props {
  item: Extract<ExerciseItem, { kind: 'match' }>;
  /** For each pair, the index of the pair whose right side was put there. */
  placed: (number | null)[];
  marks: Marks;
  onChange: (placed: (number | null)[]) => void;
}

export function MatchBoard({ item: { headers, pairs }, placed, marks, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tiles = useTileStyles();
  const labels = pairs.map(([, right]) => right);
  const [dealt] = useState(() => dealTiles(labels, Math.random));
  const [chosenSlot, setChosenSlot] = useState(0);
  const bank = useRef<View>(null);
  const waiting = placed[chosenSlot] === null ? chosenSlot : placed.indexOf(null);
  const wanted = pairs[waiting]?.[0];
  const [left, right] = tableColumns(pairs, useAssets()).map(({ least, ideal }) => ({
    flex: SIDE.padding + Math.max(least, SIDE.padding, Math.min(ideal / 2, SIDE.longest)),
  }));

  const fill = (slot: number, tile: number | null) => {
    haptics.select();
    setChosenSlot(slot);
    onChange(placed.map((held, index) => (index === slot ? tile : held)));
  };
  const place = (tile: number) => {
    fill(waiting, tile);
    moveFocus(bank.current);
  };

  return (
    <View style={styles.board}>
      <View style={styles.row}>
        <View style={[styles.header, left]}>
          <RichText text={headers[0]} variant="label" color="muted" />
        </View>
        <View style={[styles.header, right]}>
          <RichText text={headers[1]} variant="label" color="muted" />
        </View>
      </View>
      {pairs.map(([term], slot) => (
        <View key={slot} style={[styles.row, styles.pair]}>
          <View style={[styles.term, left]}>
            <RichText text={term} variant="row" color="ink" style={styles.text} />
          </View>
          <View style={right}>
            <MatchSlot
              term={term}
              tile={labels[placed[slot] ?? -1]}
              waiting={slot === waiting}
              mark={markOf(marks, slot)}
              textStyle={styles.text}
              onPress={() => fill(slot, null)}
            />
          </View>
        </View>
      ))}
      <View
        ref={bank}
        {...FOCUS_TARGET}
        role="group"
        aria-label={wanted ? t('exercises.pickFor', { term: spokenText(wanted) }) : t('exercises.allPlaced')}
        style={styles.bank}
      >
        {!marks && (
          <Text centered variant="caption">
            {t(wanted ? 'exercises.matchHint' : 'exercises.allPlaced')}
          </Text>
        )}
        <View style={styles.tiles}>
          {dealt
            .filter((tile) => !placed.includes(tile))
            .map((tile) => (
              <Tappable
                key={tile}
                testID={`tile-${tile}`}
                onPress={() => place(tile)}
                style={[tiles.tile, styles.loose]}
              >
                <RichText text={labels[tile] ?? ''} variant="body" color="ink" centered />
              </Tappable>
            ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space, type, wide }) => ({
  board: { gap: space.sm },
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  header: { justifyContent: 'flex-end', paddingHorizontal: space.sm },
  pair: {
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  term: { justifyContent: 'center', paddingHorizontal: space.sm, paddingVertical: space.xs },
  text: { fontSize: type.body.fontSize - (wide ? 0 : 1), lineHeight: type.row.lineHeight - 1 },
  bank: { gap: space.between, paddingTop: space.xs, outlineWidth: 0 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  loose: {
    minWidth: size.row,
    maxWidth: '100%',
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderBottomWidth: space.xs,
  },
}));
