import fc from 'fast-check';
import { expect, it } from 'vitest';
import { escapeRichText, parseRichText, plainText } from '..';

it('keeps any escaped text as text', () => {
  const pieces = fc.constantFrom('<b>', '</m>', '<blank/>', '&lt;', '&amp;', '&', '<', 'é ');
  const property = fc.property(fc.string({ unit: pieces }), (text) => {
    expect(plainText(escapeRichText(text))).toBe(text);
  });
  fc.assert(property, { seed: 2027 });
});

it('reads nested styles, formulas and blanks', () => {
  expect(parseRichText('<b>si <m>a&lt;b</m></b><blank/><blank/>')).toEqual([
    { kind: 'text', text: 'si ', bold: true, italic: false },
    { kind: 'math', text: 'a<b', bold: true, italic: false },
    { kind: 'blank', index: 0 },
    { kind: 'blank', index: 1 },
  ]);
});
