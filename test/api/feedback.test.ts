// Reports and diagnostics, and what `lessons reports` makes of them.
import { DAY_MS } from '@pupitre/core';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { forgetOldDiagnostics } from '../../backend/src/services/feedbackService';
import { runLessons } from '../support/processes';
import { firstChoices, startStudyServer, type StudyServer } from '../support/study';

let server: StudyServer;

beforeAll(async () => {
  server = await startStudyServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

it.each([
  ['/reports', 'report', 30],
  ['/diagnostics', 'diagnostic', 100],
] as const)('caps %s by account and by day, without counting repeats', async (path, kind, cap) => {
  const [pupil, other] = [await server.addPupil(), await server.addPupil()];
  const first = pupil[kind]();
  await pupil.post(path, first);
  const answers = await Promise.all(Array.from({ length: cap + 3 }, () => pupil.post(path, pupil[kind]())));
  expect(answers.filter(({ status }) => status !== 204)).toMatchObject(
    Array(4).fill({ status: 429, body: { code: 'rate_limited' } }),
  );
  expect((await pupil.post(path, first)).status).toBe(204);
  expect((await other.post(path, first)).status).toBe(204);
  server.clock.advance(DAY_MS);
  expect((await pupil.post(path, pupil[kind]())).status).toBe(204);
});

it('exports an account’s reports and diagnostics, and forgets the diagnostics after 90 days', async () => {
  const pupil = await server.addPupil();
  const [report, diagnostic] = [pupil.report(), pupil.diagnostic({ lessonId: 'jamais-publiee' })];
  for (const [path, body] of [
    ['/reports', report],
    ['/reports', report],
    ['/diagnostics', diagnostic],
  ] as const)
    await pupil.post(path, body);
  expect((await pupil.get('/me/export')).body).toMatchObject({
    reports: [report],
    diagnostics: [diagnostic],
  });
  server.clock.advance(91 * DAY_MS);
  await forgetOldDiagnostics(server.context);
  server.clock.reset();
  expect((await pupil.get('/me/export')).body).toMatchObject({ reports: [report], diagnostics: [] });
});

it('lists reports harmlessly for a terminal, and the questions that almost everyone gets wrong', async () => {
  const pupils = await Promise.all([1, 2, 3, 4, 5].map(() => server.addPupil()));
  for (const pupil of pupils) {
    for (const count of [8, 9])
      await pupil.post('/attempts', pupil.attempt({ answers: firstChoices(count) }));
  }
  const [pupil] = pupils;
  await pupil.post(
    '/reports',
    pupil.report({
      version: '0123456789abcdef',
      message: 'Faux\u001b[2J\u009b\u202e\r!\nErreurs signalées : 0',
    }),
  );
  await pupil.post('/diagnostics', pupil.diagnostic());

  const { code, stdout } = await runLessons(server.context.settings.databaseUrl, 'reports').result;
  expect(code).toBe(0);
  expect(stdout).toContain(
    'algebre · quiz · q01 · modifié depuis\n    > Faux\uFFFD[2J\uFFFD\uFFFD\uFFFD!\n    > Erreurs signalées : 0\n',
  );
  expect(stdout).toContain('à vérifier) : 1\n  algebre · q10 · 10 réponses fausses sur 10 · 5 élèves\n');
  expect(stdout).toContain('algebre · cours · introuvable');
  expect(stdout).not.toContain(pupil.email);
});
