// Routes links between nodes that are already placed: straight when they can be, else bowed.
import { bezier, bowed, thin } from '../drawing/lines';
import {
  boundsOf,
  boxAround,
  corners,
  distance,
  heading,
  meanOf,
  move,
  sizeOf,
  UP,
  type Point,
} from '../drawing/plane';
import type { Layout } from './graphviz';
import type { SizedDiagram } from './nodes';

export type PlacedNode = SizedDiagram['nodes'][number] & { at: Point };

const SAMPLES = 120;
const DETOURS = [0.25, -0.25, 0.5, -0.5, 0.8, -0.8];

function covers({ shape, width, height, at }: PlacedNode, [x, y]: Point, margin = 0): boolean {
  const [u, v] = [Math.abs(x - at[0]) / (width / 2 + margin), Math.abs(y - at[1]) / (height / 2 + margin)];
  if (shape === 'losange') return u + v < 1;
  return (shape === 'cercle' ? Math.hypot(u, v) : Math.max(u, v)) < 1;
}

const outside = (line: Point[], ends: PlacedNode[]) =>
  line.filter((point) => !ends.some((node) => covers(node, point, -0.5)));

/** A link from one outline to the other. */
export const join = (from: PlacedNode, to: PlacedNode, bow = 0) =>
  outside(bowed([from.at, to.at], bow, SAMPLES), [from, to]);

function loop(node: PlacedNode, center: Point): Point[] {
  const angle = distance(center, node.at) > 1 ? heading(center, node.at) : UP;
  const reach = 48 + 0.8 * Math.hypot(node.width * Math.cos(angle), node.height * Math.sin(angle));
  return outside(
    bezier([node.at, move(node.at, angle - 0.7, reach), move(node.at, angle + 0.7, reach), node.at], SAMPLES),
    [node],
  );
}

export function layoutOf(nodes: PlacedNode[], lines: Point[][]): Layout {
  const extent = [...nodes.flatMap((node) => corners(boxAround(node.at, node))), ...lines.flat()];
  return {
    ...sizeOf(boundsOf(extent)),
    nodes: nodes.map(({ at }) => at),
    links: lines.map((line) => ({ line: thin(line) })),
    groups: [],
  };
}

export function routeLinks({ nodes, links }: SizedDiagram, positions: Point[], ring: boolean): Layout {
  const placed = nodes.map((node, index): PlacedNode => ({ ...node, at: positions[index] ?? [0, 0] }));
  const lines = links.map((link, index) => {
    const [from, to] = [placed[link.from], placed[link.to]];
    if (!from || !to) return [];
    if (from === to) return loop(from, meanOf(positions));
    const twins = links
      .slice(0, index)
      .filter((other) => other.from === link.from && other.to === link.to).length;
    const answered = links.some((other) => other.from === link.to && other.to === link.from);
    const onRim = ring && link.arrow !== '--' && (link.from + 1) % nodes.length === link.to;
    const bow = (answered || onRim ? 0.2 : 0) + twins * 0.3;
    const others = placed.filter((node) => node !== from && node !== to);
    const isClear = (trial: number) =>
      join(from, to, trial).every((point) => !others.some((node) => covers(node, point, 5)));
    return join(from, to, [bow, ...DETOURS].find(isClear) ?? bow);
  });
  return layoutOf(placed, lines);
}
