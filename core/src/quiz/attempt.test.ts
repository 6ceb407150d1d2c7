import fc from 'fast-check';
import { expect, it } from 'vitest';
import { attemptState, DAY_MS, drawQuiz } from '..';

it('draws distinct questions and repeats as few of the previous attempt as the pool allows', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 40 }),
    fc.infiniteStream(fc.nat(999)),
    (size, chance) => {
      const random = () => chance.next().value / 1000;
      const pool = Array.from({ length: size }, (_, n) => ({ id: `q${n}`, choices: ['a', 'b', 'c'] }));
      const first = drawQuiz(pool, [], random).questionIds;
      const second = drawQuiz(pool, first, random);
      const asked = Math.min(10, size);
      expect(new Set(second.questionIds).size).toBe(asked);
      expect(second.questionIds.filter((id) => first.includes(id))).toHaveLength(
        Math.max(0, 2 * asked - size),
      );
      for (const id of second.questionIds) expect([...second.choiceOrders[id]].sort()).toEqual([0, 1, 2]);
    },
  );
  fc.assert(property, { seed: 2027 });
});

it('abandons an attempt more than 24 hours after its last activity, unless it was submitted', () => {
  const lastActivityAt = '2027-03-01T10:00:00Z';
  const dayLater = Date.parse(lastActivityAt) + DAY_MS;
  expect(attemptState({ state: 'inProgress', lastActivityAt }, dayLater)).toBe('inProgress');
  expect(attemptState({ state: 'inProgress', lastActivityAt }, dayLater + 1)).toBe('abandoned');
  expect(attemptState({ state: 'submitted', lastActivityAt }, dayLater + 1)).toBe('submitted');
});
