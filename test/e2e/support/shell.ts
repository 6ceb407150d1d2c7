// Steps around the lessons: the tabs, the dialogs, and a quiz result already on the server.
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { createFamily } from './fixtures';
import { LESSON_ID } from './lesson';

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** A row or a card, whose name goes on with its caption. */
export const row = (page: Page, start: string) => page.getByRole('button', { name: new RegExp(`^${start}`) });

/** Submits the lesson's quiz with no answer, which makes it a weak lesson. */
export async function failQuiz(
  family: Awaited<ReturnType<typeof createFamily>>,
  profileId: string,
  submittedAt = new Date(),
) {
  const { version, questions } = (await family.get(`/questions?poolId=${LESSON_ID}`)).body;
  const { status, body } = await family.post('/attempts', {
    id: randomUUID(),
    profileId,
    lessonId: LESSON_ID,
    poolVersion: version,
    questionIds: questions.slice(0, 10).map(({ id }) => id),
    answers: {},
    startedAt: submittedAt,
    finishedAt: submittedAt,
    state: 'submitted',
  });
  expect(status).toBe(200);
  return body;
}
