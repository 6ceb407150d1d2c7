import { expect, test } from 'vitest';
import { readFunction, sampleBranches } from './sample';

const branches = (expression) => sampleBranches(readFunction(expression, 'x', []), -1.9, 1.9, 10);

test.each([
  ['x^2', 1],
  ['1000*x', 1],
  ['1/x', 2],
  ['1/(x - 0.123)', 2],
  ['1/(x - 0.123)^2', 2],
  ['tan(x)', 3],
  ['floor(x)', 4],
])('%s has %i branch(es)', (expression, count) => {
  expect(branches(expression)).toHaveLength(count);
});

test.each(['zeros(9, 9)', 'sum(1:9)', 'x = 2', '0,5*x', 'n + 1'])('%s is refused', (expression) => {
  expect(() => branches(expression)).toThrow('ne se calcule pas');
});

test('a curve reaches the very edge of its domain', () => {
  const [[[x, y]]] = branches('sqrt(x - 0.123)');
  expect(x).toBeCloseTo(0.123, 6);
  expect(y).toBeCloseTo(0, 3);
});
