// The keys of a chart, and the agreement between its form, categories and series.
import { z } from 'zod';
import { withColors } from '../drawing/palette';
import { pairs } from '../drawing/plane';
import { FigureError } from '../FigureError';
import { color, commonKeys, flag, parseSpec, text } from '../spec';

const axis = z
  .strictObject({
    titre: text.optional(),
    min: z.number().optional(),
    max: z.number().optional(),
    pas: z.number().positive().optional(),
  })
  .refine(({ min = -Infinity, max = Infinity }) => min < max, '« min » doit être plus petit que « max ».')
  .default({});

const chartSpec = z.strictObject({
  ...commonKeys,
  forme: z.enum(['barres', 'barres-horizontales', 'histogramme', 'lignes', 'nuage', 'secteurs']),
  categories: z
    .array(z.union([z.number(), text]))
    .min(1)
    .max(200),
  series: z
    .array(
      z.strictObject({
        valeurs: z.array(z.number().nullable()),
        nom: text.optional(),
        couleur: color.optional(),
      }),
    )
    .min(1)
    .max(9)
    .transform((series) => withColors(series)),
  empile: flag,
  ajustement: flag,
  x: axis,
  y: axis,
  unite: text.optional(),
  source: text.optional(),
});

export function parseChart(source: unknown) {
  const chart = parseSpec(chartSpec, source);
  const { forme, categories, series } = chart;
  const numbers = categories.every((category) => typeof category === 'number') ? categories : undefined;
  if (
    forme === 'histogramme' &&
    !(numbers && numbers.length > 1 && pairs(numbers).every(([a, b]) => a < b))
  ) {
    throw new FigureError(
      'Les catégories d’un histogramme sont les bornes des classes : des nombres croissants.',
      ['categories'],
    );
  }
  if (chart.ajustement && new Set(numbers).size < 2) {
    throw new FigureError('Un ajustement demande pour catégories au moins deux nombres distincts.', [
      'categories',
    ]);
  }
  const expected = categories.length - (forme === 'histogramme' ? 1 : 0);
  series.forEach(({ valeurs }, index) => {
    if (valeurs.length === expected) return;
    throw new FigureError(
      `Cette série a ${valeurs.length} valeur(s) au lieu de ${expected}. Les décimaux s’écrivent avec un point (2.5).`,
      ['series', index, 'valeurs'],
    );
  });
  const values = series.flatMap(({ valeurs }) => valeurs).filter((value) => value !== null);
  const showsShares = forme === 'secteurs' || forme === 'histogramme';
  if (showsShares && (series.length > 1 || Math.min(...values) < 0 || Math.max(...values) <= 0)) {
    throw new FigureError(`La forme « ${forme} » demande une seule série, de valeurs positives.`, ['series']);
  }
  if (!values.length) throw new FigureError('Ce graphique n’a aucune valeur.', ['series']);
  return { ...chart, numbers, values };
}

export type Chart = ReturnType<typeof parseChart>;
