// Projects the region that a map shows, and thins its outlines to what the eye can see.
import { geoAzimuthalEqualArea, geoNaturalEarth1, geoPath, type GeoProjection } from 'd3-geo';
import { thin } from '../drawing/lines';
import { boundsOf, clamp, grow, overlapArea, sizeOf, steps, type Box, type Point } from '../drawing/plane';
import { INNER_WIDTH } from '../drawing/Sheet';
import { loadAtlas, type Atlas, type Piece } from './atlas';
import type { MapFigure } from './mapSpec';

type Frame = NonNullable<MapFigure['cadre']>;
export interface Viewport {
  box: Box;
  atlas: Atlas;
  land: Point[][];
  borders: Point[][];
  project: (position: Point) => Point;
  /** Keeps a position on this side of the meridian where the map is cut, so that no zone wraps round. */
  confine: (position: Point) => Point;
  outline: (pieces: Piece[]) => Point[][];
}

const FRAMES: Record<MapFigure['fond'], Frame> = {
  france: { ouest: -5.4, est: 9.9, sud: 41.2, nord: 51.3 },
  europe: { ouest: -11, est: 38, sud: 34, nord: 70.5 },
  monde: { ouest: -168, est: 168, sud: -57, nord: 84 },
};
const MAX_HEIGHT = 380;
const CACHED_VIEWS = 40;

/** The same meridian, written within half a turn of another. */
export const nearestTurn = (longitude: number, other: number) =>
  longitude - 360 * Math.round((longitude - other) / 360);

const lattice = ({ left, right, top, bottom }: Box) =>
  steps(left, right, 12).flatMap((x) => steps(top, bottom, 12).map((y): Point => [x, y]));

function trace(projection: GeoProjection, pieces: Piece[]): Point[][] {
  const lines: Point[][] = [];
  const ignore = () => undefined;
  const draw = geoPath(projection, {
    moveTo: (x, y) => lines.push([[x, y]]),
    lineTo: (x, y) => lines.at(-1)?.push([x, y]),
    beginPath: ignore,
    closePath: ignore,
    arc: ignore,
  });
  for (const { shape } of pieces) draw(shape);
  return lines
    .filter((line) => Math.max(...Object.values(sizeOf(boundsOf(line)))) > 1.3)
    .map((line) => thin(line, 0.6));
}

function createViewport({ ouest, est, sud, nord }: Frame): Viewport {
  const degrees = { left: ouest, right: est > ouest ? est : est + 360, top: sud, bottom: nord };
  const span = degrees.right - ouest;
  const meridian = ouest + span / 2;
  const pole = span >= 300 && (sud >= 30 || nord <= -30) ? Math.sign(nord) * 90 : 0;
  const wide = span > 130 && !pole;
  const projection = wide
    ? geoNaturalEarth1().rotate([-meridian, 0])
    : geoAzimuthalEqualArea()
        .rotate([-meridian, -(pole || (sud + nord) / 2)])
        .clipAngle(120);
  const region = { type: 'MultiPoint' as const, coordinates: lattice(grow(degrees, -1e-3)) };
  const height = Math.min(MAX_HEIGHT, geoPath(projection.fitWidth(INNER_WIDTH, region)).bounds(region)[1][1]);
  projection.fitSize([INNER_WIDTH, height], region).clipExtent([
    [0, 0],
    [INNER_WIDTH, height],
  ]);
  const box = { left: 0, top: 0, right: INNER_WIDTH, bottom: height };

  // Skipping what lies far from the frame makes a regional map several times quicker.
  const seen = grow(boundsOf(lattice(box).map((point) => projection.invert?.(point) ?? point)), 5);
  const nearby = (pieces: Piece[]) =>
    span > 90 ? pieces : pieces.filter(({ extent }) => overlapArea(grow(extent, 1), seen));
  const outline = (pieces: Piece[]) => trace(projection, nearby(pieces));
  const atlas = loadAtlas(span > 75 ? '110m' : '50m');
  const project = (position: Point) => projection(position) ?? position;
  const overPacific = degrees.right > 180 || ouest < -180;
  const confine = ([longitude, latitude]: Point): Point => {
    const near = overPacific && Math.abs(longitude) !== 180 ? nearestTurn(longitude, meridian) : longitude;
    return [clamp(near, meridian - 179.9, meridian + 179.9), latitude];
  };
  return {
    box,
    atlas,
    project,
    confine,
    outline,
    land: outline(atlas.land),
    borders: outline(atlas.borders),
  };
}

const viewports = new Map<string, Viewport>();

export function viewportOf({ fond, lieux, ...figure }: MapFigure): Viewport {
  // The world is larger without the middle of the Pacific, which comes back when a place needs it.
  const remote = fond === 'monde' && lieux.some(({ en: [longitude] }) => Math.abs(longitude) > 163);
  const cadre = figure.cadre ?? { ...FRAMES[fond], ...(remote && { ouest: -180, est: 180 }) };
  const key = JSON.stringify(cadre);
  const viewport = viewports.get(key) ?? createViewport(cadre);
  if (viewports.size >= CACHED_VIEWS) viewports.clear();
  viewports.set(key, viewport);
  return viewport;
}
