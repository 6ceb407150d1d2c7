// The web build, as the server hands it out.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../support/server';

const AS_PAGE = { accept: 'text/html' };
const SCRIPT = '/_expo/static/app-1234.js';
const folder = mkdtempSync(join(tmpdir(), 'pupitre-website-'));
const website = join(folder, 'web');

let server: TestServer;
beforeAll(async () => {
  mkdirSync(join(website, '_expo/static'), { recursive: true });
  writeFileSync(join(folder, 'private.txt'), 'private');
  writeFileSync(join(website, 'index.html'), 'the app');
  writeFileSync(join(website, SCRIPT), 'start()');
  writeFileSync(join(website, `${SCRIPT}.gz`), gzipSync('start()'));
  server = await startTestServer({ env: { WEBSITE_DIR: website } });
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/connexion?code=1', '/lecon/pythagore/quiz'])(
  '%s is the app’s page, protected and never stale',
  async (path) => {
    const { body, headers } = await server.anonymous.get(path, AS_PAGE);
    expect(body).toBe('the app');
    expect(headers.get('cache-control')).toContain('max-age=0');
    expect(headers.get('content-security-policy')).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  },
);

test('a script is sent already compressed, to be kept for good', async () => {
  const { body, headers } = await server.anonymous.get(SCRIPT, { 'accept-encoding': 'gzip' });
  expect([body, headers.get('content-encoding')]).toEqual(['start()', 'gzip']);
  expect(headers.get('cache-control')).toContain('immutable');
});

test.each([
  ['/_expo/static/gone.js', AS_PAGE, 'not_found'],
  ['/no-such-route', {}, 'not_found'],
  ['/_expo/static', {}, 'not_found'],
  ['/profiles', AS_PAGE, 'unauthorized'],
  ['/..%2Fprivate.txt', {}, 'invalid_request'],
  ['/a%00.js', {}, 'invalid_request'],
])('%s is an error, not a file', async (path, headers, code) => {
  expect((await server.anonymous.get(path, headers)).body.code).toBe(code);
});
