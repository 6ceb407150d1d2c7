import { expect, it } from 'vitest';
import { moveTo, nearestPlace } from './ordering';

it('moves a tile and shifts the others', () => {
  expect(moveTo([2, 0, 1], 2, 2)).toEqual([0, 1, 2]);
  expect(moveTo([2, 0, 1], 1, 0)).toEqual([1, 2, 0]);
});

it('passes a neighbour halfway across it, however tall it is', () => {
  const placeAt = (top: number) => nearestPlace([0, 1, 2], 0, top, [60, 200, 60]);
  expect([-50, 99, 101, 229, 231, 900].map(placeAt)).toEqual([0, 0, 1, 1, 2, 2]);
});
