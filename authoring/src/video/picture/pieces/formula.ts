// A displayed formula, which writes itself from left to right.
import { escapeRichText } from '@pupitre/core';
import { clipped, mix, sized } from '../tools/brush';
import type { Piece, Room } from './piece';
import { text } from './text';

/** TeX's letters are smaller and thinner than Inter's. */
const ENLARGEMENT = 1.2;

export function formula(key: string, room: Room): Piece {
  const line = text(
    `<m>${escapeRichText(key)}</m>`,
    { ...room, size: room.size * ENLARGEMENT },
    { centered: true },
  );
  return {
    ...line,
    paint(brush, beat, width) {
      const written = brush.clock.linear(beat.start + 0.1, 0.6);
      const edge = mix(width - line.width, width + line.width + 4, written) / 2;
      clipped(brush.ctx, sized(edge, line.height), 0, () => line.paint(brush, beat, width));
    },
  };
}
