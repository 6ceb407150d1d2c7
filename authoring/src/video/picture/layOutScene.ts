// Decides what is on stage, and where, each time a block arrives. Whatever the script holds, nothing leaves the stage:
// type gets smaller down to a legible size, then older cards make way, and a card that is still too tall scrolls.
import type { Assets } from '@pupitre/core';
import type { VideoScene } from '../../types';
import { toUnits, type Unit } from './pieces/blocks';
import { glideCount, LEGIBLE_SIZE, type Piece, scrolled, widest } from './pieces/piece';
import { type Box, CLOSE_UP, STAGE, sum } from './tools/brush';

const SHARED_SIZES = [84, 76, 68, 62, 56, 52, 48, 44];
/** For cards that cannot all stay on stage. */
const CROWDED_SIZES = [54, 48, 44, 40];
const GAP = 20;
const LEAST_CARD_WIDTH = 860;
/** A figure that has been shown large steps aside to this width, and the text goes beside it. */
const ASIDE_WIDTH = 650;
const COLUMN: Box = { ...STAGE, x: STAGE.x + ASIDE_WIDTH + GAP, width: STAGE.width - ASIDE_WIDTH - GAP };
const READING_SECONDS = 2.5;

type StepUnit = Unit & { step: number };

export interface Actor extends StepUnit {
  piece: Piece;
  width: number;
  readingSeconds: number;
}

export interface Spot {
  x: number;
  y: number;
  scale: number;
}

/** The stage once `actor` has arrived. */
export interface Shot {
  actor: Actor;
  spots: Map<Actor, Spot>;
  /** Where a figure goes, in turn, once it has drawn itself. */
  closeUps: Spot[];
}

export const isLegible = ({ legibility }: Piece): boolean => legibility > 0.99;
const heightOf = (pieces: Piece[]) => sum(pieces.map(({ height }) => height + GAP)) - GAP;
const fits = (pieces: Piece[]) => heightOf(pieces) <= STAGE.height;

function largest(units: Unit[], sizes: number[], assets: Assets, width: number): Piece[] {
  let pieces: Piece[] = [];
  for (const size of sizes.filter((candidate) => candidate <= width / 9)) {
    pieces = units.map((unit) => unit.layOut({ assets, width, size }));
    // The largest type is kept for what leaves air around it.
    if (heightOf(pieces) <= STAGE.height * (size > 62 ? 0.88 : 1) && pieces.every(isLegible)) break;
  }
  return pieces;
}

const alone = (unit: Unit, assets: Assets, width: number) => largest([unit], CROWDED_SIZES, assets, width);

/** The smallest type leaves the most room, so it is a block's best chance. */
export const canBeLegible = (unit: Unit, assets: Assets): boolean =>
  isLegible(unit.layOut({ assets, width: STAGE.width, size: Math.min(...CROWDED_SIZES) }));

function stack(units: StepUnit[], assets: Assets, area: Box, aside: [Actor, Spot][] = []): Shot[] {
  const together = largest(units, SHARED_SIZES, assets, area.width);
  const pieces =
    fits(together) && together.every(isLegible)
      ? together
      : units.flatMap((unit) => alone(unit, assets, area.width));
  const width = Math.round(Math.min(area.width, Math.max(widest(pieces), LEAST_CARD_WIDTH)));
  const onStage: Actor[] = [];
  return units.flatMap((unit, index) => {
    const piece = pieces[index];
    if (!piece) return [];
    const readingSeconds = READING_SECONDS * (1 + 1.5 * glideCount(piece.height, area.height));
    const actor = { ...unit, piece: scrolled(piece, area.height), width, readingSeconds };
    const standing = () => onStage.map((other) => other.piece);
    onStage.push(actor);
    while (onStage.length > 1 && !fits(standing())) onStage.shift();
    const spots = new Map(aside);
    let y = area.y + (area.height - heightOf(standing())) / 2;
    for (const other of onStage) {
      spots.set(other, { x: area.x + (area.width - width) / 2, y, scale: 1 });
      y += other.piece.height + GAP;
    }
    return { actor, spots, closeUps: [] };
  });
}

function centered(piece: Piece, area: Box): Spot {
  const { width } = piece;
  const scale = Math.min(1, area.width / width, area.height / piece.height);
  return {
    x: area.x + (area.width - width * scale) / 2,
    y: area.y + (area.height - piece.height * scale) / 2,
    scale,
  };
}

/** If the whole frame still leaves its labels small, the camera visits the figure's top and foot, then steps back. */
function closeUpsOf(piece: Piece): Spot[] {
  if (fits([piece])) return [];
  const whole = centered(piece, CLOSE_UP);
  const scale = piece.closeUpScale;
  if (!scale) return [whole];
  const top = { x: CLOSE_UP.x + (CLOSE_UP.width - piece.width * scale) / 2, y: CLOSE_UP.y, scale };
  return [top, { ...top, y: CLOSE_UP.y + CLOSE_UP.height - piece.height * scale }, whole];
}

/** A figure has the stage to itself, then stays beside the cards that follow for as long as they suit a column. */
function aroundFigure(figure: StepUnit, rest: StepUnit[], assets: Assets): Shot[] {
  const piece = figure.layOut({ assets, width: STAGE.width, size: LEGIBLE_SIZE });
  if (piece.height > CLOSE_UP.height) return [[figure], rest].flatMap((units) => stack(units, assets, STAGE));
  const closeUps = closeUpsOf(piece);
  const actor = {
    ...figure,
    piece,
    width: piece.width,
    readingSeconds: Math.max(2, 1 + closeUps.length) * READING_SECONDS,
  };
  const suitsColumn = (unit: Unit) =>
    alone(unit, assets, COLUMN.width).every(
      ({ legibility, height }) => legibility >= 1.15 && height <= STAGE.height * 0.7,
    );
  const firstWide = rest.findIndex((unit) => !suitsColumn(unit));
  const beside = firstWide < 0 ? rest : rest.slice(0, firstWide);
  return [
    { actor, spots: new Map([[actor, centered(piece, STAGE)]]), closeUps },
    ...stack(beside, assets, COLUMN, [[actor, centered(piece, { ...STAGE, width: ASIDE_WIDTH })]]),
    ...stack(rest.slice(beside.length), assets, STAGE),
  ];
}

export function layOutScene({ steps }: VideoScene, assets: Assets): Shot[] {
  const runs: { figure?: StepUnit; rest: StepUnit[] }[] = [{ rest: [] }];
  steps.forEach((content, step) => {
    for (const unit of content.kind === 'show' ? content.blocks.flatMap(toUnits) : []) {
      if (unit.type === 'figure') runs.push({ figure: { ...unit, step }, rest: [] });
      else runs.at(-1)?.rest.push({ ...unit, step });
    }
  });
  return runs.flatMap(({ figure, rest }) =>
    figure ? aroundFigure(figure, rest, assets) : stack(rest, assets, STAGE),
  );
}
