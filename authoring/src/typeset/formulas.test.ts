import { drawFormula } from '@pupitre/core';
import { expect, test } from 'vitest';
import { compiled } from '../../test/lessons';
import { withoutExplanations } from './assets';

const drawn = async (tex) => drawFormula((await compiled(`$${tex}$`)).course.assets, tex, '#000');

test.each([
  String.raw`\frac{\text{durée}}{V_{équiv}} \in \R \texttt{a} \mathcal{C} €`,
  String.raw`\overrightarrow{ABCDEF} + \vec{u}`,
  String.raw`\begin{cases}1\\2\\3\\4\\5\end{cases}`,
  String.raw`\begin{array}{|c|c|}\hline a&b\\\hline\end{array}`,
  String.raw`\ce{2H2 + O2 <=>[\text{lumière}] 2H2O}`,
])('draws %s with paths and rectangles alone', async (tex) => {
  const { svg, width } = await drawn(tex);
  expect(svg).toMatch(/^<svg[^>]*><g[^>]*>(<(path d="M|rect x=)[^>]*\/>)+<\/g><\/svg>$/);
  expect(width).toBeGreaterThan(1);
});

test('sets a decimal comma tight, and keeps what follows a percent sign', async () => {
  expect(await drawn('3,5x')).toEqual(await drawn('3{,}5x'));
  expect(await drawn('5 % + x')).toEqual(await drawn('5 \\% + x'));
});

test('sends plain numbers as text, and a glyph once', async () => {
  const { blocks, assets } = (await compiled('$-3,5$ $xx$ $x^x$')).course;
  expect(blocks[0].text).toBe('−3,5 <m>xx</m> <m>x^x</m>');
  expect(Object.keys(assets.glyphs)).toHaveLength(1);
});

test('the free form of a pool keeps its version and nothing of its explanations', async () => {
  const { pool } = await compiled('a\n# Quiz\n## q1\nQue vaut $x$ ?\n\nRéponse : 2\n\n> Secret $y<2$');
  const free = withoutExplanations(pool);
  expect(Object.keys(pool.assets.formulas)).toEqual(['x', 'y<2']);
  expect(free).toMatchObject({ version: pool.version, explained: false });
  expect(JSON.stringify(free)).not.toMatch(/Secret|y<2/);
  expect(Object.keys(free.assets.glyphs)).toHaveLength(1);
});
