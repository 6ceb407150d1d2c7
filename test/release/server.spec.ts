// `npm start` and the operator's commands, from the production build.
import { readInbox, signInByMail } from '../../dev/server/testLogin';
import { LESSON_ID } from '../e2e/support/lesson';
import { actAsFamily, newAddress } from '../support/family';
import { createAddressSettings, runCommand, startServer } from './support/deployment';
import { expect, test } from './support/fixtures';

async function createPremiumFamily(url: string, { inboxUrl, settings }) {
  const family = await actAsFamily(url, await signInByMail(url, newAddress(), () => readInbox(inboxUrl)));
  await runCommand(
    'node',
    ['backend/dist/premium.js', 'grant', family.email, '--until', '2099-01-01'],
    settings,
  );
  return family;
}

for (const [name, value, expectedMessage] of [
  ['DATABASE_URL', '', 'DATABASE_URL is missing.'],
  ['SECRET_KEY', 'changeme', 'SECRET_KEY must be 32 random characters or more'],
  ['PUBLIC_URL', 'http://pupitre.test', 'PUBLIC_URL must use https'],
  ['WEBSITE_DIR', 'missing-directory', 'Run `npm run build`, or set WEBSITE_DIR.'],
]) {
  test(`npm start exits with an error when ${name} is "${value}"`, async ({ deployment }) => {
    const settings = { ...deployment.settings, ...(await createAddressSettings()), [name]: value };
    await expect(runCommand('npm', ['start'], settings)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
}

test('npm start exits with code 0 on SIGTERM', async ({ deployment }) => {
  const server = await startServer({ ...deployment.settings, RUN_WORKER: 'false' });
  expect((await server.stop()).exitCode).toBe(0);
});

test('a revision sheet downloads as a PDF', async ({ deployment, serverUrl }) => {
  const family = await createPremiumFamily(serverUrl, deployment);
  const { revisionSheetPath } = (await family.get(`/lessons/${LESSON_ID}`)).body;
  expect((await family.get(`${revisionSheetPath}/pdf`)).body).toMatch(/^%PDF-/);
});
