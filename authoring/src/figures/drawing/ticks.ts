// The graduations of an axis, and which of them have room for their number.
import type { ScaleLinear } from 'd3-scale';
import { FigureError, type KeyPath } from '../FigureError';
import { steps } from './plane';
import { measure, NOTE, type TextBlock } from './text';
import { formatNumber } from './typography';

export type Scale = ScaleLinear<number, number>;

const MAX_TICKS = 200;

/** Every multiple of the author's step, or else round values about `spacing` apart. */
export function tickValues(scale: Scale, step: number | undefined, path: KeyPath, spacing = 36): number[] {
  const [min = 0, max = 1] = scale.domain();
  if (!step) return scale.ticks(Math.max(2, Math.abs(scale(max) - scale(min)) / spacing));
  const [first, last] = [Math.ceil(min / step - 1e-9), Math.floor(max / step + 1e-9)];
  if (last - first > MAX_TICKS) {
    throw new FigureError(`Ce pas donne plus de ${MAX_TICKS} graduations : augmentez-le.`, [...path, 'pas']);
  }
  return steps(first, last, last - first).map((index) => index * step);
}

/** Keeps every first, second or fifth number, so that neighbours never touch. */
export function numberTicks(
  scale: Scale,
  values: number[],
  side: 'width' | 'height',
): { value: number; block: TextBlock }[] {
  const ticks = values.map((value) => ({ value, block: measure(formatNumber(value), NOTE) }));
  const [first, second] = values;
  if (first === undefined || second === undefined) return ticks;
  const needed = Math.max(...ticks.map(({ block }) => block[side])) + (side === 'width' ? 6 : 2);
  const stride =
    [1, 2, 5, 10, 20].find((count) => count * Math.abs(scale(second) - scale(first)) >= needed) ?? 50;
  return ticks.filter(({ value }) => Math.round(value / (second - first)) % stride === 0);
}
