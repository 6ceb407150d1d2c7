// The value axis and the category axis of a chart.
import { scaleLinear } from 'd3-scale';
import { AXIS_PEN, level, titleAbove, upright } from '../drawing/axes';
import { shade } from '../drawing/palette';
import { clamp, pairs, type Point } from '../drawing/plane';
import { INNER_WIDTH, type Sheet } from '../drawing/Sheet';
import { strokeAll } from '../drawing/strokes';
import { measure, SMALL_TEXT, type TextBlock, type TextStyle } from '../drawing/text';
import { numberTicks, tickValues, type Scale } from '../drawing/ticks';
import { formatNumber } from '../drawing/typography';
import { FigureError } from '../FigureError';
import type { Chart } from './chartSpec';

export const PLOT_HEIGHT = 180;
const SHORT_UNIT = 4;

export const categoryName = (category: string | number) =>
  typeof category === 'number' ? formatNumber(category) : category;

/** A long unit is left to the axis title. */
export const withUnit = (value: number, { unite }: Chart) =>
  formatNumber(value) + (unite && unite.length <= SHORT_UNIT ? `\u00a0${unite.trim()}` : '');

export function valueTitle({ y: { titre }, unite }: Chart): string | undefined {
  if (!unite || titre?.toLowerCase().includes(unite.trim().toLowerCase())) return titre;
  return titre ? `${titre} (${unite.trim()})` : `En ${unite.trim()}`;
}

/** Spans the values up to round numbers, unless the author set the ends. */
export function scaleFor(
  chart: Chart,
  key: 'x' | 'y',
  values: number[],
  range: Point,
  rounded = true,
): Scale {
  const { min, max } = chart[key];
  const outside = values.find((value) => value < (min ?? value) - 1e-9 || value > (max ?? value) + 1e-9);
  if (outside !== undefined) {
    throw new FigureError(
      `La valeur ${formatNumber(outside)} sort de l’axe : élargissez « min » ou « max ».`,
      [key],
    );
  }
  const [low, high] = [min ?? Math.min(...values), max ?? Math.max(...values)];
  const scale = scaleLinear([low, high > low ? high : low + 1], range);
  const [roundLow = low, roundHigh = high] = scale.copy().nice(5).domain();
  return rounded ? scale.domain([min ?? roundLow, max ?? roundHigh]) : scale;
}

export const baselineOf = ({ y }: Chart) => clamp(0, y.min ?? -Infinity, y.max ?? Infinity);

/** Draws the upright axis with its rules, and returns where the plot starts. */
export function drawValueAxis(sheet: Sheet, chart: Chart, y: Scale): number {
  const ticks = numberTicks(y, tickValues(y, chart.y.pas, ['y']), 'height');
  const left = Math.max(0, ...ticks.map(({ block }) => block.width)) + 7;
  titleAbove(sheet, valueTitle(chart), -19);
  sheet.add(
    strokeAll(
      ticks.map(({ value }) => level(y(value), left, INNER_WIDTH)),
      { color: shade('grid'), width: 0.8 },
    ),
    [[INNER_WIDTH, PLOT_HEIGHT]],
  );
  for (const { value, block } of ticks) sheet.write(block, [left - 7 - block.width / 2, y(value)]);
  return left;
}

const writeUnder = (sheet: Sheet, block: TextBlock, x: number) =>
  sheet.write(block, [x, PLOT_HEIGHT + 7 + block.height / 2]);

export function drawNumberAxis(sheet: Sheet, x: Scale, values: number[]): void {
  sheet.add(
    strokeAll(
      values.map((value) => upright(x(value), PLOT_HEIGHT, PLOT_HEIGHT + 4)),
      AXIS_PEN,
    ),
  );
  let taken = -Infinity;
  for (const value of values) {
    const block = measure(formatNumber(value), { size: SMALL_TEXT });
    if (x(value) - block.width / 2 < taken + 5) continue;
    writeUnder(sheet, block, x(value));
    taken = x(value) + block.width / 2;
  }
}

export const categoryBlocks = ({ categories }: Chart, style: TextStyle) =>
  categories.map((category) => measure(categoryName(category), { size: SMALL_TEXT, ...style }));

export const namesFit = (chart: Chart, band: number) =>
  pairs(categoryBlocks(chart, { maxWidth: band - 4 })).every(
    ([a, b]) => (a.width + b.width) / 2 <= band - 3 && a.lines.length <= 4,
  );

/** Gives each category an equal band; when names would touch, only some are written. */
export function drawCategoryAxis(sheet: Sheet, chart: Chart, left: number) {
  const band = (INNER_WIDTH - left) / chart.categories.length;
  const centerOf = (index: number) => left + (index + 0.5) * band;
  const stride = [1, 2, 3, 5, 10].find((count) => namesFit(chart, band * count)) ?? 20;
  categoryBlocks(chart, { maxWidth: band * stride - 4 }).forEach((block, index) => {
    if (index % stride === 0) writeUnder(sheet, block, centerOf(index));
  });
  return { band, centerOf };
}
