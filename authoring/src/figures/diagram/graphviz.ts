// Asks Graphviz where nodes and links go. It is given sizes only, never an author's text.
import { instance, type Graph, type Viz } from '@viz-js/viz';
import { z } from 'zod';
import { followCubics, readPoints } from '../drawing/lines';
import { boundsOf, sizeOf, type Box, type Point, type Size } from '../drawing/plane';
import type { SizedDiagram } from './nodes';

export interface Layout extends Size {
  nodes: Point[];
  links: { line: Point[]; label?: Point }[];
  groups: (Box | undefined)[];
}
type Attributes = NonNullable<Graph['graphAttributes']>;
export type Arrange = (diagram: SizedDiagram, engine: 'dot' | 'neato', attributes?: Attributes) => Layout;

export const POINTS_PER_INCH = 72;

const points = z
  .string()
  .default('')
  .transform((source) => readPoints(source).map(([x, y]): Point => [x, -y]));
const answer = z.object({
  bb: points,
  objects: z.array(z.object({ name: z.string(), pos: points, bb: points })),
  edges: z.array(z.object({ id: z.string(), pos: points, lp: points })).default([]),
});

const blank = ({ width, height }: Size): Attributes =>
  width
    ? {
        label: {
          html: `<table border="0" cellspacing="0" cellpadding="0" fixedsize="true" width="${Math.ceil(width + 9)}" height="${Math.ceil(height)}"><tr><td></td></tr></table>`,
        },
      }
    : {};

function describe({ nodes, links, groups }: SizedDiagram, graphAttributes: Attributes): Graph {
  return {
    graphAttributes,
    nodeAttributes: { fixedsize: true, label: '' },
    edgeAttributes: { dir: 'none' },
    nodes: nodes.map(({ shape, width, height }, index) => {
      const outline =
        shape === 'losange' ? 'diamond' : shape === 'boite' || shape === 'texte' ? 'box' : 'ellipse';
      const size = { width: width / POINTS_PER_INCH, height: height / POINTS_PER_INCH };
      return {
        name: `n${index}`,
        attributes: { shape: outline, ...size },
      };
    }),
    edges: links.map(({ from, to, block }, index) => ({
      tail: `n${from}`,
      head: `n${to}`,
      attributes: { id: `e${index}`, ...blank(block) },
    })),
    subgraphs: groups.map(({ members, block }, index) => ({
      name: `cluster${index}`,
      graphAttributes: { margin: 7, ...blank(block) },
      nodes: members.map((member) => ({ name: `n${member}` })),
    })),
  };
}

let loading: Promise<Viz> | undefined;

export async function loadGraphviz(): Promise<Arrange> {
  const viz = await (loading ??= instance());
  return (diagram, engine, attributes = {}) => {
    const output = viz.renderString(describe(diagram, attributes), { engine, format: 'json0' });
    const { bb, objects, edges } = answer.parse(JSON.parse(output));
    const named = (name: string) => objects.find((object) => object.name === name);
    return {
      ...sizeOf(boundsOf(bb)),
      nodes: diagram.nodes.map((_, index) => named(`n${index}`)?.pos[0] ?? [0, 0]),
      links: diagram.links.map((_, index) => {
        const edge = edges.find(({ id }) => id === `e${index}`);
        return { line: followCubics(edge?.pos ?? []), label: edge?.lp[0] };
      }),
      groups: diagram.groups.map((_, index) => {
        const frame = named(`cluster${index}`)?.bb;
        return frame?.length ? boundsOf(frame) : undefined;
      }),
    };
  };
}
