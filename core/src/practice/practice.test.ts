import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  drawMock,
  dueDay,
  dueQuestions,
  EMPTY_SUMMARY,
  foldHistory,
  lessonsToRevisit,
  listPlans,
  markOutOf20,
  mockSeconds,
  reviewsLeft,
  schedulePlan,
  scoreTrend,
  streak,
  thisWeek,
} from '..';

// Day 0 is a Monday, and the clocks go forward on day 6.
const day = (count) => addDays('2027-03-22', count);
const on = (count, time = '18:00') => Date.parse(`${day(count)}T${time}`);
const iso = (now) => new Date(now).toISOString();
const fold = (...events) => events.reduce(foldHistory, EMPTY_SUMMARY);

const quiz = (lessonId, score, now, missed = []) => ({
  attempts: [
    { lessonId, score, total: 10, missed, state: 'submitted', startedAt: iso(now), finishedAt: iso(now) },
  ],
});
const exercises = (lessonId, correctItems, now) => ({
  exerciseResults: [{ runId: iso(now), lessonId, correctItems, totalItems: 10, doneAt: iso(now) }],
});
const run = (kind, now, ...rights) => ({
  practiceRuns: [
    {
      kind,
      finishedAt: iso(now),
      items: rights.map((right, at) => ({ lessonId: 'a', questionId: `q${at}`, right })),
    },
  ],
});

describe('the daily review', () => {
  const miss = quiz('a', 9, on(0), ['q0']);
  const nextDay = (...events) => dueDay(fold(...events).deck['a/q0']);

  it.each(['00:01', '23:59'])('brings a miss of %s back the next day, never the same day', (time) => {
    const { deck } = fold(quiz('a', 9, on(0, time), ['q0']));
    expect(dueQuestions(deck, on(0, '23:59'))).toEqual([]);
    expect(dueQuestions(deck, on(1, '00:00'))).toEqual([{ lessonId: 'a', questionId: 'q0' }]);
  });

  it('waits longer after each right answer, then retires the question', () => {
    const reviews = [1, 4, 12, 34].map((count) => run('review', on(count), true));
    const days = [1, 2, 3, 4].map((count) => nextDay(miss, ...reviews.slice(0, count)));
    expect(days).toEqual([day(4), day(12), day(34), null]);
    expect(nextDay(miss, ...reviews, quiz('a', 9, on(40), ['q0']))).toBe(day(41));
  });

  it('starts again after a wrong answer, in a review or a mock exam', () => {
    for (const kind of ['review', 'mock'])
      expect(nextDay(miss, run('review', on(1), true), run(kind, on(4), false))).toBe(day(5));
  });

  it('counts once a question that two devices asked on the same day', () => {
    expect(nextDay(miss, run('review', on(1), true), run('review', on(1, '20:00'), true))).toBe(day(4));
  });

  it('mixes lessons, starting with the one that has waited longest', () => {
    const { deck } = fold(quiz('a', 8, on(1), ['q0', 'q1']), quiz('b', 7, on(0), ['q0', 'q1', 'q2']));
    expect(dueQuestions(deck, on(2)).map(({ lessonId }) => lessonId)).toEqual([...'babab']);
  });

  it('allows ten a day, counting those already reviewed but no mock exam', () => {
    const six = (kind, time) => run(kind, on(1, time), ...Array(6).fill(true));
    expect(reviewsLeft(fold(six('review', '08:00'), six('mock', '09:00')), on(1))).toBe(4);
    const twice = fold(six('review', '08:00'), six('review', '09:00'));
    expect([reviewsLeft(twice, on(1)), reviewsLeft(twice, on(2))]).toEqual([0, 10]);
  });
});

describe('regularity', () => {
  const summary = fold(
    quiz('a', 4, on(3)),
    exercises('a', 5, on(5)),
    run('review', on(6), true),
    quiz('a', 6, on(7, '00:10')),
    quiz('b', 9, on(7)),
  );

  it('keeps a streak through a change of clocks, and until a whole day is missed', () => {
    expect([7, 8, 9].map((count) => streak(summary, on(count)))).toEqual([3, 3, 0]);
  });

  it('does not count a lesson that was only opened', () => {
    expect(
      streak(fold({ lessons: [{ lessonId: 'a', sheetOpened: true, lastOpenedAt: iso(on(0)) }] }), on(0)),
    ).toBe(0);
  });

  it('runs the week from Monday to Sunday', () => {
    const worked = (now) =>
      thisWeek(summary, now)
        .map(({ worked }) => Number(worked))
        .join('');
    expect([worked(on(6, '23:59')), worked(on(7))]).toEqual(['0001011', '1000000']);
  });

  it('averages the quizzes of each week, and compares the last two weeks that have some', () => {
    const { weeks, change } = scoreTrend(summary, on(14));
    expect(weeks.map(({ averagePct }) => averagePct)).toEqual([null, null, null, 40, 75, null]);
    expect([change, scoreTrend(summary, on(6)).change]).toEqual([35, null]);
  });
});

