import { expect, test } from 'vitest';
import { splitRuns, typeset } from './typography';

test('labels get French apostrophes, spaces and minus signs, and primes stay primes', () => {
  expect(typeset("l'eau : -5 °C")).toBe('l’eau\u00a0: −5 °C');
  expect(typeset("A'B' en 1914-1918")).toBe("A'B' en 1914-1918");
});

test('vectors and indexes are marked, and a name with an underscore is not', () => {
  expect(splitRuns('\\vec{F}_{A/B}')).toEqual([
    { text: 'F', mark: 'vec' },
    { text: 'A/B', mark: 'sub' },
  ]);
  expect(splitRuns('u_n')).toEqual([{ text: 'u' }, { text: 'n', mark: 'sub' }]);
  expect(splitRuns('id_client')).toEqual([{ text: 'id_client' }]);
});
