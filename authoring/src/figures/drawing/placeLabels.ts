// Chooses a spot for each label so that it hides no other text and crosses few lines.
import { boxAround, clipSegment, grow, overlapArea, type Box, type Segment } from './plane';
import { nearestOn, type Spot } from './spots';
import type { TextBlock } from './text';

export interface Label {
  block: TextBlock;
  spots: Spot[];
}
export interface Obstacles {
  lines: Segment[];
  boxes: Box[];
  /** Labels stay inside it, when there is one. */
  frame?: Box;
}
export interface Placement extends Spot {
  box: Box;
  tie?: Segment;
  crossesLine: boolean;
}

const PASSES = 4;
const COST = { line: 40, box: 70, outside: 150, text: 400, tie: 45 };

function assess(spot: Spot, block: TextBlock, { lines, boxes, frame }: Obstacles): Placement {
  const box = boxAround(spot.at, { width: block.width + 2, height: block.height - 2 });
  const crossed = lines.filter((line) => clipSegment(line, box)).length;
  const hidden = boxes.filter((other) => overlapArea(box, other) > 1).length;
  const outside = frame ? overlapArea(box, box) - overlapArea(box, frame) : 0;
  const cost =
    spot.cost +
    (crossed && COST.line + Math.min(crossed, 4) * 3) +
    hidden * COST.box +
    (outside > 1 ? COST.outside + outside : 0);
  const tie: Segment | undefined = spot.leader && [spot.leader, nearestOn(grow(box, 1), spot.leader)];
  return { ...spot, cost, box, tie, crossesLine: crossed > 0 };
}

function friction(a: Placement, b: Placement): number {
  const overlap = overlapArea(a.box, b.box);
  const tight = overlapArea(grow(a.box, 2.5), b.box) > 0;
  const struck = (a.tie && clipSegment(a.tie, b.box)) ?? (b.tie && clipSegment(b.tie, a.box));
  return (overlap && COST.text + overlap) + (tight ? 10 : 0) + (struck ? COST.tie : 0);
}

export function placeLabels<T extends Label>(labels: T[], obstacles: Obstacles): Map<T, Placement> {
  const choices = labels
    .toSorted((a, b) => a.spots.length - b.spots.length)
    .map((label) => ({
      label,
      options: label.spots
        .map((spot) => assess(spot, label.block, obstacles))
        .sort((a, b) => a.cost - b.cost),
    }));
  const placed = new Map<T, Placement>();
  // The first pass is greedy; later ones let early labels make room for those that came after.
  for (let pass = 0; pass < PASSES; pass++) {
    for (const { label, options } of choices) {
      let lowest = Infinity;
      for (const option of options) {
        if (option.cost >= lowest) break;
        let cost = option.cost;
        for (const [other, placement] of placed) if (other !== label) cost += friction(option, placement);
        if (cost >= lowest) continue;
        lowest = cost;
        placed.set(label, option);
      }
    }
  }
  return placed;
}