describe('a revision plan', () => {
  const programme = [...'abcdefg'].map((id) => ({ id, subjectId: 'maths' }));
  const plan = { date: day(3), createdAt: iso(on(0, '08:00')), lessonIds: [...'abcdef', 'withdrawn'] };
  const before = [quiz('a', 9, on(-2)), quiz('e', 4, on(-2)), exercises('f', 1, on(-1))];
  const schedule = (now, ...events) => schedulePlan(plan, fold(...before, ...events), programme, now);
  /** Each day's lessons, the ticked ones in capitals. */
  function shares(now, ...events) {
    const { today, later } = schedule(now, ...events);
    return [today, ...later.map(({ steps }) => steps)].map((steps) =>
      steps.map(({ lesson: { id }, ticked }) => (ticked ? id.toUpperCase() : id)).join(''),
    );
  }

  it('spreads weak and untested lessons up to the eve, weakest first', () => {
    expect(shares(on(0))).toEqual(['fe', 'bc', 'd']);
    expect(schedule(on(0))).toMatchObject({ daysLeft: 3, ready: 1, total: 6 });
  });

  it("keeps today's share in place as it gets ticked, whatever else is done", () => {
    const work = [
      exercises('f', 10, on(0)),
      quiz('e', 10, on(0)),
      quiz('d', 0, on(0)),
      exercises('a', 0, on(0)),
    ];
    expect(shares(on(0), work[0])).toEqual(['Fe', 'bc', 'd']);
    expect(shares(on(0), ...work)).toEqual(['FE', 'bc', 'D']);
  });

  it('absorbs missed days', () => {
    expect([shares(on(1)), shares(on(2))]).toEqual([['feb', 'cd'], ['febcd']]);
  });

  it('brings a lesson that is still weak back after the others', () => {
    expect(shares(on(1), exercises('f', 2, on(0)), quiz('e', 8, on(0)))).toEqual(['bc', 'df']);
  });

  it('asks for nothing on the day itself, or after it', () => {
    expect([shares(on(3)), shares(on(4))]).toEqual([[''], ['']]);
  });

  it('lets subjects take turns', () => {
    const mixed = [...'abcd'].map((id) => ({ id, subjectId: id < 'c' ? 'maths' : 'histoire' }));
    expect(schedulePlan(plan, EMPTY_SUMMARY, mixed, on(0)).today.map(({ lesson }) => lesson.id)).toEqual([
      ...'ac',
    ]);
  });

  it('is listed by its date, unless it was deleted', () => {
    const plans = [9, -1, 0, 2].map((count) => ({
      id: `in ${count}`,
      date: day(count),
      deleted: count === 2,
    }));
    expect(listPlans(fold({ plans }), on(0)).map(({ id }) => id)).toEqual(['in 0', 'in 9', 'in -1']);
  });
});

describe('a mock exam', () => {
  it('draws twenty different questions, as evenly across chapters as they allow', () => {
    const sizes = fc.array(fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1, maxLength: 4 }), {
      minLength: 1,
      maxLength: 25,
      size: 'max',
    });
    const chance = fc.infiniteStream(fc.nat(999));
    const property = fc.property(sizes, chance, (poolSizes, numbers) => {
      const chapters = poolSizes.map((lessons, chapter) =>
        lessons.map((length) => Array.from({ length }, () => ({ chapter }))),
      );
      const drawn = drawMock(chapters, () => numbers.next().value / 1000);
      expect(new Set(drawn).size).toBe(Math.min(20, chapters.flat(2).length));
      const counts = chapters.map((_, at) => drawn.filter(({ chapter }) => chapter === at).length);
      for (const [at, count] of counts.entries())
        expect(count).toBeGreaterThanOrEqual(Math.min(Math.max(...counts) - 1, chapters[at].flat().length));
    });
    fc.assert(property, { seed: 2027 });
  });

  it('lasts half an hour, or a third more', () => {
    expect([mockSeconds(20, false), mockSeconds(20, true), mockSeconds(10, false)]).toEqual([
      1800, 2400, 900,
    ]);
  });

  it('is marked out of 20 to the half point, and names the lessons that cost most', () => {
    const items = [...'aAAbbCC'].map((letter) => ({ lessonId: letter.toLowerCase(), right: letter < 'a' }));
    expect(markOutOf20({ items })).toBe(11.5);
    expect(lessonsToRevisit({ items })).toEqual([
      { lessonId: 'b', missed: 2, asked: 2 },
      { lessonId: 'a', missed: 1, asked: 3 },
    ]);
  });

  it("counts, like a review, towards no lesson's scores", () => {
    expect(fold(run('mock', on(0), true, false), run('review', on(1), true)).lessons).toEqual({});
  });
});
