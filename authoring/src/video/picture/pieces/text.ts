// Rich text on screen. A highlighter runs over its key words as the voice says them.
import { drawFormula } from '@pupitre/core';
import { COLORS, TONES } from '../../../look/colors';
import type { Beat } from '../../types';
import { at, type Brush, cssFont, fillBox, type Font, sum } from '../tools/brush';
import { timeSaid } from '../tools/cues';
import { paintSvg } from '../tools/paintSvg';
import { LEGIBLE_SIZE, type Piece, type Room, shrunk, stacked } from './piece';
import { type Atom, CODE_PADDING, type Line, wrapText } from './wrapText';

interface TextLook {
  /** Text with a colour of its own is not highlighted. */
  color?: string;
  weight?: Font['weight'];
  centered?: boolean;
}

const offset = ({ atoms }: Line, index: number) => sum(atoms.slice(0, index).map(({ width }) => width));

function highlight({ ctx, clock }: Brush, beat: Beat, line: Line, size: number) {
  line.atoms.forEach(({ keyWords }, first) => {
    if (!keyWords || line.atoms[first - 1]?.keyWords === keyWords) return;
    const next = line.atoms.findIndex((atom, index) => index > first && atom.keyWords !== keyWords);
    const [left, right] = [offset(line, first), next < 0 ? line.width : offset(line, next)];
    const swept = clock.ease(Math.max(beat.start + 0.5, timeSaid(beat, keyWords) ?? 0));
    const box = {
      x: left - size * 0.1,
      y: -size * 0.9,
      width: (right - left + size * 0.2) * swept,
      height: size * 1.16,
    };
    if (swept > 0) fillBox(ctx, box, COLORS.marker, size * 0.2);
  });
}

function paintAtom({ ctx }: Brush, { text: words, font, width, formula }: Atom, room: Room, color: string) {
  if (formula) {
    const { height, depth } = formula;
    return paintSvg(ctx, drawFormula(room.assets, words, color)?.svg ?? '', {
      x: 0,
      y: depth - height,
      width,
      height,
    });
  }
  if (font.code)
    fillBox(
      ctx,
      { x: 0, y: -font.size * 0.95, width, height: font.size * 1.24 },
      COLORS.track,
      font.size * 0.22,
    );
  ctx.font = cssFont(font);
  ctx.fillStyle = font.code ? TONES.primary.text : color;
  ctx.fillText(words, font.code ? CODE_PADDING * font.size : 0, 0);
}

/** As wide as its longest word needs, even past the room. */
export function looseText(
  richText: string,
  room: Room,
  { color, weight = 600, centered }: TextLook = {},
): Piece {
  const lines = wrapText(richText, room, weight).map((line): Piece => ({
    width: line.width,
    height: line.height,
    legibility: room.size / LEGIBLE_SIZE,
    paint: (brush, beat, width) =>
      at(brush.ctx, centered ? (width - line.width) / 2 : 0, line.ascent, () => {
        if (!color) highlight(brush, beat, line, room.size);
        line.atoms.forEach((atom, index) => {
          if (atom.text !== ' ')
            at(brush.ctx, offset(line, index), 0, () => paintAtom(brush, atom, room, color ?? COLORS.ink));
        });
      }),
  }));
  return stacked(lines, 0);
}

export function text(richText: string, room: Room, look?: TextLook): Piece {
  // Verse keeps its lines whole for as long as it stays legible.
  const verse =
    richText.includes('\n') && shrunk(looseText(richText, { ...room, width: Infinity }, look), room.width);
  return verse && verse.legibility >= 1 ? verse : shrunk(looseText(richText, room, look), room.width);
}

/** The text at the largest size, from the room's down, that keeps it within a height. */
export function fittedText(richText: string, room: Room, maxHeight: number, look: TextLook): Piece {
  const piece = text(richText, room, look);
  if (piece.height <= maxHeight || room.size <= LEGIBLE_SIZE) return shrunk(piece, room.width, maxHeight);
  return fittedText(richText, { ...room, size: room.size - 4 }, maxHeight, look);
}
