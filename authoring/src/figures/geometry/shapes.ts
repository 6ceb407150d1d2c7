// The surfaces and lines of a geometry figure.
import { polygonCentroid, polygonContains } from 'd3-polygon';
import { HUES, type ColorName } from '../drawing/palette';
import {
  along,
  boundsOf,
  boxAround,
  centerOf,
  clipSegment,
  corners,
  grow,
  pairs,
  sizeOf,
  type Point,
  type Segment,
} from '../drawing/plane';
import { afar, alongside, around, END_FIRST, near } from '../drawing/spots';
import type { Pen } from '../drawing/strokes';
import type { TextBlock } from '../drawing/text';
import { drawComponent, SYMBOL_RADIUS } from './circuit';
import type { Geometry } from './geometrySpec';
import { caption, roundOutline, type View } from './view';

interface Style {
  texte?: string;
  couleur?: ColorName;
  fond?: ColorName;
  pointilles?: boolean;
}

const LINE_OVERHANG = 20;

const penOf = ({ fond, couleur = fond ?? 'noir', pointilles }: Style): Pen => ({
  color: HUES[couleur].line,
  dashed: pointilles,
  ...(fond && { fill: HUES[fond].line, fillOpacity: 0.2 }),
});

export const besideLine = (view: View, line: Point[], shares?: number[]) => (block: TextBlock) => [
  ...alongside(line, block, shares, centerOf(view.box)),
  ...afar(along(line, 0.5).at, block),
];

function drawSurface(view: View, outline: Point[], style: Style): void {
  const points = outline.map(view.project);
  const bounds = boundsOf(points);
  const { width, height } = sizeOf(bounds);
  // A pale wash would vanish in a particle or a bead.
  const dense = style.fond && !style.texte && (Math.max(width, height) < 18 || style.fond === 'noir');
  view.sheet.line(points, { ...penOf(style), closed: true, ...(dense && { fillOpacity: 0.8 }) });
  const centroid = polygonCentroid(points);
  const center = centroid.every(Number.isFinite) ? centroid : centerOf(bounds);
  const spots = (block: TextBlock) => {
    const fits = corners(grow(boxAround(center, block), -2)).every((corner) =>
      polygonContains(points, corner),
    );
    if (fits) return near(center, Math.max(4, Math.min(width, height) / 3));
    const outside = around(
      centerOf(bounds),
      { width: block.width + width, height: block.height + height },
      Math.PI / 2,
      5,
    );
    return [...near(center, 4), ...outside, ...afar(center, block)];
  };
  caption(view, style, spots, width > 50 && height > 34 ? width - 10 : Math.max(130, width - 10));
}

export function drawSurfaces(view: View, figure: Geometry): void {
  for (const polygon of figure.polygones) drawSurface(view, polygon.points, polygon);
  for (const circle of figure.cercles) drawSurface(view, roundOutline(circle), circle);
  for (const arc of figure.arcs) {
    if (arc.fond) {
      drawSurface(view, [arc.centre, ...roundOutline(arc)], arc);
    } else {
      const line = roundOutline(arc).map(view.project);
      view.sheet.line(line, { ...penOf(arc), arrow: arc.fleche ? 'end' : undefined });
      caption(view, arc, (block) => alongside(line, block, undefined, view.project(arc.centre)));
    }
  }
}

export function drawLines(view: View, figure: Geometry): void {
  const { sheet, project } = view;
  const projectBoth = ([a, b]: Segment): Segment => [project(a), project(b)];
  for (const segment of figure.segments) {
    const line = segment.points.map(project);
    if (segment.fleche)
      for (const leg of pairs(line)) sheet.line(leg, { ...penOf(segment), arrow: 'middle' });
    else sheet.line(line, penOf(segment));
    caption(view, segment, besideLine(view, line));
  }
  const reach = grow(view.box, figure.repere?.y ? 0.01 : LINE_OVERHANG);
  for (const [key, start] of [
    ['droites', -Infinity],
    ['demi-droites', 0],
  ] as const) {
    for (const straight of figure[key]) {
      const through = projectBoth(straight.points);
      const line = clipSegment(through, reach, start, Infinity) ?? through;
      sheet.line(line, penOf(straight));
      caption(view, straight, besideLine(view, line, END_FIRST));
    }
  }
  for (const component of figure.dipoles) {
    const wire = projectBoth(component.points);
    drawComponent(sheet, wire, component.symbole, HUES[component.couleur ?? 'noir'].line);
    const spots = ({ width, height }: TextBlock) => {
      const cleared = { width: width + 2 * SYMBOL_RADIUS + 4, height: height + 2 * SYMBOL_RADIUS + 4 };
      return alongside(wire, cleared, [0.5, 0.42, 0.58], centerOf(view.box));
    };
    caption(view, component, spots, 90);
  }
}

export function drawArrows(view: View, figure: Geometry): void {
  for (const { couleur = 'bleu', ...vector } of figure.vecteurs) {
    const line = vector.points.map(view.project);
    const tip = along(line, 1);
    view.sheet.line(line, { ...penOf({ ...vector, couleur }), width: 2.1, arrow: 'end' });
    caption(view, { ...vector, couleur }, (block) => [
      ...besideLine(view, line, [0.55, 0.7, 0.85, 0.4, 0.25])(block),
      ...around(tip.at, block, tip.angle).map((spot) => ({ ...spot, cost: spot.cost + 8 })),
    ]);
  }
  for (const dimension of figure.cotes) {
    const line = dimension.points.map(view.project);
    view.sheet.line(line, { ...penOf({ couleur: 'gris', ...dimension }), width: 1.1, arrow: 'both' });
    caption(view, dimension, besideLine(view, line));
  }
}
