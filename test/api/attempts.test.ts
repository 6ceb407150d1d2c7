// POST /attempts: marking, the life of an attempt, and whose it is.
import { DAY_MS, HOUR_MS } from '@pupitre/core';
import { attemptSchema } from '@pupitre/core/schemas';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { tidyHistories } from '../../backend/src/services/historyService';
import { firstChoices, type Pupil, startStudyServer, type StudyServer } from '../support/study';

let server: StudyServer;
let pupil: Pupil;

beforeAll(async () => {
  server = await startStudyServer();
});
beforeEach(async () => {
  server.clock.set(Date.now());
  pupil = await server.addPupil();
});
afterAll(() => server.stop());

const send = async (attempt: object) => (await pupil.post('/attempts', attempt)).body;
const started = (fields = {}) =>
  pupil.attempt({ state: 'inProgress', finishedAt: null, lastActivityAt: server.time(-1000), ...fields });

it('marks an attempt itself, whatever score comes with it', async () => {
  const answers = { ...firstChoices(3), q04: [0, 1], q10: '3,45', stray: [0] };
  const marked = attemptSchema
    .strict()
    .parse(await send(pupil.attempt({ answers, score: 10, total: 10, missed: [] })));
  expect(marked).toMatchObject({ score: 4, total: 10, missed: ['q04', 'q05', 'q06', 'q07', 'q08', 'q09'] });
  expect(marked.answers).not.toHaveProperty('stray');
  expect((await pupil.feed()).attempts).toEqual([marked]);
});

it('stores an attempt once when its repeats race, and never changes it after submission', async () => {
  const attempt = pupil.attempt();
  const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => send(attempt)));
  expect(repeats).toEqual([first, first, first]);
  const { attempts, syncCursor } = await pupil.feed();
  expect(attempts).toEqual([first]);

  server.clock.advance(HOUR_MS);
  for (const state of ['submitted', 'inProgress', 'abandoned']) {
    expect(
      await send({ ...attempt, state, answers: firstChoices(9), lastActivityAt: server.time() }),
    ).toEqual(first);
  }
  expect(await pupil.feed(syncCursor)).toMatchObject({ attempts: [], lessons: [], syncCursor });
});

it('only moves an unfinished attempt forward', async () => {
  const early = started({ answers: firstChoices(1), lastActivityAt: server.time(-5000) });
  await send({ ...early, answers: firstChoices(2), lastActivityAt: server.time(-1000) });
  expect(await send(early)).toMatchObject({
    answers: firstChoices(2),
    score: 0,
    missed: [],
    finishedAt: null,
  });
  await send({ ...early, state: 'abandoned', lastActivityAt: server.time(-1000) });
  expect((await send(early)).state).toBe('abandoned');
  expect((await pupil.feed()).lessons).toEqual([]);
});

it('keeps the fuller answers when a device gives no time of last activity', async () => {
  const attempt = started({ answers: firstChoices(1), lastActivityAt: undefined });
  await send(attempt);
  await send({ ...attempt, answers: firstChoices(2) });
  expect((await send(attempt)).answers).toEqual(firstChoices(2));
});

it('reads an attempt idle for over 24 hours as abandoned, and still takes its late submission', async () => {
  const attempt = started({ lastActivityAt: server.time() });
  const storedState = async () =>
    (
      await server.context.db
        .selectFrom('attempts')
        .select('state')
        .where('id', '=', attempt.id)
        .executeTakeFirstOrThrow()
    ).state;
  await send(attempt);
  server.clock.advance(DAY_MS);
  await tidyHistories(server.context);
  expect((await pupil.feed()).attempts[0].state).toBe('inProgress');
  server.clock.advance(1);
  expect((await pupil.feed()).attempts[0].state).toBe('abandoned');
  await tidyHistories(server.context);
  expect(await storedState()).toBe('abandoned');

  server.clock.advance(30 * DAY_MS);
  const finishedAt = attempt.startedAt;
  expect(await send({ ...attempt, state: 'submitted', finishedAt })).toMatchObject({
    state: 'submitted',
    score: 7,
    finishedAt,
  });
});

it('takes the best score from submitted attempts alone', async () => {
  expect((await pupil.put('/progress', pupil.progress({ bestQuizPct: 100 }))).body.bestQuizPct).toBeNull();
  await send(pupil.attempt({ answers: {} }));
  expect((await pupil.feed()).lessons[0].bestQuizPct).toBe(0);
  await Promise.all([7, 5].map((count) => send(pupil.attempt({ answers: firstChoices(count) }))));
  await send(started({ answers: firstChoices(9), state: 'abandoned' }));
  expect((await pupil.put('/progress', pupil.progress())).body.bestQuizPct).toBe(70);
});

it('caps the times of a device whose clock runs ahead', async () => {
  const future = server.time(400 * DAY_MS);
  const now = server.time();
  expect(await send(pupil.attempt({ startedAt: future, finishedAt: future }))).toMatchObject({
    startedAt: now,
    lastActivityAt: now,
    finishedAt: now,
  });
});

it.each([
  ['a question twice', { questionIds: ['q01', 'q01'] }, 400],
  ['a question from no pool', { questionIds: ['constructor'] }, 400],
  ['an unknown pool version', { poolVersion: '0123456789abcdef' }, 404],
  ['an unknown lesson', { lessonId: 'nope' }, 404],
])('refuses %s and stores nothing', async (_name, fields, status) => {
  expect((await pupil.post('/attempts', pupil.attempt(fields))).status).toBe(status);
  expect((await pupil.feed()).attempts).toEqual([]);
});

it('treats the id of another family’s attempt like any new id', async () => {
  const theirs = await send(pupil.attempt());
  const other = await server.addPupil();
  const { body } = await other.post('/attempts', other.attempt({ id: theirs.id, answers: {} }));
  expect(body).toMatchObject({ profileId: other.profileId, score: 0 });
  expect((await pupil.feed()).attempts).toEqual([theirs]);
});
