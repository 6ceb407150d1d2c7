import { expect, test } from 'vitest';
import { cleanSvg } from './cleanSvg';

const clean = (body) => cleanSvg(`<svg viewBox="0 0 40 20">${body}</svg>`).svg;

test('a drawing keeps its shapes, text, inline styles and inner references', () => {
  const { svg, width, height } = cleanSvg(`\ufeff<?xml version="1.0"?><!-- Inkscape -->
    <svg width="100mm" height="50mm" viewBox="0,0,200,100"><metadata>notes</metadata>
    <defs><linearGradient id="g"><stop offset="0" stop-color="red"/></linearGradient></defs>
    <rect id="r" width="5" height="5" fill="url(#g)" style="stroke:rgb(1, 2, 3)" transform="rotate(5)"/>
    <use xlink:href="#r"/><text>a &lt; b</text></svg>`);
  expect([width, height]).toEqual([200, 100]);
  expect(svg).toMatch(/^<svg xmlns="http:\/\/www.w3.org\/2000\/svg".*<\/svg>$/s);
  for (const kept of [
    '<linearGradient',
    'url(#g)',
    'stroke:rgb(1, 2, 3)',
    'rotate(5)',
    'href="#r"',
    'a &lt; b',
  ]) {
    expect(svg).toContain(kept);
  }
  expect(svg).not.toContain('notes');
});

test.each([
  '<script>evil()</script>',
  '<rect onclick="evil()"/>',
  '<a href="javascript:evil()"><rect/></a>',
  '<image href="evil.png"/>',
  '<use href="evil.svg#a"/>',
  '<use xlink:href="data:image/svg+xml,evil"/>',
  '<rect fill="url(evil.svg#a)"/>',
  '<rect fill="u\\72l(evil.svg#a)"/>',
  '<rect style="fill:url(evil.svg)"/>',
  '<foreignObject><p>evil</p></foreignObject>',
  '<set attributeName="href" to="evil"/>',
])('%s is stripped', (body) => {
  expect(clean(body)).not.toContain('evil');
});

test.each([
  ['bonjour', 'n’est pas un dessin SVG'],
  ['<svg><rect/></svg>', 'viewBox'],
  ['<svg width="100%" height="100%"/>', 'viewBox'],
  ['<svg viewBox="0 0 1 1"><style>.a{fill:red}</style></svg>', 'feuille de style'],
  [' '.repeat(500_001), '500 ko'],
])('an unusable file is refused with its cause (%#)', (source, cause) => {
  expect(() => cleanSvg(source)).toThrow(cause);
});
