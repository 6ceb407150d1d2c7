import { HOUR_MS } from '@pupitre/core';
import { expect, test } from 'vitest';
import { createHome } from './support/home';
import { settle } from './support/phone';

test('a quiz keeps its questions, choice order, answers and place across a restart', async () => {
  const { phone } = await createHome();
  await phone.answerQuiz(3);
  await settle(phone.data.quizzes.goTo('carres', 3));
  const before = phone.data.quizzes.draftOf('carres');
  await phone.launch();
  expect(phone.data.quizzes.draftOf('carres')).toEqual({ ...before, index: 3 });
  expect(Object.keys(before.attempt.answers)).toHaveLength(3);
});

test('a quiz is abandoned 24 hours after its last activity, and counts for nothing', async () => {
  const { phone, pass } = await createHome();
  const pool = await phone.answerQuiz(3);
  await pass(23 * HOUR_MS);
  phone.data.quizzes.goTo('carres', 1);
  await pass(23 * HOUR_MS);
  expect(phone.data.quizzes.draftOf('carres')).not.toBeNull();
  await pass(2 * HOUR_MS);
  expect([phone.data.quizzes.submit(pool), phone.summary().lessons.carres.quiz]).toEqual([null, undefined]);
});

test('a draw avoids the last attempt started, even on another device', async () => {
  const { phone, addPhone } = await createHome();
  const pool = await phone.answerQuiz(0);
  const first = phone.data.quizzes.draftOf('carres').attempt.questionIds;
  const second = (await addPhone()).data.quizzes.start(pool).attempt.questionIds;
  expect(new Set([...first, ...second]).size).toBe(20);
});

test('a pool that changes in mid-quiz changes only the next quiz, and old results still open', async () => {
  const { phone, api, storedScores, addPhone } = await createHome();
  const seen = await phone.answerQuiz(10);
  api.revise('carres');
  await phone.launch();
  await phone.data.downloads.clear();
  await phone.open();
  phone.goOffline();
  expect((await phone.data.content.pool('carres', seen.version)).data).toEqual(seen);
  const latest = (await phone.data.content.pool('carres')).data;
  expect([latest.version === seen.version, phone.data.quizzes.submit(latest)]).toEqual([false, null]);
  phone.data.quizzes.submit(seen);
  await phone.goOnline();
  expect(storedScores()).toEqual([10]);
  expect((await (await addPhone()).data.content.pool('carres', seen.version)).data).toEqual(seen);
});

test('an exercise run survives a restart, counts first tries only, and reaches other devices', async () => {
  const { phone, addPhone } = await createHome();
  phone.goOffline();
  const { data: set } = await phone.data.content.exerciseSource('carres').load();
  phone.data.exercises.start(set);
  await settle(phone.data.exercises.record(set, 0, false));
  await phone.launch();
  for (const index of [0, 1, 2, 2]) phone.data.exercises.record(set, index, true);
  expect(phone.data.exercises.draftOf('carres')).toBeNull();
  expect(phone.summary().lessons.carres.exercise).toMatchObject({ correct: 2, total: 3 });
  await phone.goOnline();
  for (const device of [phone, await addPhone()])
    expect(device.summary().lessons.carres.exercise).toMatchObject({ correct: 2, total: 3 });
});

test('a review and a plan made offline reach other devices, once', async () => {
  const { phone, addPhone, time } = await createHome();
  const { study, newId } = phone.data;
  const profileId = phone.profileId('Léa');
  const item = { lessonId: 'carres', poolVersion: '00000000', questionId: 'q1', answer: '4', right: true };
  const run = {
    id: newId(),
    profileId,
    kind: 'review',
    items: [item],
    startedAt: time(),
    finishedAt: time(),
  };
  const plan = {
    id: newId(),
    profileId,
    title: 'Contrôle',
    date: '2027-02-01',
    lessonIds: ['carres'],
    createdAt: time(),
    updatedAt: time(),
    deleted: false,
  };
  phone.goOffline();
  for (const title of ['Contrôle', 'Brevet blanc']) {
    study.savePracticeRun(run);
    study.savePlan({ ...plan, title });
  }
  await phone.goOnline();
  expect((await addPhone()).summary()).toMatchObject({
    days: { '2027-01-11': { reviewed: 1 } },
    plans: { [plan.id]: { title: 'Brevet blanc' } },
  });
});
