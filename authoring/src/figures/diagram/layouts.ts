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
import type { SizedDiagram } from './nodes';

const SHORT_LABEL = 56;

const widestLabel = ({ links }: SizedDiagram) => Math.max(0, ...links.map(({ block }) => block.width));

export const isTree = ({ nodes, links }: Pick<SizedDiagram, 'nodes' | 'links'>) =>
  links.length < nodes.length && new Set(links.map(({ to }) => to)).size === links.length;

export function inRanks(arrange: Arrange, diagram: SizedDiagram, sideways: boolean): Layout {
  const label = widestLabel(diagram);
  // The branches of a tree are straight, and short labels such as probabilities sit along them.
  const branches = isTree(diagram) && !diagram.groups.length && label <= SHORT_LABEL;
  const labelled = label > 0 && !branches;
  const bare = diagram.nodes.every(({ shape }) => shape !== 'boite');
  const [across, down] = diagram.tight ? [8, 24] : [bare ? 20 : 14, sideways && bare ? 56 : 30];
  const between =
    label && branches ? Math.max(down + 16, sideways ? label + (diagram.tight ? 20 : 44) : 0) : down;
  const attributes = {
    rankdir: sideways ? 'LR' : 'TB',
    nodesep: (sideways ? Math.max(14, across) : across) / POINTS_PER_INCH,
    ranksep: between / POINTS_PER_INCH,
    splines: branches ? 'line' : 'spline',
    ...(isTree(diagram) && !diagram.groups.length && { ordering: 'out' }),
  };
  const linkAttributes = branches && sideways ? { tailport: 'e', headport: 'w' } : undefined;
  return arrange(diagram, { engine: 'dot', attributes, labelled, linkAttributes });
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

function pinned(arrange: Arrange, diagram: SizedDiagram, sketches: Point[][]): Layout {
  const heightOf = (points: Point[]) => sizeOf(boundsOf(points)).height;
  const [best] = sketches
    .map((sketch) => spread(diagram, sketch))
    .filter((found) => found !== undefined)
    .sort((a, b) => heightOf(a) - heightOf(b));
  const positions = best ?? sketches[0]?.map(([x, y]): Point => [x * INNER_WIDTH, y * INNER_WIDTH]);
  return arrange(diagram, { engine: 'nop', attributes: { splines: true, nodesep: 0.35 }, positions });
}

export function onRing(arrange: Arrange, diagram: SizedDiagram): Layout {
  const { length } = diagram.nodes;
  return pinned(arrange, diagram, [
    diagram.nodes.map((_, index) => move([0, 0], UP + (2 * Math.PI * index) / length, 1)),
  ]);
}

export function asNetwork(arrange: Arrange, diagram: SizedDiagram): Layout {
  const { nodes } = arrange(diagram, { engine: 'neato', attributes: {} });
  const { width, height } = sizeOf(boundsOf(nodes));
  const radius = Math.max(width, height, 1) / 2;
  const turned = (angle: number) =>
    nodes.map((at) => move([0, 0], heading([0, 0], at) + angle, distance([0, 0], at) / radius));
  return pinned(arrange, diagram, steps(0, Math.PI, 12).map(turned));
}
