// Projects a flow or a line of a map into the stretches that can be seen.
import { curveCatmullRom } from 'd3-shape';
import { bowed, crop, densify, smooth, thin } from '../drawing/lines';
import { distance, grow, pairs, type Point } from '../drawing/plane';
import { nearestTurn, type Viewport } from './viewport';

/** Shifts longitudes by whole turns, so that each leg goes the short way round the globe. */
function unwrap(positions: Point[]): Point[] {
  let previous = positions[0]?.[0] ?? 0;
  return positions.map(([longitude, latitude]) => {
    previous = nearestTurn(longitude, previous);
    return [previous, latitude];
  });
}

/** Follows positions closely, and breaks where the line leaves one side of the map for the other. */
function follow({ project, box }: Viewport, positions: Point[]): Point[][] {
  const lines: Point[][] = [[]];
  for (const [from, to] of pairs(densify(positions).map(project))) {
    if (distance(from, to) > box.right / 2) lines.push([]);
    else lines.at(-1)?.push(from, to);
  }
  return lines;
}

function shape(viewport: Viewport, positions: Point[], isFlow: boolean): Point[][] {
  const straight =
    positions.length === 2 || positions.every(([, latitude]) => latitude === positions[0]?.[1]);
  if (straight && !isFlow) return follow(viewport, positions);
  const shortWay = follow(viewport, unwrap(positions));
  if (shortWay.length > 1) return shortWay;
  const points = positions.map(viewport.project);
  return points.length > 2
    ? [smooth(points, curveCatmullRom)]
    : pairs(points).map((ends) => bowed(ends, 0.14));
}

export const routeLines = (viewport: Viewport, positions: Point[], isFlow: boolean) =>
  shape(viewport, positions, isFlow).flatMap((line) => crop(thin(line), grow(viewport.box, -3)));
