// Lays a tree out with each parent centred on its children, which Graphviz does not promise.
import { hierarchy, tree } from 'd3-hierarchy';
import { sum, type Point } from '../drawing/plane';
import type { Layout } from './graphviz';
import { widestLabel, type SizedDiagram } from './nodes';
import { join, layoutOf, type PlacedNode } from './routes';

/** Longer labels need room of their own, which Graphviz gives. */
const SHORT_LABEL = 56;

/** Gives nothing when the diagram is not a plain tree. */
export function asTree(diagram: SizedDiagram, sideways: boolean): Layout | undefined {
  const { nodes, links, groups, tight } = diagram;
  const label = widestLabel(diagram);
  const children = new Set(links.map(({ to }) => to));
  if (
    groups.length ||
    label > SHORT_LABEL ||
    children.size !== links.length ||
    links.length !== nodes.length - 1
  )
    return undefined;
  const root = hierarchy(
    nodes.findIndex((_, index) => !children.has(index)),
    (parent) => links.filter(({ from }) => from === parent).map(({ to }) => to),
  );
  if (root.descendants().length < nodes.length) return undefined;

  const [breadth, depth] = sideways ? (['height', 'width'] as const) : (['width', 'height'] as const);
  const bare = nodes.every(({ shape }) => shape !== 'boite');
  const gap = (bare ? 2 : 1) * (tight && !sideways ? 4 : 11) + (label && !sideways ? 14 : 0);
  const branch = sideways ? Math.max(label + (tight ? 18 : 44), tight ? 28 : 46) : label ? 50 : 28;
  const breadthOf = (index: number) => nodes[index]?.[breadth] ?? 0;
  const members = tree<number>()
    .nodeSize([1, 1])
    .separation((a, b) => (breadthOf(a.data) + breadthOf(b.data)) / 2 + gap)(root)
    .descendants();
  const levels = Array.from({ length: root.height + 1 }, (_, level) =>
    Math.max(
      ...members.filter((member) => member.depth === level).map(({ data }) => nodes[data]?.[depth] ?? 0),
    ),
  );
  const placed = nodes.map((node, index): PlacedNode => {
    const { x = 0, depth: level = 0 } = members.find(({ data }) => data === index) ?? {};
    const reach = sum(levels.slice(0, level)) + level * branch + node[depth] / 2;
    return { ...node, at: sideways ? [reach, x] : [x, reach] };
  });
  const port = ({ at: [x, y], width, height }: PlacedNode, side: number): Point =>
    sideways ? [x + (side * width) / 2, y] : [x, y + (side * height) / 2];
  const lines = links.map((link) => {
    const [from, to] = [placed[link.from], placed[link.to]];
    if (!from || !to) return [];
    if (sideways || from.shape === 'texte') return [port(from, 1), port(to, -1)];
    return join(from, to.shape === 'cercle' ? to : { ...to, at: port(to, -1), width: 1.1, height: 1.1 });
  });
  return layoutOf(placed, lines);
}
