// Loads the fixtures that saveFixtures.ts wrote for each released version.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { createTestDatabase } from '../support/database';
import { startTestServer } from '../support/server';

const FIXTURES_DIRECTORY = join(import.meta.dirname, 'fixtures');

export const SAVED_VERSIONS = readdirSync(FIXTURES_DIRECTORY);

export function loadSavedRelease(version: string) {
  const directory = join(FIXTURES_DIRECTORY, version);
  const readFixture = (name: string) => readFileSync(join(directory, name), 'utf8');
  const account = JSON.parse(readFixture('account.json'));
  return {
    token: account.token,
    accountExport: account.export,
    savedAt: Date.parse(account.export.exportedAt),
    databaseDump: readFixture('database.sql'),
    deviceEntries: Object.entries<string>(JSON.parse(readFixture('device.json'))),
    storePublicKeyFile: join(directory, 'store-public.pem'),
  };
}

/** Starts the current server on the restored database, with its clock at `release.savedAt`. */
export async function startRestoredServer(release: ReturnType<typeof loadSavedRelease>) {
  const database = await createTestDatabase();
  const client = new pg.Client({ connectionString: database.url });
  await client.connect();
  await client.query(release.databaseDump).finally(() => client.end());

  const server = await startTestServer({
    env: { DATABASE_URL: database.url, STORE_PUBLIC_KEYS: release.storePublicKeyFile },
  });
  server.clock.set(release.savedAt);
  return { ...server, stop: () => server.stop().finally(database.drop) };
}
