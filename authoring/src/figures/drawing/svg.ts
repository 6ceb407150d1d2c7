// Writes SVG elements with presentation attributes and rounded numbers.
import { pairs, sizeOf, type Box, type Point } from './plane';

export type Attributes = Record<string, string | number | undefined>;

const round = (value: number) => Math.round(value * 10) / 10;

export const escapeXml = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

export function element(name: string, attributes: Attributes, content?: string): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${typeof value === 'number' ? round(value) : value}"`)
    .join('');
  return content === undefined ? `<${name}${written}/>` : `<${name}${written}>${content}</${name}>`;
}

/** Binds parts that the video must show at the same moment. */
export function group(parts: string[]): string {
  const drawn = parts.filter(Boolean);
  return drawn.length > 1 ? element('g', {}, drawn.join('')) : drawn.join('');
}

/** Relative moves between rounded points: half the bytes, and no drift. */
export function pathData(points: Point[], closed = false): string {
  const rounded = points.map(([x, y]): Point => [round(x), round(y)]);
  const moves = pairs(rounded).map(([a, b]) => `${round(b[0] - a[0])} ${round(b[1] - a[1])}`);
  if (!moves.length) return '';
  return `M${rounded[0]?.join(' ')}l${moves.join(' ').replaceAll(' -', '-')}${closed ? 'z' : ''}`;
}

export const rectangle = (box: Box, attributes: Attributes) =>
  element('rect', { x: box.left, y: box.top, ...sizeOf(box), ...attributes });

export const circle = ([cx, cy]: Point, r: number, attributes: Attributes) =>
  element('circle', { cx, cy, r, ...attributes });
