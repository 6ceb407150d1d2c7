// Runs queued and scheduled jobs until it is stopped.
import { Logger, run } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../db/database';
import { createTasks, CRONTAB } from './tasks';

const JOBS_AT_ONCE = 2;

export async function startWorker(context: Context): Promise<{ stop(): Promise<void> }> {
  // Its own connections, so that jobs never keep a request waiting.
  const pgPool = createPool({ ...context.settings, databasePoolSize: JOBS_AT_ONCE + 1 });
  const runner = await run({
    pgPool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    taskList: createTasks(context),
    crontab: CRONTAB,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error({ err: new Error(message) }, 'A job failed');
    }),
  });
  return { stop: () => runner.stop().finally(() => pgPool.end()) };
}
