// Applies missing migrations, ours and the job queue's. Servers that start together take turns.
import { runMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Database } from './database';
import { withLock } from './lock';
import { migrations } from './migrations';

export const migrate = ({ db, pool }: Database): Promise<void> =>
  withLock(db, 'migrations', async () => {
    await runMigrations({ pgPool: pool });
    const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
