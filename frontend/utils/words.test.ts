import { parseRichText } from '@pupitre/core';
import { expect, it } from 'vitest';
import { splitWords } from './words';

const wordsOf = (source: string) =>
  splitWords(parseRichText(source)).map(
    ({ spans, gap }) => spans.map((span) => (span.kind === 'blank' ? '_' : span.text)).join('') + gap,
  );

it('keeps a formula whole, with the punctuation around it', () => {
  expect(wordsOf('Donc (<m>a + b</m>), puis <m>c</m>\u202f?')).toEqual([
    'Donc ',
    '(a + b), ',
    'puis ',
    'c\u202f?',
  ]);
});

it('keeps a blank and a bold word with their article', () => {
  expect(wordsOf('l’<blank/>. L’<b>angle droit</b>,\nfin')).toEqual(['l’_. ', 'L’angle ', 'droit,\n', 'fin']);
});
