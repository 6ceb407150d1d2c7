// Security headers of the API and of the server's own pages. website.test.ts covers the website.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openSignIn } from '../../dev/server/testLogin';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each([
  ['sign-in', openSignIn('').pageUrl],
  ['invalid link', '/auth/authorize'],
  ['privacy', '/privacy'],
])('the %s page has the browser security headers', async (_name, path) => {
  const { headers } = await server.anonymous.get(path, { accept: 'text/html' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/default-src 'self'.*frame-ancestors 'none'/),
    'strict-transport-security': expect.stringContaining('max-age='),
    'referrer-policy': 'no-referrer',
    'x-frame-options': 'DENY',
  });
});

test('an API response forbids caching and content sniffing', async () => {
  const family = await server.signIn();
  const { headers } = await family.get('/me');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});
