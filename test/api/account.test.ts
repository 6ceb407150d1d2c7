// A family's own data: reading it, exporting it and deleting it.
import { publishLessons } from '@pupitre/backend';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { latestCode, openSignIn } from '../../dev/server/testLogin';
import { createContent } from '../support/content';
import { startTestServer, type TestServer } from '../support/server';

const lessonId = 'fractions';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  const content = createContent();
  await publishLessons(server.context.db, {
    contentDir: content.write([{ id: lessonId, courseOnly: true }]),
  }).finally(content.remove);
});
afterAll(() => server.stop());

async function busyFamily() {
  const family = await server.signIn(undefined, { premium: true });
  const { id: profileId } = await family.addProfile();
  const lastOpenedAt = new Date().toISOString();
  await family.put('/progress', {
    profileId,
    lessonId,
    videoPositionSec: 0,
    videoDone: false,
    sheetOpened: true,
    lastOpenedAt,
  });
  await family.post('/reports', { id: randomUUID(), lessonId, part: 'course', message: 'Une coquille' });
  return { ...family, profileId };
}

async function wholeDatabase() {
  return (await server.context.pool.query("select schema_to_xml('public', false, false, '')::text as rows"))
    .rows[0].rows;
}

test('the export holds everything about the family, and nothing about another', async () => {
  const [family, other] = [await busyFamily(), await busyFamily()];
  const { body, bytes, headers } = await family.get('/me/export');
  expect(headers.get('content-disposition')).toMatch(/^attachment/);
  expect(body).toMatchObject({
    account: { id: family.accountId, email: family.email },
    entitlement: { isPremium: true },
    purchases: [{ planMonths: 1, refunded: false }],
    profiles: [
      {
        name: 'Léa',
        lessons: [{ lessonId, sheetOpened: true }],
        attempts: [],
        exerciseResults: [],
        practiceRuns: [],
        plans: [],
      },
    ],
    reports: [{ message: 'Une coquille' }],
    diagnostics: [],
  });
  expect(bytes.toString()).not.toContain(other.profileId);
});

test('deleting the account takes a code mailed for that purpose', async () => {
  const family = await server.signIn();
  await openSignIn(server.url).askForCode(family.email);
  expect((await family.delete('/me', { code: latestCode(server.mails, family.email) })).body.code).toBe(
    'wrong_code',
  );
  expect((await family.delete('/me')).status).toBe(400);
  expect((await family.get('/me')).status).toBe(200);
});

test('a deleted account leaves nothing of itself, on any device', async () => {
  const [family, other] = [await busyFamily(), await busyFamily()];
  const tablet = await server.signIn(family.email);
  await family.post('/me/deletion-code?ui_locales=en');
  expect(server.mails.at(-1)?.subject).toContain('delete your Pupitre account');
  expect((await family.delete('/me', { code: latestCode(server.mails, family.email) })).status).toBe(204);

  expect((await tablet.get('/me')).status).toBe(401);
  const rows = await wholeDatabase();
  expect(
    [family.email, family.accountId, family.profileId, other.profileId].map((trace) => rows.includes(trace)),
  ).toEqual([false, false, false, true]);
});

test('a deletion code that cannot be mailed is told, and can be asked for again', async () => {
  const family = await server.signIn();
  vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  expect((await family.post('/me/deletion-code')).body.code).toBe('mail_failed');
  expect((await family.post('/me/deletion-code')).status).toBe(204);
});

test('the privacy page is public, in both languages, and says whom to write to', async () => {
  for (const [language, title] of [
    ['fr', 'Confidentialité'],
    ['en', 'Privacy'],
  ]) {
    const { body } = await server.anonymous.get(`/privacy?ui_locales=${language}`);
    expect(body).toContain(`<h1>${title}</h1>`);
    expect(body).toContain('mailto:aide@pupitre.test');
  }
});

test('the server is healthy once a lesson is published', async () => {
  expect((await server.anonymous.get('/health')).status).toBe(200);
});
