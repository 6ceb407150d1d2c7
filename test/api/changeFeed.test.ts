// GET /progress: every change once, in order, and a restored backup noticed.
import { DAY_MS } from '@pupitre/core';
import { progressPageSchema } from '@pupitre/core/schemas';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { CHANGES_A_PAGE } from '../../backend/src/repositories/historyRepository';
import { tidyHistories } from '../../backend/src/services/historyService';
import { type Pupil, startStudyServer, type StudyServer } from '../support/study';

let server: StudyServer;
let pupil: Pupil;

beforeAll(async () => {
  server = await startStudyServer();
});
beforeEach(async () => {
  server.clock.reset();
  pupil = await server.addPupil();
});
afterAll(() => server.stop());

const submit = async () => (await pupil.post('/attempts', pupil.attempt())).body.id;
const ids = (records: { id: string }[]) => records.map(({ id }) => id);

it('gives only what changed since the cursor', async () => {
  const empty = await pupil.feed();
  const first = await submit();
  const page = progressPageSchema.parse(await pupil.feed(empty.syncCursor));
  expect(page).toMatchObject({
    attempts: [{ id: first }],
    lessons: [{ bestQuizPct: 70 }],
    nextCursor: null,
    restarted: false,
  });
  const later = [await submit(), await submit()];
  const next = await pupil.feed(page.syncCursor);
  expect([ids(next.attempts), next.lessons, next.restarted]).toEqual([later, [], false]);
});

it('pages a long history without splitting a run, or an attempt from its best score', async () => {
  await Promise.all(
    Array.from({ length: CHANGES_A_PAGE - 1 }, () => pupil.post('/exercise-results', pupil.exerciseRun())),
  );
  const attempts = [await submit(), await submit()];
  const pages = await pupil.pages();
  expect(pages.map((page) => [page.exerciseResults.length, ids(page.attempts), page.lessons.length])).toEqual(
    [
      [2 * (CHANGES_A_PAGE - 1), [attempts[0]], 1],
      [0, [attempts[1]], 0],
    ],
  );
});

it('skips and repeats nothing while other devices are writing', async () => {
  const sent = Array.from({ length: 100 }, () => pupil.attempt());
  let writing = true;
  const device = async (offset: number) => {
    for (const attempt of sent.filter((_, index) => index % 3 === offset % 3))
      await pupil.post('/attempts', attempt);
  };
  const writers = Promise.all([0, 1, 2, 3, 4, 5].map(device)).finally(() => (writing = false));

  const seen: string[] = [];
  let cursor = '';
  for (let last = false; !last;) {
    last = !writing;
    const page = await pupil.feed(cursor);
    seen.push(...ids(page.attempts));
    cursor = page.syncCursor;
  }
  await writers;
  expect(seen.sort()).toEqual(ids(sent).sort());
});

it('starts again after a restored backup, even once the history has grown past the cursor', async () => {
  const { pool } = server.context;
  const tables = ['attempts', 'lesson_progress', 'sync_marks'];
  const kept = await submit();
  const beforeBackup = (await pupil.feed()).syncCursor;
  for (const table of [...tables, 'profiles'])
    await pool.query(`create table saved_${table} as table ${table}`);
  await submit();
  const afterBackup = (await pupil.feed()).syncCursor;

  for (const table of tables)
    await pool.query(`delete from ${table}; insert into ${table} table saved_${table}`);
  await pool.query(
    'update profiles set revision = saved.revision from saved_profiles saved where saved.id = profiles.id',
  );
  expect(await pupil.feed(afterBackup)).toMatchObject({ restarted: true, attempts: [{ id: kept }] });

  const added = [await submit()];
  await pupil.feed();
  added.push(await submit());
  const rewound = await pupil.feed(afterBackup);
  expect([rewound.restarted, ids(rewound.attempts)]).toEqual([true, [kept, ...added]]);
  const unaffected = await pupil.feed(beforeBackup);
  expect([unaffected.restarted, ids(unaffected.attempts)]).toEqual([false, added]);
});

it('starts again from a cursor of another profile, or a damaged one', async () => {
  const other = await server.addPupil();
  await other.post('/attempts', other.attempt());
  const id = await submit();
  for (const cursor of [(await other.feed()).syncCursor, 'nonsense', '1', '99999999999999999999.x']) {
    expect(await pupil.feed(cursor)).toMatchObject({ restarted: true, attempts: [{ id }] });
  }
});

it('forgets old cursors, but not the latest', async () => {
  await submit();
  const old = (await pupil.feed()).syncCursor;
  await submit();
  const latest = (await pupil.feed()).syncCursor;
  server.clock.advance(365 * DAY_MS);
  await tidyHistories(server.context);
  server.clock.reset();
  expect(await pupil.feed(latest)).toMatchObject({ restarted: false, attempts: [] });
  expect(await pupil.feed(old)).toMatchObject({ restarted: true, attempts: [{}, {}] });
});
