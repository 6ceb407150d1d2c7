// Rebuilds a formula's SVG from the glyphs that its payload shares.
import type { Assets } from '../schemas';

export interface DrawnFormula {
  svg: string;
  /** In em. `depth` is the part of the height that hangs below the baseline. */
  width: number;
  height: number;
  depth: number;
}

export function drawFormula(assets: Assets, key: string, color: string): DrawnFormula | null {
  const formula = assets.formulas[key];
  if (!formula) return null;
  const [, top, width, height] = formula.viewBox;
  const body = formula.body
    .replace(/<use href="#([^"]+)"/g, (_, id: string) => `<path d="${assets.glyphs[id] ?? ''}"`)
    .replace(/currentColor/g, color);
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${formula.viewBox.join(' ')}"><g fill="${color}" stroke="${color}" stroke-width="0">${body}</g></svg>`,
    width: width / 1000,
    height: height / 1000,
    depth: (top + height) / 1000,
  };
}
