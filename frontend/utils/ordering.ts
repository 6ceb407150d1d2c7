// The geometry of a list whose rows differ in height. `pitches[tile]` is a tile's height plus the gap under it.

export function moveTo(order: readonly number[], tile: number, place: number): number[] {
  const others = order.filter((other) => other !== tile);
  return [...others.slice(0, place), tile, ...others.slice(place)];
}

export const topOf = (order: readonly number[], place: number, pitches: readonly number[]): number =>
  order.slice(0, place).reduce((top, tile) => top + (pitches[tile] ?? 0), 0);

/** Where a tile held at `top` would have the least way to go. */
export function nearestPlace(
  order: readonly number[],
  tile: number,
  top: number,
  pitches: readonly number[],
): number {
  const others = order.filter((other) => other !== tile);
  const distances = order.map((_, place) => Math.abs(topOf(others, place, pitches) - top));
  return distances.indexOf(Math.min(...distances));
}
