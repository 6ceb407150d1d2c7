// A transaction that waits for any other of the same name, on any server.
import { sql } from 'kysely';
import type { Db } from './database';

export function withLock<Result>(db: Db, name: string, run: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
    return run(tx);
  });
}
