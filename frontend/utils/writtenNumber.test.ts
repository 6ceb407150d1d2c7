import { expect, it } from 'vitest';
import { writtenNumber } from './writtenNumber';

it.each([
  [' -3.45 ', '−3,45'],
  ['1.5e-3', '1,5 × 10⁻³'],
  ['6,02×10^23', '6,02 × 10²³'],
  ['10^(-2)', '10⁻²'],
  ['3.10^8', '3.10⁸'],
  ['-3/4', '−3/4'],
])('writes %s as %s', (typed, written) => {
  expect(writtenNumber(typed)).toBe(written);
});
