import { expect, it } from 'vitest';
import { examCountdown } from '..';

const exams = [{ id: 'brevet', grade: '3e', papers: [{ date: '2027-06-24' }, { date: '2027-06-28' }] }];

it.each([
  ['2027-03-27T23:59', 89],
  ['2027-03-28T23:59', 88],
  ['2027-06-23T23:59', 1],
  ['2027-06-24T00:01', 0],
  ['2027-06-25T12:00', 3],
  ['2027-06-29T00:01', undefined],
])('counts local calendar days from %s', (now, days) => {
  expect(examCountdown(exams, '3e', Date.parse(now))?.days).toBe(days);
});

it('has no countdown in a year with no exam', () => {
  expect(examCountdown(exams, '4e', Date.parse('2027-01-01'))).toBeNull();
});
