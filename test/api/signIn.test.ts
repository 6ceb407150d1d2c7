// The sign-in page: its codes and their limits.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pupitre/core';
import { randomInt } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { latestCode, openSignIn, postForm } from '../../dev/server/testLogin';
import { newAddress } from '../support/family';
import { startTestServer, type TestServer } from '../support/server';

vi.mock('node:crypto', async (original) => {
  const crypto = await original<{ randomInt: typeof randomInt }>();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ env: { LOG_LEVEL: 'silent' } })));
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const SIGNED_IN = 303;
const otherThan = (code: string) => (code === '111111' ? '222222' : '111111');
const drawNext = (code: number) => vi.mocked(randomInt).mockImplementationOnce(() => code);

function visitor(email = newAddress()) {
  const page = openSignIn(server.url, { ui_locales: 'en' });
  return {
    email,
    page,
    ask: async () => (await page.askForCode(email)).status,
    code: () => latestCode(server.mails, email),
    enter: async (code: string) => (await page.enterCode(email, code)).status,
  };
}

test('a code works once, even when it is entered twice at the same time', async () => {
  const { ask, code, enter } = visitor();
  await ask();
  expect((await Promise.all([enter(code()), enter(code())])).sort()).toEqual([SIGNED_IN, 400]);
});

test('a code may be typed with spaces, and its leading zero counts', async () => {
  const { ask, enter } = visitor();
  drawNext(82_913);
  await ask();
  expect(await enter('82913')).toBe(400);
  expect(await enter(' 082 913 ')).toBe(SIGNED_IN);
});

test.each([
  [10 * MINUTE_MS - 1, SIGNED_IN],
  [10 * MINUTE_MS, 400],
])('a code entered after %i ms gets %i', async (wait, status) => {
  const { ask, code, enter } = visitor();
  server.clock.advance(0);
  await ask();
  server.clock.advance(wait);
  expect(await enter(code())).toBe(status);
});

test.each([
  [4, SIGNED_IN],
  [5, 400],
])('the right code after %i wrong tries made at once gets %i', async (tries, status) => {
  const { ask, code, enter } = visitor();
  await ask();
  await Promise.all(Array.from({ length: tries }, () => enter(otherThan(code()))));
  expect(await enter(code())).toBe(status);
});

test('a new code replaces the old one, and works for no other address', async () => {
  const [lea, tom] = [visitor(), visitor()];
  for (const [who, code] of [
    [lea, 111_111],
    [lea, 222_222],
    [tom, 333_333],
  ] as const) {
    drawNext(code);
    await who.ask();
  }
  expect([await lea.enter('111111'), await tom.enter('222222'), await lea.enter('222222')]).toEqual([
    400,
    400,
    SIGNED_IN,
  ]);
});

test('letter case and surrounding spaces make no second account', async () => {
  const first = await server.signIn('zoe.martin@example.org');
  expect((await server.signIn('  Zoe.Martin@EXAMPLE.org ')).accountId).toBe(first.accountId);
});

test('known and unknown addresses get the same page', async () => {
  const { page } = visitor();
  const pageFor = async (email: string) =>
    (await (await page.askForCode(email)).text()).replaceAll(email, '');
  expect(await pageFor((await server.signIn()).email)).toBe(await pageFor(newAddress()));
});

test('an address gets five codes an hour', async () => {
  const { ask } = visitor();
  expect((await Promise.all(Array.from({ length: 7 }, ask))).sort()).toEqual([
    200, 200, 200, 200, 200, 429, 429,
  ]);
  server.clock.advance(HOUR_MS);
  expect(await ask()).toBe(200);
});

test('an address gets twenty wrong tries a day', async () => {
  const { ask, code, enter } = visitor();
  for (let tries = 0; tries < 20; tries++) {
    if (tries % 4 === 0) await ask();
    expect(await enter(otherThan(code()))).toBe(400);
  }
  expect(await enter(code())).toBe(429);
  server.clock.advance(2 * HOUR_MS);
  expect(await ask()).toBe(429);
  server.clock.advance(DAY_MS);
  await ask();
  expect(await enter(code())).toBe(SIGNED_IN);
});

test('a class of 35 behind one IP address can all sign in', async () => {
  const pupils = await Promise.all(Array.from({ length: 35 }, () => server.signIn()));
  expect(new Set(pupils.map(({ accountId }) => accountId)).size).toBe(35);
});

test('a failed mail is told, uses up no limit and leaves the previous code good', async () => {
  const { email, page, ask, code, enter } = visitor();
  await ask();
  const send = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error('Connection refused'));
  for (let tries = 0; tries < 6; tries++) {
    expect(await (await page.askForCode(email)).text()).toContain('The mail could not be sent');
  }
  send.mockRestore();
  expect(await enter(code())).toBe(SIGNED_IN);
  expect(await ask()).toBe(200);
});

test('a page reopened with no cookie still takes the code already mailed', async () => {
  const { email, ask, code } = visitor();
  await ask();
  const mailed = code();
  const reopened = visitor(email);
  expect(await (await postForm(reopened.page.pageUrl, { step: 'haveCode', email })).text()).toContain(
    '6-digit code',
  );
  expect(await reopened.enter(mailed)).toBe(SIGNED_IN);
});

test('signing in leaves no cookie, so the next sign-in asks for an address', async () => {
  const { email, page, ask, code } = visitor();
  await ask();
  const cookies = (await page.enterCode(email, code())).headers.getSetCookie();
  expect(cookies).toEqual([expect.stringMatching(/^pupitre_address=;.*1970/)]);
});

test.each([
  '"><script>alert(1)</script>',
  'a@example.org, b@example.org',
  'a@example.org\r\nBcc: b@example.org',
  '\0',
  '',
])('the address %j is refused, stays text and gets no mail', async (typed) => {
  const sent = server.mails.length;
  const response = await visitor().page.askForCode(typed);
  expect(response.status).toBe(400);
  expect(await response.text()).not.toContain('<script>alert');
  expect(server.mails).toHaveLength(sent);
});

test.each([
  [{ ui_locales: 'en' }, 'fr-FR', 'sign-in code'],
  [{}, 'de-DE,en-GB;q=0.8,fr;q=0.5', 'sign-in code'],
  [{}, 'de-DE', 'code de connexion'],
])('with %j and a browser in %s, the mail says “%s”', async (query, browser, words) => {
  await postForm(
    openSignIn(server.url, query).pageUrl,
    { step: 'send', email: newAddress() },
    { 'accept-language': browser },
  );
  expect(server.mails.at(-1)?.subject).toContain(words);
});
