// The keys of a curve figure.
import { z } from 'zod';
import { captioned, commonKeys, coordinates, flag, list, pointList, shorthand, text } from '../spec';

const axis = z
  .strictObject({
    min: z.number(),
    max: z.number(),
    titre: text.optional(),
    pas: z.number().positive().optional(),
    graduations: flag,
  })
  .refine(({ min, max }) => min < max, '« min » doit être plus petit que « max ».');
const expression = z.preprocess(
  (value) => (typeof value === 'number' ? String(value) : value),
  z.string().trim().min(1).max(500),
);
const formula = { expression, de: z.number().optional(), a: z.number().optional(), ...captioned };

export const curveSpec = z.strictObject({
  ...commonKeys,
  x: axis,
  y: axis,
  fonctions: list(shorthand('expression', z.strictObject({ ...formula, pointilles: flag }))),
  traces: list(
    z.strictObject({ points: pointList(2), lisse: flag, pointilles: flag, fleche: flag, ...captioned }),
  ),
  suites: list(shorthand('expression', z.strictObject(formula))),
  aires: list(z.strictObject({ ...formula, de: z.number(), a: z.number(), et: expression.default('0') })),
  asymptotes: list(
    z
      .strictObject({ x: z.number().optional(), y: z.number().optional(), ...captioned })
      .refine(({ x, y }) => (x === undefined) !== (y === undefined), 'donnez soit « x », soit « y ».'),
  ),
  points: list(shorthand('en', z.strictObject({ en: coordinates, projections: flag, ...captioned }))),
  textes: list(z.strictObject({ ...captioned, en: coordinates, texte: text })),
});

export type Curve = z.output<typeof curveSpec>;
