// The ways to lay a diagram out: in ranks, on a ring, or as a free network.
import {
  boundsOf,
  boxAround,
  grow,
  heading,
  distance,
  move,
  overlapArea,
  sizeOf,
  steps,
  UP,
  type Point,
} from '../drawing/plane';
import { INNER_WIDTH } from '../drawing/Sheet';
import { POINTS_PER_INCH, type Arrange, type Layout } from './graphviz';
import { widestLabel, type SizedDiagram } from './nodes';
import { routeLinks } from './routes';
import { asTree } from './tree';

export function inRanks(arrange: Arrange, diagram: SizedDiagram, sideways: boolean): Layout {
  const [across, down] = diagram.tight ? [8, 24] : [14, 30];
  const spacing = { nodesep: across / POINTS_PER_INCH, ranksep: down / POINTS_PER_INCH };
  return (
    asTree(diagram, sideways) ?? arrange(diagram, 'dot', { rankdir: sideways ? 'LR' : 'TB', ...spacing })
  );
}

/** Scales a sketch up until links have room, growing only downwards once the width is used. */
function spread(diagram: SizedDiagram, sketch: Point[]): Point[] | undefined {
  const { nodes, links } = diagram;
  const loops = links.some(({ from, to }) => from === to) ? 50 : 0;
  const gap = widestLabel(diagram) ? 26 : 15;
  const boxesAt = (positions: Point[]) =>
    nodes.map((node, index) => boxAround(positions[index] ?? [0, 0], node));
  let widthScale = 40;
  for (let scale = 80; scale < 500; scale += 6) {
    const wider = Math.min(scale, widthScale + 40);
    const trial = boxesAt(sketch.map(([x]) => [x * wider, 0]));
    const fits =
      Math.max(...trial.map(({ right }) => right)) - Math.min(...trial.map(({ left }) => left)) <=
      INNER_WIDTH - loops;
    if (fits) widthScale = wider;
    const positions = sketch.map(([x, y]): Point => [x * widthScale, y * scale]);
    const boxes = boxesAt(positions).map((box) => grow(box, gap));
    if (boxes.every((box, index) => boxes.slice(0, index).every((other) => !overlapArea(box, other))))
      return positions;
  }
  return undefined;
}

/** The sketch that comes out the least tall. */
function mostCompact(diagram: SizedDiagram, sketches: Point[][]): Point[] {
  const heightOf = (points: Point[]) => sizeOf(boundsOf(points)).height;
  const [best] = sketches
    .map((sketch) => spread(diagram, sketch))
    .filter((found) => found !== undefined)
    .sort((a, b) => heightOf(a) - heightOf(b));
  return best ?? (sketches[0] ?? []).map(([x, y]) => [x * INNER_WIDTH, y * INNER_WIDTH]);
}

export function onRing(diagram: SizedDiagram): Layout {
  const { length } = diagram.nodes;
  const ring = (start: number) =>
    diagram.nodes.map((_, index) => move([0, 0], start + (2 * Math.PI * index) / length, 1));
  return routeLinks(diagram, mostCompact(diagram, (length === 2 ? [UP, Math.PI] : [UP]).map(ring)), true);
}

export function asNetwork(arrange: Arrange, diagram: SizedDiagram): Layout {
  if (diagram.nodes.length <= 2) return onRing(diagram);
  const { nodes } = arrange(diagram, 'neato');
  const { width, height } = sizeOf(boundsOf(nodes));
  const radius = Math.max(width, height, 1) / 2;
  const turned = (angle: number) =>
    nodes.map((at) => move([0, 0], heading([0, 0], at) + angle, distance([0, 0], at) / radius));
  return routeLinks(diagram, mostCompact(diagram, steps(0, Math.PI, 12).map(turned)), false);
}
