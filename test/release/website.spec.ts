// The production website in Chromium, served by `npm start`.
import type { Page } from '@playwright/test';
import { latestCode, readInbox } from '../../dev/server/testLogin';
import { button, heading, LESSON_ID } from '../e2e/support/lesson';
import { createClient } from '../support/client';
import { newAddress } from '../support/family';
import { expect, test } from './support/fixtures';

/** Returns an API client that uses the bearer token which the app received. */
async function createAccount(page: Page, serverUrl: string, inboxUrl: string) {
  const email = newAddress();
  await page.goto(serverUrl);
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, 'Create account').click()]);
  await popup.getByLabel('E-mail address').fill(email);
  await popup.locator('button.primary').click();
  await expect(popup.getByLabel('6-digit code')).toBeVisible();
  await popup.getByLabel('6-digit code').fill(latestCode(await readInbox(inboxUrl), email));
  await popup.locator('button.primary').click();
  await expect(button(page, 'Add profile')).toBeVisible();
  const { token } = await page.evaluate(() => JSON.parse(localStorage['pupitre/session']));
  return createClient(serverUrl, token);
}

async function addProfile(page: Page) {
  await button(page, 'Add profile').click();
  await page.getByLabel('Name').fill('Léa');
  await page.getByRole('radio', { name: '4e' }).click();
  await button(page, 'Save').click();
}

async function openLesson(page: Page) {
  await button(page, 'Mathématiques').click();
  await page.getByTestId(`lesson-${LESSON_ID}`).click();
  await expect(heading(page, 'La racine carrée')).toBeVisible();
}

async function answerQuizCorrectly(page: Page, questions) {
  for (let number = 1; number <= 10; number++) {
    await expect(page.getByText(`Question ${number} of 10`)).toBeVisible();
    const testId = await page.getByTestId(/^question-/).getAttribute('data-testid');
    const { kind, correct } = questions.find(({ id }) => testId === `question-${id}`);
    if (kind === 'numeric') await page.getByRole('textbox', { name: 'Your answer' }).fill(String(correct));
    else for (const index of correct) await page.getByTestId(`choice-${index}`).click();
    await button(page, /^(Next|Submit)$/).click();
  }
}

test('a new family signs in, reads a lesson and takes its quiz', async ({ page, serverUrl, deployment }) => {
  const api = await createAccount(page, serverUrl, deployment.inboxUrl);
  await addProfile(page);
  await openLesson(page);
  await expect(page.getByTestId('box-retenir').getByRole('img', { name: 'BC² = AB² + AC²' })).toBeVisible();

  await page.getByTestId('segment-quiz').click();
  await button(page, 'Start the quiz').click();
  await answerQuizCorrectly(page, (await api.get(`/questions?poolId=${LESSON_ID}`)).body.questions);

  await expect(page.getByTestId('score')).toContainText('10 out of 10');
  await expect
    .poll(async () => (await api.get('/me/export')).body.profiles[0].attempts)
    .toMatchObject([{ lessonId: LESSON_ID, state: 'submitted', score: 10 }]);
});

test('the paywall does not offer the stand-in store', async ({ page, serverUrl, deployment }) => {
  await createAccount(page, serverUrl, deployment.inboxUrl);
  await addProfile(page);
  await openLesson(page);
  await page.getByTestId('segment-video').click();
  await expect(page.getByText('Purchases are unavailable here.')).toBeVisible();
  await expect(button(page, 'Subscribe')).toHaveCount(0);
});
