// The legend and the source line under a chart or a map.
import { boxAround, type Point } from './plane';
import { INNER_WIDTH, type Sheet } from './Sheet';
import { rectangle } from './svg';
import { measure, NOTE, SMALL_TEXT } from './text';

export interface LegendEntry {
  text: string;
  symbol: (center: Point) => string;
}

const SYMBOL_WIDTH = 27;
const GAP = 14;

export const swatch = (fill: string, opacity?: number) => (center: Point) =>
  rectangle(boxAround(center, { width: 18, height: 12 }), { rx: 3, fill, 'fill-opacity': opacity });

/** On one line when it fits, else in two columns, else one entry a line. */
export function drawLegend(sheet: Sheet, entries: LegendEntry[]): void {
  const items = entries.map(({ text, symbol }) => {
    const block = measure(text, { size: SMALL_TEXT, align: 'start', maxWidth: INNER_WIDTH - SYMBOL_WIDTH });
    return { symbol, block, width: SYMBOL_WIDTH + block.width };
  });
  const oneLine = items.reduce((total, { width }) => total + width + GAP, -GAP) <= INNER_WIDTH;
  const column = items.every(({ width }) => width + 6 <= INNER_WIDTH / 2) ? INNER_WIDTH / 2 : INNER_WIDTH;
  let [left, top] = [0, sheet.bottom + 10];
  for (const { symbol, block, width } of items) {
    if (left > 0 && left + width > INNER_WIDTH) [left, top] = [0, sheet.bottom + 5];
    sheet.add(symbol([left + 11, top + 7.5]));
    sheet.write(block, [left + SYMBOL_WIDTH + block.width / 2, top + block.height / 2]);
    left += oneLine ? width + GAP : column;
  }
}

export function drawSource(sheet: Sheet, source?: string): void {
  if (!source) return;
  const block = measure(`Source : ${source}`, { ...NOTE, align: 'start', maxWidth: INNER_WIDTH });
  sheet.write(block, [block.width / 2, sheet.bottom + 8 + block.height / 2]);
}
