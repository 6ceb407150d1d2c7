// The keys of a geometry figure, with point names resolved into coordinates.
import { z } from 'zod';
import { distance, pairs, type Point } from '../drawing/plane';
import { captioned, color, commonKeys, coordinates, flag, list, parseSpec, shorthand, text } from '../spec';
import { SYMBOL_NAMES } from './circuit';

export type NamedPoints = Map<string, Point>;

/** Splits "ABC", "A'B'" or "A p1" into names, taking the longest declared name first. */
export function splitNames(source: string, points: NamedPoints): string[] {
  const known = [...points.keys()].filter(Boolean).sort((a, b) => b.length - a.length);
  const split = (word: string): string[] => {
    if (!word) return [];
    const name =
      known.find((candidate) => word.startsWith(candidate)) ?? /^.[^\p{Lu}]*/u.exec(word)?.[0] ?? word;
    return [name, ...split(word.slice(name.length))];
  };
  return source.split(/\s+/).flatMap(split);
}

const range = coordinates.refine(([min, max]) => min < max, 'écrivez [min, max], le plus petit en premier.');
const declared = z.object({ points: z.record(z.string(), coordinates).default({}) });

function schemaFor(points: NamedPoints) {
  const point = z.preprocess((value, context) => {
    if (typeof value !== 'string') return value;
    if (!points.has(value)) context.addIssue(`le point « ${value} » n’est pas déclaré dans « points ».`);
    return points.get(value);
  }, coordinates);
  const names = (value: unknown) => (typeof value === 'string' ? splitNames(value, points) : value);
  const distinct = (line: Point[]) => pairs(line).every(([a, b]) => distance(a, b) > 0);
  const chain = (least: number) => z.preprocess(names, z.array(point).min(least));
  const two = z.preprocess(
    names,
    z.tuple([point, point], 'il faut deux points.').refine(distinct, 'ces points sont confondus.'),
  );
  const three = z.preprocess(
    names,
    z
      .tuple([point, point, point], 'il faut trois points, le sommet au milieu.')
      .refine(distinct, 'ces points sont confondus.'),
  );
  const pen = { ...captioned, pointilles: flag };
  const traces = <T extends z.ZodRawShape>(shape: T) =>
    list(shorthand('points', z.strictObject({ ...shape, ...pen })));
  const radius = z.number().positive();
  const round = {
    centre: point,
    rayon: z.preprocess(
      (value) => (Array.isArray(value) ? value : [value, value]),
      z.tuple([radius, radius]),
    ),
    fond: color.optional(),
    ...pen,
  };
  const degrees = z.number().min(-360).max(720);
  return z.strictObject({
    ...commonKeys,
    ...declared.shape,
    polygones: traces({ points: chain(3), fond: color.optional() }),
    segments: traces({ points: chain(2), fleche: flag }),
    droites: traces({ points: two }),
    'demi-droites': traces({ points: two }),
    vecteurs: traces({ points: chain(2) }),
    cotes: traces({ points: two }),
    cercles: list(z.strictObject(round)),
    arcs: list(z.strictObject({ ...round, de: degrees, a: degrees, fleche: flag })),
    angles: traces({ points: three }),
    'angles-droits': traces({ points: three }),
    'longueurs-egales': list(z.array(two)),
    etiquettes: z.record(z.string(), text).default({}),
    textes: list(z.strictObject({ ...captioned, en: point, texte: text, vers: point.optional() })),
    dipoles: list(z.strictObject({ points: two, symbole: z.enum(SYMBOL_NAMES), ...captioned })),
    repere: z
      .strictObject({
        x: range,
        y: range.optional(),
        pas: z.number().positive().optional(),
        divisions: z.int().min(1).max(20).default(1),
        grille: flag,
        axes: flag,
      })
      .optional(),
  });
}

export function parseGeometry(source: unknown) {
  const points: NamedPoints = new Map(Object.entries(parseSpec(declared, source).points));
  return { ...parseSpec(schemaFor(points), source), points };
}

export type Geometry = ReturnType<typeof parseGeometry>;
