// The current server migrates and serves the database of every released version.
import { publishLessons } from '@pupitre/backend';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { version as currentVersion } from '../../package.json';
import { createClient } from '../support/client';
import { createContent } from '../support/content';
import type { TestServer } from '../support/server';
import { loadSavedRelease, SAVED_VERSIONS, startRestoredServer } from './savedReleases';

test('the current version has saved fixtures', () => {
  expect(SAVED_VERSIONS).toContain(currentVersion);
});

describe.each(SAVED_VERSIONS)('a database saved by version %s', (version) => {
  const release = loadSavedRelease(version);
  let server: TestServer;
  let client: ReturnType<typeof createClient>;

  beforeAll(async () => {
    server = await startRestoredServer(release);
    client = createClient(server.url, release.token);
  });
  afterAll(() => server.stop());

  test('exports the same account, purchase, profiles and work', async () => {
    expect((await client.get('/me/export')).body).toMatchObject(release.accountExport);
  });

  test('signs the saved address in to the same account', async () => {
    const { id, email } = release.accountExport.account;
    expect((await server.signIn(email)).accountId).toBe(id);
  });

  test('serves premium content to the subscriber', async () => {
    const { revisionSheetPath } = (await client.get('/lessons/algebre')).body;
    expect((await client.get(revisionSheetPath)).bytes.toString()).toContain('Résumé confidentiel');
  });

  test('finds its lesson by search', async () => {
    expect((await client.get('/search?q=algèbre&grade=4e')).body.results).toMatchObject([
      { lessonId: 'algebre' },
    ]);
  });

  test('accepts a new publication', async () => {
    const content = createContent();
    onTestFinished(content.remove);
    const contentDir = content.write([{ id: 'algebre' }, { id: 'geometrie' }]);
    expect(await publishLessons(server.context.db, { contentDir })).toMatchObject({
      applied: true,
      total: 2,
    });
  });
});
