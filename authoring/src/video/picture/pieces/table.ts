// A table card whose rows fill in with the voice.
import { COLORS, TONES } from '../../../look/colors';
import { at, CARD_RADIUS, fillBox, fillCard, mix, sized, sum } from '../tools/brush';
import { arrivals } from '../tools/cues';
import { LEGIBLE_SIZE, type Piece, type Room, shrunk, tallest, widest } from './piece';
import { looseText } from './text';

export function table(rows: string[][], room: Room): Piece {
  const size = Math.max(LEGIBLE_SIZE, room.size * 0.85);
  const [across, down] = [size * 0.5, size * 0.26];
  const cell = (words: string, row: number, width: number) =>
    looseText(words, { ...room, size, width }, row === 0 ? { color: COLORS.card, weight: 800 } : {});
  const columnsAt = (width: number) =>
    (rows[0] ?? []).map(
      (_, column) => widest(rows.map((row, index) => cell(row[column] ?? '', index, width))) + 2 * across,
    );

  // Each column gets its longest word, then a share of what remains in proportion to its need.
  const [least, most] = [columnsAt(0), columnsAt(Infinity)];
  const comfort = Math.min(1, Math.max(0, (room.width - sum(least)) / (sum(most) - sum(least) || 1)));
  const columns = least.map((width, index) => mix(width, most[index] ?? width, comfort));
  const cells = rows.map((row, index) =>
    columns.map((width, column) => cell(row[column] ?? '', index, width - 2 * across)),
  );
  const heights = cells.map((row) => Math.round(tallest(row) + 2 * down));

  const piece: Piece = {
    width: sum(columns),
    height: sum(heights),
    legibility: size / LEGIBLE_SIZE,
    paint(brush, beat, width) {
      const { ctx, clock } = brush;
      const spare = (width - sum(columns)) / columns.length;
      const times = [
        -Infinity,
        ...arrivals(
          beat,
          rows.slice(1).map(([first = '']) => first),
        ),
      ];
      fillCard(ctx, sized(width, piece.height), COLORS.card);
      fillBox(ctx, sized(width, heights[0]), TONES.primary.fill, [CARD_RADIUS, CARD_RADIUS, 0, 0]);
      cells.forEach((row, index) => {
        const y = sum(heights.slice(0, index));
        if (index > 1) fillBox(ctx, { x: 0, y, width, height: 2 }, COLORS.hairline);
        row.forEach((words, column) => {
          const start = (times[index] ?? beat.start) + column * 0.08;
          const x = sum(columns.slice(0, column)) + column * spare + across;
          at(
            ctx,
            x,
            y + down + (tallest(row) - words.height) / 2,
            () => words.paint(brush, { ...beat, start }, words.width),
            clock.ease(start, 0.24),
          );
        });
      });
    },
  };
  return shrunk(piece, room.width);
}
