// A scene's short lines, each dressed as what it is: a question, a term and its meaning, a series or a statement.
import { plainText } from '@pupitre/core';
import { COLORS, TONES } from '../../../look/colors';
import { at, fillBox, sized, sum } from '../tools/brush';
import { arrivals } from '../tools/cues';
import { card, marked, type Piece, type Room, tallest, widest, worstLegibility } from './piece';
import { looseText, text } from './text';

const CHIP_GAP = 18;
const CHIP_TONES = [TONES.primary, TONES.accent, TONES.success, TONES.violet];

const isWhole = (richText: string) =>
  richText.split(/<[bicm]>/).length === richText.split(/<\/[bicm]>/).length;

/** "A, B, C": a card each, arriving as the voice names it. */
function series(items: string[], room: Room): Piece {
  const chips = items.map((item, index) => {
    const tone = CHIP_TONES[index % CHIP_TONES.length] ?? TONES.primary;
    return card(room, { color: COLORS.card, stripe: tone.fill }, (inner) =>
      text(item, inner, { color: tone.text, weight: 800, centered: true }),
    );
  });
  const widthOf = (row: Piece[]) => sum(row.map(({ width }) => width + CHIP_GAP)) - CHIP_GAP;
  const deal = (rowCount: number): Piece[][] => {
    const across = Math.ceil(chips.length / rowCount);
    const dealt = chips.flatMap((_, index) => (index % across ? [] : [chips.slice(index, index + across)]));
    return across === 1 || dealt.every((row) => widthOf(row) <= room.width) ? dealt : deal(rowCount + 1);
  };
  const rows = deal(1);
  const pitch = tallest(chips) + CHIP_GAP;
  return {
    width: Math.max(...rows.map(widthOf)),
    height: rows.length * pitch - CHIP_GAP,
    legibility: worstLegibility(chips),
    paint(brush, beat, width) {
      const times = arrivals(beat, items);
      rows.forEach((row, rowIndex) => {
        const spare = (width - widthOf(row)) / row.length;
        let x = 0;
        for (const chip of row) {
          const shown = brush.clock.ease(times[chips.indexOf(chip)] ?? beat.start);
          at(
            brush.ctx,
            x,
            rowIndex * pitch + (1 - shown) * CHIP_GAP,
            () => chip.paint(brush, beat, Math.round(chip.width + spare)),
            shown,
          );
          x += chip.width + spare + CHIP_GAP;
        }
      });
    },
  };
}

function termTile(term: string, room: Room): Piece {
  const label = looseText(
    term,
    { ...room, width: Infinity },
    { color: COLORS.card, weight: 800, centered: true },
  );
  const padding = room.size * 0.12;
  const box = sized(widest([label]) + room.size * 0.7, label.height + 2 * padding);
  return {
    ...box,
    legibility: label.legibility,
    paint(brush, beat) {
      fillBox(brush.ctx, box, TONES.primary.fill, 20);
      at(brush.ctx, 0, padding, () => label.paint(brush, beat, box.width));
    },
  };
}

export function paragraph(richText: string, room: Room): Piece {
  if (plainText(richText).endsWith('?')) {
    return card(room, { color: TONES.primary.fill }, (inner) =>
      text(richText, inner, { color: COLORS.card, centered: true }),
    );
  }
  const [, term, meaning] = /^([^:\n]+?)\s:\s([^:]+)$/.exec(richText) ?? [];
  // Between two numbers, a colon is a division or a ratio.
  if (term && meaning && isWhole(term) && !/\d\s:\s\d/.test(plainText(richText))) {
    const tile = termTile(term, room);
    if (tile.width <= room.width * 0.45) {
      return card(room, { padding: [0.34, 0.26] }, (inner) =>
        marked(tile, inner, (rest) => text(meaning, rest)),
      );
    }
  }
  const items = richText.split(', ');
  const isName = (item: string) => isWhole(item) && /^[^.:;!()[\]«»\n]{1,24}$/.test(plainText(item));
  if (items.length >= 3 && items.length <= 6 && items.every(isName)) return series(items, room);
  return card(room, {}, (inner) => text(richText, inner, { centered: true }));
}
