// Creates and drops databases on the developer's PostgreSQL server.
import { explainOutage, loadEnvironment, readStorageSettings } from '@pupitre/backend';
import pg from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/pupitre_dev';
const NO_SUCH_DATABASE = '3D000';

export const devDatabaseUrl = (): string =>
  readStorageSettings({ DATABASE_URL: loadEnvironment().DATABASE_URL || DEFAULT_URL }).databaseUrl;

/** The address of another database on the same server. */
export const siblingDatabase = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: name }).href;

const quotedName = (url: string) => pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

async function runOnce(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Runs a statement about a database from outside it. */
export const administer = (url: string, statement: string): Promise<void> =>
  runOnce(siblingDatabase(url, 'postgres'), statement).catch((failure: Error) => {
    throw explainOutage(url, failure);
  });

export const createDatabaseIfMissing = (url: string): Promise<void> =>
  runOnce(url, 'select 1').catch((failure: pg.DatabaseError) => {
    if (failure.code !== NO_SUCH_DATABASE) throw explainOutage(url, failure);
    return administer(url, `create database ${quotedName(url)} encoding 'UTF8' template template0`);
  });

export const dropDatabase = (url: string): Promise<void> =>
  administer(url, `drop database if exists ${quotedName(url)} with (force)`);
