// A histogram, where the area of each rectangle stands for its value.
import { scaleLinear } from 'd3-scale';
import { AXIS_PEN, level, titleAbove, titleBelow } from '../drawing/axes';
import { HUES } from '../drawing/palette';
import { boundsOf, pairs } from '../drawing/plane';
import { INNER_WIDTH, type Sheet } from '../drawing/Sheet';
import { rectangle } from '../drawing/svg';
import { measure, SMALL_TEXT } from '../drawing/text';
import {
  baselineOf,
  drawNumberAxis,
  drawValueAxis,
  PLOT_HEIGHT,
  scaleFor,
  valueTitle,
  withUnit,
} from './chartAxes';
import type { Chart } from './chartSpec';

export function drawHistogram(sheet: Sheet, chart: Chart): void {
  const {
    numbers: limits = [],
    series: [series],
  } = chart;
  const classes = pairs(limits).map(([from, to], index) => ({
    from,
    to,
    value: series?.valeurs[index] ?? 0,
  }));
  const widths = classes.map(({ from, to }) => to - from);
  const even = Math.max(...widths) - Math.min(...widths) < 1e-9;
  const bars = classes.map((item) => ({
    ...item,
    height: even ? item.value : item.value / (item.to - item.from),
  }));
  const heights = bars.map(({ height }) => height);
  // With unequal classes, heights are densities: an axis of values would mislead.
  const y = even
    ? scaleFor(chart, 'y', [baselineOf(chart), ...heights], [PLOT_HEIGHT, 0])
    : scaleLinear([0, Math.max(...heights)], [PLOT_HEIGHT, 0]);
  if (!even) titleAbove(sheet, valueTitle(chart), -19);
  const left = even ? drawValueAxis(sheet, chart, y) : 0;
  const x = scaleFor(chart, 'x', limits, [left + 12, INNER_WIDTH - 16], false);
  sheet.line(level(PLOT_HEIGHT, left, INNER_WIDTH), AXIS_PEN);
  drawNumberAxis(sheet, x, limits);
  titleBelow(sheet, chart.x.titre);
  const { line } = HUES[series?.couleur ?? 'bleu'];
  for (const { from, to, value, height } of bars) {
    const box = boundsOf([
      [x(from), PLOT_HEIGHT],
      [x(to), y(height)],
    ]);
    sheet.solid(rectangle(box, { fill: line, 'fill-opacity': 0.4, stroke: line, 'stroke-width': 1.2 }), box);
    const label = measure(withUnit(value, chart), { size: SMALL_TEXT, bold: true });
    if (!even || label.width < x(to) - x(from)) sheet.write(label, [x((from + to) / 2), box.top - 9]);
  }
}
