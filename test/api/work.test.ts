// Lesson progress, exercise runs, practice runs and plans.
import { DAY_MS, mergePlan, mergeViewing } from '@pupitre/core';
import { lessonProgressSchema, practiceRunSchema } from '@pupitre/core/schemas';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { type Pupil, startStudyServer, type StudyServer } from '../support/study';

let server: StudyServer;
let pupil: Pupil;

beforeAll(async () => {
  server = await startStudyServer();
  await server.measureVideo('algebre', 300);
});
beforeEach(async () => {
  server.clock.set(Date.now());
  pupil = await server.addPupil();
});
afterAll(() => server.stop());

const pastTime = fc.integer({ min: 1, max: 4 }).map((seconds) => server.time(-1000 * seconds));

describe('lesson progress', () => {
  const save = async (fields = {}) =>
    lessonProgressSchema.strict().parse((await pupil.put('/progress', pupil.progress(fields))).body);

  it('merges on the server exactly as it does on a device', () => {
    const viewing = fc.record({
      videoPositionSec: fc.nat(200),
      positionAt: fc.option(pastTime),
      videoDone: fc.boolean(),
      sheetOpened: fc.boolean(),
      lastOpenedAt: pastTime,
    });
    return fc.assert(
      fc.asyncProperty(fc.array(viewing, { minLength: 2, maxLength: 5 }), async (changes) => {
        pupil = await server.addPupil();
        await Promise.all(changes.map((change) => save(change)));
        expect((await pupil.feed()).lessons).toMatchObject([changes.reduce(mergeViewing)]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('counts a video as watched from 90 % of its measured length, for good', async () => {
    const moveTo = async (videoPositionSec: number) => {
      server.clock.advance(1000);
      return save({ videoPositionSec, positionAt: server.time() });
    };
    expect((await moveTo(269)).videoDone).toBe(false);
    expect((await moveTo(270)).videoDone).toBe(true);
    expect(await moveTo(5)).toMatchObject({ videoDone: true, videoPositionSec: 5 });
  });

  it('does not let a clock that runs ahead outrank later moves', async () => {
    const future = server.time(DAY_MS);
    expect(await save({ videoPositionSec: 100, positionAt: future, lastOpenedAt: future })).toMatchObject({
      positionAt: server.time(),
      lastOpenedAt: server.time(),
    });
    server.clock.advance(1000);
    expect((await save({ videoPositionSec: 20, positionAt: server.time() })).videoPositionSec).toBe(20);
  });
});

describe('runs', () => {
  it('stores an exercise run once, and whole or not at all', async () => {
    const run = pupil.exerciseRun();
    const spoilt = { ...run, results: [run.results[0], { ...run.results[1], correctItems: 3 }] };
    expect(await pupil.post('/exercise-results', spoilt)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('correctItems') },
    });
    expect((await pupil.feed()).exerciseResults).toEqual([]);

    expect((await pupil.post('/exercise-results', run)).body).toEqual(run);
    expect(
      (await pupil.post('/exercise-results', { ...pupil.exerciseRun({ correctItems: 2 }), runId: run.runId }))
        .body,
    ).toEqual(run);
    expect((await pupil.feed()).exerciseResults).toEqual(
      run.results.map((result) => ({ ...result, runId: run.runId })),
    );
  });

  it('marks a practice run, which counts towards no lesson', async () => {
    const item = { lessonId: 'algebre', poolVersion: pupil.poolVersion, right: true };
    const answers = { q01: [0], q02: [1], q03: null, q10: '7/2' };
    const run = pupil.practiceRun({
      kind: 'mock',
      items: Object.entries(answers).map(([questionId, answer]) => ({ ...item, questionId, answer })),
    });
    const marked = practiceRunSchema.parse((await pupil.post('/practice-runs', run)).body);
    expect(marked.items.map(({ right }) => right)).toEqual([true, false, false, true]);
    expect((await pupil.post('/practice-runs', run)).body).toEqual(marked);
    expect(await pupil.feed()).toMatchObject({ practiceRuns: [marked], attempts: [], lessons: [] });
  });
});

it('settles edits of a plan on the server exactly as a device does', () => {
  const edit = fc.record({
    title: fc.constantFrom('Brevet', 'Contrôle', '<b>Bac</b>'),
    updatedAt: pastTime,
    deleted: fc.nat(4).map((n) => n === 0),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 2, maxLength: 5 }), async (edits) => {
      const plan = pupil.plan();
      let expected;
      for (const change of edits) {
        expected = mergePlan(expected, { ...plan, ...change });
        expect((await pupil.put('/plans', { ...plan, ...change })).body).toEqual(expected);
      }
      expect((await pupil.feed()).plans).toContainEqual(expected);
    }),
    { seed: 1, numRuns: 20 },
  );
});

describe('ownership', () => {
  const tryAll = (sender: Pupil) =>
    Promise.all([
      sender.post('/attempts', pupil.attempt()),
      sender.post('/exercise-results', pupil.exerciseRun()),
      sender.post('/practice-runs', pupil.practiceRun()),
      sender.put('/plans', pupil.plan()),
      sender.put('/progress', pupil.progress()),
      sender.get(`/progress?profileId=${pupil.profileId}`),
    ]);
  const refused = Array(6).fill({ status: 404, body: { code: 'profile_not_found' } });

  it('refuses another account’s profile', async () => {
    expect(await tryAll(await server.addPupil())).toMatchObject(refused);
    expect((await pupil.feed()).syncCursor).toBe('0');
  });

  it('exports all of a profile’s work', async () => {
    await tryAll(pupil);
    const { lessons, attempts, exerciseResults, practiceRuns, plans } = await pupil.feed();
    const exported = JSON.stringify((await pupil.get('/me/export')).body);
    const records = [lessons, attempts, exerciseResults, practiceRuns, plans].flat();
    expect(records).toHaveLength(6);
    for (const record of records) expect(exported).toContain(JSON.stringify(record));
  });

  it('deletes a profile’s work with it, and takes no more', async () => {
    expect(await tryAll(pupil)).toMatchObject(Array(6).fill({ status: 200 }));
    await pupil.addProfile('Tom');
    await pupil.delete(`/profiles/${pupil.profileId}`);
    expect(await tryAll(pupil)).toMatchObject(refused);
    for (const table of [
      'attempts',
      'exercise_runs',
      'practice_runs',
      'plans',
      'lesson_progress',
      'sync_marks',
    ] as const) {
      expect(
        await server.context.db
          .selectFrom(table)
          .selectAll()
          .where('profile_id', '=', pupil.profileId)
          .execute(),
      ).toEqual([]);
    }
  });
});
