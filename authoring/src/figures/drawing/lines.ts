// Smooths, thins and crops lines, which stay lists of points so that labels can avoid them.
import { line, type CurveFactory } from 'd3-shape';
import simplify from 'simplify-js';
import {
  between,
  clipSegment,
  distance,
  heading,
  move,
  pairs,
  QUARTER_TURN,
  steps,
  type Box,
  type Point,
  type Segment,
} from './plane';

/** Drops the points that move a line by less than `tolerance`. */
export const thin = (points: Point[], tolerance = 0.1): Point[] =>
  simplify(
    points.map(([x, y]) => ({ x, y })),
    tolerance,
  ).map(({ x, y }) => [x, y]);

function bezierAt(controls: Point[], share: number): Point {
  const inner = pairs(controls).map(([a, b]) => between(a, b, share));
  return inner.length ? bezierAt(inner, share) : (controls[0] ?? [0, 0]);
}

export const bezier = (controls: Point[], count = 16) =>
  steps(0, 1, count).map((share) => bezierAt(controls, share));

/** A segment whose middle is pushed to the traveller's left by a share of its length. */
export const bowed = ([from, to]: Segment, bow: number, count?: number) =>
  bezier(
    [from, move(between(from, to), heading(from, to) - QUARTER_TURN, bow * distance(from, to)), to],
    count,
  );

/** Adds points until they are at most one unit apart. */
export const densify = (points: Point[]) =>
  pairs(points).flatMap((segment) => bezier(segment, Math.ceil(distance(...segment))));

/** Follows a chain of cubic curves: a start, then three control points a curve. */
export function followCubics(controls: Point[]): Point[] {
  const starts = controls.map((_, index) => index).filter((index) => index % 3 === 0);
  return thin(starts.flatMap((start) => bezier(controls.slice(start, start + 4))));
}

/** Reads every "x,y" of a text. */
export const readPoints = (source: string): Point[] =>
  [...source.matchAll(/(-?[\d.]+(?:e[+-]?\d+)?),(-?[\d.]+(?:e[+-]?\d+)?)/g)].map(([, x, y]) => [
    Number(x),
    Number(y),
  ]);

export const smooth = (points: Point[], curve: CurveFactory) =>
  followCubics(readPoints(line().curve(curve)(points) ?? ''));

/** The stretches of a line that lie inside a box. */
export function crop(points: Point[], box: Box): Point[][] {
  const stretches: Point[][] = [];
  for (const segment of pairs(points)) {
    const inside = clipSegment(segment, box);
    if (!inside) continue;
    const current = stretches.at(-1);
    const end = current?.at(-1);
    if (current && end && distance(end, inside[0]) < 1e-6) current.push(inside[1]);
    else stretches.push([...inside]);
  }
  return stretches;
}
