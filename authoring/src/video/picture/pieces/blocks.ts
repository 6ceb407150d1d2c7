// Turns each kind of block into the cards that arrive on stage.
import type { LeafBlock, SheetBlock } from '@pupitre/core';
import { BOXES, COLORS, TONES } from '../../../look/colors';
import { code } from './code';
import { figure } from './figure';
import { formula } from './formula';
import { type Bullet, bulletAt, listItem } from './listItem';
import { paragraph } from './paragraph';
import { card, LEGIBLE_SIZE, type Piece, type Room, shrunk, stacked } from './piece';
import { table } from './table';
import { text } from './text';

/** What arrives as one: a block, or one item of a list. */
export interface Unit {
  type: SheetBlock['type'];
  /** Rich text to listen for, and to name it by. */
  words: string;
  layOut(room: Room): Piece;
}

/** A block as it stands inside a box. */
function leaf(block: LeafBlock, room: Room): Piece {
  switch (block.type) {
    case 'heading':
      return text(block.text, room, { color: TONES.primary.text, weight: 800, centered: true });
    case 'paragraph':
      return text(block.text, room);
    case 'list':
      return stacked(
        block.items.map((item, index) => listItem(item, bulletAt(block.start, index), room)),
        room.size * 0.2,
      );
    case 'table':
      return table(block.rows, room);
    case 'code':
      return code(block.text, block.language ?? '', room);
    case 'formula':
      return formula(block.text, room);
    case 'figure': {
      const drawing = room.assets.figures[block.figureId];
      if (!drawing) throw new Error(`The video's script lacks the figure ${block.figureId}.`);
      return shrunk(figure(drawing, room), room.width);
    }
  }
}

const note = (words: string, room: Room, color: string) =>
  text(words, { ...room, size: Math.max(LEGIBLE_SIZE, room.size * 0.66) }, { color, weight: 800 });

function dressed(block: Exclude<SheetBlock, { type: 'recap' }>, room: Room): Piece {
  const body = (blocks: LeafBlock[], inner: Room) => blocks.map((child) => leaf(child, inner));
  const gap = room.size * 0.25;
  switch (block.type) {
    case 'paragraph':
      return paragraph(block.text, room);
    case 'formula':
      return card(room, { padding: [0.55, 0.3] }, (inner) => leaf(block, inner));
    case 'keyBox': {
      const { label, tone } = BOXES[block.variant];
      return card(room, { color: COLORS.card, stripe: tone.fill }, (inner) =>
        stacked([note(block.text || label, inner, tone.text), ...body(block.blocks, inner)], gap),
      );
    }
    case 'document':
      return card(room, { color: COLORS.card, stripe: COLORS.ink }, (inner) =>
        stacked([...body(block.blocks, inner), note(block.text, inner, COLORS.muted)], gap),
      );
    default:
      return leaf(block, room);
  }
}

export function toUnits(block: SheetBlock): Unit[] {
  const { type } = block;
  const item = (words: string, bullet: Bullet): Unit => ({
    type,
    words,
    layOut: (room) => card(room, { padding: [0.38, 0.34] }, (inner) => listItem(words, bullet, inner)),
  });
  if (block.type === 'recap') return block.items.map((words) => item(words, 'tick'));
  if (block.type === 'list')
    return block.items.map((words, index) => item(words, bulletAt(block.start, index)));
  const words =
    block.type === 'figure'
      ? block.figureId
      : block.type === 'table'
        ? (block.rows[0] ?? []).join(', ')
        : block.text;
  return [{ type, words, layOut: (room) => dressed(block, room) }];
}
