// A database of its own for one test file.
import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  siblingDatabase,
} from '../../dev/server/databases';

export async function createTestDatabase() {
  const url = siblingDatabase(devDatabaseUrl(), `pupitre_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
