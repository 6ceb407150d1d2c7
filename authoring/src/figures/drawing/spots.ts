// The places where a label may stand, each with how much worse it is than the ideal one.
import {
  along,
  boxAround,
  clamp,
  clipSegment,
  distance,
  grow,
  move,
  QUARTER_TURN,
  type Box,
  type Point,
  type Segment,
  type Size,
} from './plane';

export interface Spot {
  at: Point;
  cost: number;
  /** Set when the label stands so far that a thin line must join it to this point. */
  leader?: Point;
}

export const nearestOn = (box: Box, [x, y]: Point): Point => [
  clamp(x, box.left, box.right),
  clamp(y, box.top, box.bottom),
];

/** The centre of a label that stands `gap` away from a point, in a direction. */
export function beside(point: Point, angle: number, gap: number, { width, height }: Size): Point {
  const [x, y] = move(point, angle, gap);
  const lean = (share: number) => clamp(share * 1.5, -1, 1) / 2;
  return [x + width * lean(Math.cos(angle)), y + (height - 3) * lean(Math.sin(angle))];
}

export function around(point: Point, size: Size, preferred: number, gap = 6): Spot[] {
  return Array.from({ length: 16 }, (_, index) => (index * Math.PI) / 8).flatMap((angle) => {
    const cost = 3 * (1 - Math.cos(angle - preferred));
    return [0, 5].map((extra) => ({ at: beside(point, angle, gap + extra, size), cost: cost + extra }));
  });
}

/** A last resort for a crowded drawing: further out, with a leader line. */
export const afar = (point: Point, size: Size): Spot[] =>
  [20, 34, 52].flatMap((gap) =>
    around(point, size, 0, gap).map(({ at }) => ({ at, cost: 16 + gap / 2, leader: point })),
  );

/** On a point, or nudged by up to `reach`. */
export function near(point: Point, reach = 14): Spot[] {
  const ring = (radius: number) =>
    Array.from({ length: 8 }, (_, index) => ({
      at: move(point, (index * Math.PI) / 4, radius),
      cost: (12 * radius) / reach,
    }));
  return [{ at: point, cost: 0 }, ...[0.3, 0.65, 1].flatMap((share) => ring(reach * share))];
}

/** Makes dearer the spots within `clearance` of a rival, to which a reader could attach the label. */
export const shunning = (spots: Spot[], size: Size, rivals: Segment[], clearance: number): Spot[] =>
  spots.map((spot) => {
    const reach = grow(boxAround(spot.at, size), clearance);
    return !spot.leader && rivals.some((rival) => clipSegment(rival, reach))
      ? { ...spot, cost: spot.cost + 22 }
      : spot;
  });

const MIDDLE_FIRST = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8];
export const END_FIRST = [0.92, 0.84, 0.76, 0.08, 0.68, 0.16, 0.6, 0.25, 0.5, 0.4, 0.32];

/** On either side of a line, preferably the side away from `inside`, or else above. */
export function alongside(line: Point[], size: Size, shares = MIDDLE_FIRST, inside?: Point): Spot[] {
  return shares.flatMap((share, rank) => {
    const { at, angle } = along(line, share);
    const reach =
      4 + (Math.abs(Math.sin(angle)) * (size.width + 3) + Math.abs(Math.cos(angle)) * size.height) / 2;
    const [shunnedX, shunnedY] = inside ?? at;
    const shunned: Point = [shunnedX - 0.1, shunnedY + 1];
    return [1, -1]
      .map((side) => move(at, angle + side * QUARTER_TURN, reach))
      .sort((a, b) => distance(b, shunned) - distance(a, shunned))
      .map((center, side) => ({ at: center, cost: rank * 1.5 + side * 4 }));
  });
}
