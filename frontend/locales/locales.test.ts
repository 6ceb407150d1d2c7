// French and English say the same things.
import { expect, test } from 'vitest';
import en from './en.json';
import fr from './fr.json';

const blanks = (copy) =>
  typeof copy === 'string'
    ? (copy.match(/{{(?!count)\w+/g) ?? []).sort()
    : Object.fromEntries(Object.entries(copy).map(([key, value]) => [key, blanks(value)]));

test('both languages have the same keys, filled with the same values', () => {
  expect(blanks(en)).toEqual(blanks(fr));
});
