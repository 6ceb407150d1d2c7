// Signing in through the real window, the server's page and the mail.
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { openSignIn } from '../../dev/server/testLogin';
import { expect, mailedCode, newAddress, test } from './support/fixtures';

async function openWindow(page: Page, name: string) {
  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name }).click();
  return opened;
}

async function submit(window: Page, label: string, text: string) {
  await window.getByLabel(label).fill(text);
  await window.locator('button.primary').click();
}

test('a new family creates its account with a mailed code', async ({ page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  const email = newAddress();
  await page.goto('/');
  const window = await openWindow(page, 'Create account');
  await expect(window.getByRole('heading')).toHaveText('Create your account');

  await submit(window, 'E-mail address', 'lea.example.org');
  await expect(window.getByRole('alert')).toContainText('Check this address');
  await expect(window.getByLabel('E-mail address')).toHaveValue('lea.example.org');
  await submit(window, 'E-mail address', email);
  await submit(window, '6-digit code', '123');
  await expect(window.getByRole('alert')).toHaveText('The code has 6 digits.');
  await submit(window, '6-digit code', await mailedCode(email));

  await expect(page.getByRole('button', { name: 'Add profile' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Add profile' })).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});

test('closing the page to read the mail is no error, and the code works on reopening', async ({ page }) => {
  const email = newAddress();
  await page.goto('/');
  const first = await openWindow(page, 'Sign in');
  await submit(first, 'E-mail address', email);
  await expect(first.getByText(email)).toBeVisible();
  await first.close();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeEnabled();

  const second = await openWindow(page, 'Sign in');
  await expect(page.getByText("Signing in didn't work")).toBeHidden();
  await submit(second, '6-digit code', await mailedCode(email));
  await expect(page.getByRole('button', { name: 'Add profile' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the server’s pages switch language and are accessible in the ${colorScheme} theme`, async ({
    page,
    baseURL,
  }) => {
    async function expectPage(title: string) {
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    }
    await page.setViewportSize({ width: 320, height: 568 });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto(openSignIn(String(baseURL)).pageUrl);
    await page.getByRole('link', { name: 'Français' }).click();
    await expectPage('Connecte-toi');
    await submit(page, 'Adresse e-mail', newAddress());
    await expectPage('Regarde tes e-mails');
    await page.goto(String(await page.getByRole('link', { name: 'Confidentialité' }).getAttribute('href')));
    await expectPage('Confidentialité');
  });
}
