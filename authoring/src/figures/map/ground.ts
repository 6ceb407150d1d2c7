// The ground of a map: land, coloured zones, sea and borders.
import { polygonArea, polygonCentroid } from 'd3-polygon';
import { thin } from '../drawing/lines';
import { HUES, shade, type ColorName } from '../drawing/palette';
import { arcPoints, between, centerOf, contains, corners, pairs, steps, type Point } from '../drawing/plane';
import type { Sheet } from '../drawing/Sheet';
import { nearestOn } from '../drawing/spots';
import { strokeAll } from '../drawing/strokes';
import { element, group, pathData, rectangle } from '../drawing/svg';
import { FigureError } from '../FigureError';
import { loadAtlas } from './atlas';
import type { MapFigure } from './mapSpec';
import type { Viewport } from './viewport';

type Zone = MapFigure['zones'][number] & { couleur: ColorName };

export const ZONE_OPACITY = 0.5;

function countryRings({ atlas, outline, project, box }: Viewport, code: string, zone: number): Point[][] {
  const pieces = atlas.countries.get(code) ?? loadAtlas('50m').countries.get(code);
  if (!pieces) {
    throw new FigureError(
      `Le pays « ${code} » n’est pas dans l’atlas : donnez son code ISO à trois lettres (FRA, DEU…), ou dessinez-le avec « points » ou « lieux ».`,
      ['zones', zone, 'pays'],
    );
  }
  const rings = outline(pieces);
  if (rings.length) return rings;
  // A country too small for this scale becomes a dot.
  const centers = pieces.slice(0, 1).map(({ extent }) => project(centerOf(extent)));
  return centers
    .filter((center) => contains(box, center))
    .map((center) => thin(arcPoints(center, [2, 2], 0, 2 * Math.PI)));
}

export function outlineZone(viewport: Viewport, zone: Zone, index: number) {
  const rings = zone.pays.flatMap((code) => countryRings(viewport, code, index));
  if (zone.points) {
    // Long sides follow parallels and meridians, as their author pictures them.
    const sides = pairs([...zone.points, ...zone.points.slice(0, 1)]);
    const dense = sides.flatMap(([a, b]) => steps(0, 1, 24).map((share) => between(a, b, share)));
    rings.push(
      thin(
        dense.map((position) => nearestOn(viewport.box, viewport.project(position))),
        0.3,
      ),
    );
  }
  const [largest] = rings
    .filter((ring) => polygonArea(ring))
    .sort((a, b) => Math.abs(polygonArea(b)) - Math.abs(polygonArea(a)));
  return { ...zone, rings, center: largest && polygonCentroid(largest) };
}

export function drawGround(
  sheet: Sheet,
  { box, land, borders }: Viewport,
  zones: ReturnType<typeof outlineZone>[],
  withBorders: boolean,
): void {
  const paint = ({ rings, couleur, mer }: (typeof zones)[number]) =>
    strokeAll(rings, {
      closed: true,
      fill: HUES[couleur].line,
      fillOpacity: ZONE_OPACITY,
      color: HUES[couleur].line,
      width: mer ? 0.8 : 0,
    });
  const landOnly = (zone: Zone) => zone.points && !zone.mer;
  // The sea is laid over hand-drawn zones with holes for the land, which trims them to the coast.
  const d = [corners(box), ...land].map((ring) => pathData(ring, true)).join('');
  const sea = element('path', {
    d,
    fill: shade('sea'),
    'fill-rule': 'evenodd',
    stroke: shade('rule'),
    'stroke-width': 0.5,
    'stroke-linejoin': 'round',
  });
  const frontiers = withBorders ? strokeAll(borders, { color: shade('rule'), width: 0.5 }) : '';
  sheet.add(
    group([rectangle(box, { fill: shade('land') }), ...zones.filter(landOnly).map(paint), sea, frontiers]),
    corners(box),
  );
  for (const zone of zones) if (!landOnly(zone)) sheet.add(paint(zone));
}
