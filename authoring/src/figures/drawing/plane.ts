// Points and boxes on the drawing, whose y axis points down.
export type Point = [x: number, y: number];
export type Segment = [Point, Point];
export interface Size {
  width: number;
  height: number;
}
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const QUARTER_TURN = Math.PI / 2;
export const UP = -QUARTER_TURN;
export const UP_RIGHT = UP / 2;

export const distance = (a: Point, b: Point) => Math.hypot(b[0] - a[0], b[1] - a[1]);
export const heading = (from: Point, to: Point) => Math.atan2(to[1] - from[1], to[0] - from[0]);
export const move = ([x, y]: Point, angle: number, length: number): Point => [
  x + length * Math.cos(angle),
  y + length * Math.sin(angle),
];
export const between = (a: Point, b: Point, share = 0.5): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];
export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
export const meanOf = (points: Point[]): Point => [
  sum(points.map(([x]) => x)) / points.length,
  sum(points.map(([, y]) => y)) / points.length,
];
export const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** `count + 1` evenly spaced numbers, both ends included. */
export const steps = (from: number, to: number, count: number) =>
  Array.from({ length: count + 1 }, (_, index) => from + ((to - from) * index) / (count || 1));

/** Each item with the one after it. */
export const pairs = <T>(items: T[]) => items.slice(1).map((item, index) => [items[index], item] as [T, T]);

/** The point at a share of a line's length, and the line's direction there. */
export function along(points: Point[], share: number): { at: Point; angle: number } {
  const segments = pairs(points).filter(([a, b]) => distance(a, b) > 0);
  let remaining = share * sum(segments.map(([a, b]) => distance(a, b)));
  for (const [a, b] of segments) {
    const length = distance(a, b);
    if (remaining <= length + 1e-6) return { at: between(a, b, remaining / length), angle: heading(a, b) };
    remaining -= length;
  }
  return { at: points[0] ?? [0, 0], angle: 0 };
}

export function arcPoints([x, y]: Point, [rx, ry]: Point, from: number, to: number): Point[] {
  const count = Math.max(4, Math.ceil(Math.abs(to - from) * 12));
  return steps(from, to, count).map((angle) => [x + rx * Math.cos(angle), y + ry * Math.sin(angle)]);
}

export const boxAround = ([x, y]: Point, { width, height }: Size): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});
export const grow = (box: Box, margin: number): Box => ({
  left: box.left - margin,
  top: box.top - margin,
  right: box.right + margin,
  bottom: box.bottom + margin,
});
export const corners = ({ left, top, right, bottom }: Box): Point[] => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];
export const centerOf = (box: Box): Point => [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
export const sizeOf = (box: Box): Size => ({ width: box.right - box.left, height: box.bottom - box.top });
export const contains = (box: Box, [x, y]: Point) =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

export function boundsOf(points: Point[]): Box {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

export function overlapArea(a: Box, b: Box): number {
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return width > 0 && height > 0 ? width * height : 0;
}

/** The part of a segment inside a box. Infinite `enter` and `leave` make it a ray or a whole line. */
export function clipSegment([a, b]: Segment, box: Box, enter = 0, leave = 1): Segment | undefined {
  for (const axis of [0, 1] as const) {
    const low = (axis ? box.top : box.left) - a[axis];
    const high = (axis ? box.bottom : box.right) - a[axis];
    const run = b[axis] - a[axis];
    if (run === 0) {
      if (low > 0 || high < 0) return undefined;
    } else {
      enter = Math.max(enter, Math.min(low / run, high / run));
      leave = Math.min(leave, Math.max(low / run, high / run));
    }
  }
  return enter <= leave ? [between(a, b, enter), between(a, b, leave)] : undefined;
}
