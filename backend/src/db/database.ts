// The connection to PostgreSQL: Kysely for most queries, the pool itself for named prepared statements.
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { StorageSettings } from '../config/settings';
import { migrate } from './migrate';
import { explainOutage } from './outage';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  pool: pg.Pool;
}

type DatabaseSettings = Pick<StorageSettings, 'databaseUrl' | 'databasePoolSize'>;

export function createPool({ databaseUrl, databasePoolSize }: DatabaseSettings): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
  });
  // The pool replaces a broken connection and its query fails by itself; unheard, the event would end the process.
  const heard = () => undefined;
  return pool.on('error', heard).on('connect', (client) => client.on('error', heard));
}

/** Connects and brings the tables up to date. Close it with `db.destroy()`. */
export async function openDatabase(settings: DatabaseSettings): Promise<Database> {
  const pool = createPool(settings);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await pool.query('select 1').catch((failure: Error) => {
      throw explainOutage(settings.databaseUrl, failure);
    });
    await migrate({ db, pool });
  } catch (error) {
    await pool.end();
    throw error;
  }
  return { db, pool };
}
