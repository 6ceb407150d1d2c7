// The squared paper, axes or number line behind a geometry figure.
import { scaleLinear } from 'd3-scale';
import { ARROW_OVERHANG, drawAxes, drawGrid, level, upright, type Axis } from '../drawing/axes';
import type { Point } from '../drawing/plane';
import { strokeAll } from '../drawing/strokes';
import { numberTicks, tickValues } from '../drawing/ticks';
import type { Geometry } from './geometrySpec';
import type { View } from './view';

export function drawFrame({ sheet, project }: View, frame: NonNullable<Geometry['repere']>): void {
  const span = Math.max(...[frame.x, frame.y ?? frame.x].map(([min, max]) => max - min));
  const step = frame.pas ?? (span <= 24 && (span >= 2 || frame.divisions > 1) ? 1 : undefined);
  const axis = (range: Point, index: 0 | 1, divisions = 1): Axis => {
    const scale = scaleLinear(
      range,
      range.map((value) => project([value, value])[index]),
    );
    return { scale, ticks: tickValues(scale, step && step / divisions, ['repere']) };
  };
  const [x, fineX] = [axis(frame.x, 0), axis(frame.x, 0, frame.divisions)];
  if (frame.y) {
    if (frame.grille !== false) drawGrid(sheet, fineX, axis(frame.y, 1, frame.divisions));
    if (frame.axes !== false) drawAxes(sheet, x, axis(frame.y, 1));
    return;
  }
  const [, y] = project([0, 0]);
  const marks = ({ ticks }: Axis, reach: number) =>
    ticks.map((value) => upright(x.scale(value), y - reach, y + reach));
  sheet.line(level(y, x.scale(frame.x[0]) - 6, x.scale(frame.x[1]) + ARROW_OVERHANG + 4), {
    width: 1.4,
    arrow: 'end',
  });
  sheet.add(strokeAll([...marks(fineX, 3), ...marks(x, 6)], { width: 1.1 }));
  for (const { value, block } of numberTicks(x.scale, x.ticks, 'width'))
    sheet.write(block, [x.scale(value), y + 17]);
}
