// Lines, filled outlines and arrows. Arrowheads are drawn, since renderers disagree on markers.
import { shade } from './palette';
import { along, distance, heading, move, QUARTER_TURN, type Point } from './plane';
import { element, group, pathData } from './svg';

export interface Pen {
  color?: string;
  width?: number;
  dashed?: boolean;
  closed?: boolean;
  fill?: string;
  fillOpacity?: number;
  arrow?: 'end' | 'both' | 'middle';
}

const DEFAULT_WIDTH = 1.6;

/** Several lines of the same pen as one element. */
export function strokeAll(lines: Point[][], pen: Pen = {}): string {
  const { color = shade('ink'), width = DEFAULT_WIDTH } = pen;
  const d = lines.map((points) => pathData(points, pen.closed)).join('');
  const outline = {
    stroke: color,
    'stroke-width': width,
    'stroke-linejoin': 'round',
    'stroke-linecap': pen.dashed ? undefined : 'round',
    'stroke-dasharray': pen.dashed ? '5 4' : undefined,
  };
  return (
    d &&
    element('path', {
      d,
      fill: pen.fill ?? 'none',
      'fill-opacity': pen.fillOpacity,
      ...(width ? outline : {}),
    })
  );
}

export const fillShape = (points: Point[], fill: string, fillOpacity?: number) =>
  strokeAll([points], { closed: true, width: 0, fill, fillOpacity });

function arrowhead(tip: Point, angle: number, length: number, color: string): string {
  const base = move(tip, angle, -length);
  const wings = [1, -1].map((side) => move(base, angle + side * QUARTER_TURN, length * 0.42));
  return fillShape([tip, ...wings], color);
}

export function stroke(points: Point[], pen: Pen = {}): string {
  const { color = shade('ink'), width = DEFAULT_WIDTH, arrow } = pen;
  const length = 5 + width * 2;
  const heads: string[] = [];
  // The shaft stops inside the head, or its thickness would blunt the tip.
  const sharpen = (line: Point[]): Point[] => {
    const tip = along(line, 1).at;
    const shaft = line.slice(
      0,
      Math.max(
        0,
        line.findLastIndex((point) => distance(point, tip) > length),
      ) + 1,
    );
    const angle = heading(shaft.at(-1) ?? tip, tip);
    heads.push(arrowhead(tip, angle, length, color));
    return [...shaft, move(tip, angle, -length * 0.9)];
  };
  let shaft = points;
  if (arrow === 'end' || arrow === 'both') shaft = sharpen(shaft);
  if (arrow === 'both') shaft = sharpen(shaft.toReversed());
  if (arrow === 'middle') {
    const { at, angle } = along(points, 0.5);
    heads.push(arrowhead(move(at, angle, length / 2), angle, length, color));
  }
  return group([strokeAll([shaft], pen), ...heads]);
}
