// Sets up the titled coordinate system on which curves are drawn.
import { scaleLinear } from 'd3-scale';
import {
  ARROW_OVERHANG,
  drawAxes,
  drawGrid,
  originOf,
  plotBox,
  titleAbove,
  titleBelow,
  type Axis,
} from '../drawing/axes';
import { clamp, type Box, type Point } from '../drawing/plane';
import { INNER_WIDTH, Sheet } from '../drawing/Sheet';
import { measure } from '../drawing/text';
import { numberTicks, tickValues } from '../drawing/ticks';
import type { Curve } from './curveSpec';

export interface Plot {
  sheet: Sheet;
  box: Box;
  origin: Point;
  project: (point: Point) => Point;
}

const USUAL_HEIGHT = 220;
const FAR = 1e6;
const isSymbol = (title = '') => title.length <= 4;

export function createPlot(figure: Curve): Plot {
  const sheet = new Sheet();
  const axis = (key: 'x' | 'y', range: Point): Axis => {
    const { min, max, pas, graduations } = figure[key];
    const scale = scaleLinear([min, max], range);
    return { scale, ticks: graduations === false ? [] : tickValues(scale, pas, [key], 32) };
  };
  const symbol = (key: 'x' | 'y') => measure(isSymbol(figure[key].titre) ? (figure[key].titre ?? '') : '');
  const [xSymbol, ySymbol] = [symbol('x'), symbol('y')];
  const right = INNER_WIDTH - ARROW_OVERHANG - 6 - xSymbol.width;
  const [xSpan, ySpan] = [figure.x.max - figure.x.min, figure.y.max - figure.y.min];

  const trial = axis('y', [USUAL_HEIGHT, 0]);
  const numbers = Math.max(
    4,
    ...numberTicks(trial.scale, trial.ticks, 'height').map(({ block }) => block.width),
  );
  const left = Math.max(10, numbers + 7 - (Math.max(0, -figure.x.min) / xSpan) * right);
  // Axes of like spans share their unit, so that slopes and symmetries look true.
  const orthonormal = ((right - left) * ySpan) / xSpan;
  const height =
    isSymbol(figure.x.titre) && orthonormal >= 150 && orthonormal <= 340 ? orthonormal : USUAL_HEIGHT;

  const [x, y] = [axis('x', [left, right]), axis('y', [height, 0])];
  const [box, origin] = [plotBox(x, y), originOf(x, y)];
  drawGrid(sheet, x, y);
  drawAxes(sheet, x, y);
  if (xSymbol.width) sheet.write(xSymbol, [right + ARROW_OVERHANG + 4 + xSymbol.width / 2, origin[1] - 1]);
  else titleBelow(sheet, figure.x.titre);
  if (ySymbol.width) sheet.write(ySymbol, [origin[0], -ARROW_OVERHANG - 10]);
  else titleAbove(sheet, figure.y.titre, -ARROW_OVERHANG - 3);
  sheet.keepLabelsIn({ left: 0, right: INNER_WIDTH, top: -ARROW_OVERHANG - 6, bottom: height + 20 });
  return { sheet, box, origin, project: ([u, v]) => [x.scale(u), clamp(y.scale(v), -FAR, FAR)] };
}
