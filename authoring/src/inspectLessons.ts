// Reads many lesson files, on every core when they are enough to repay starting the workers.
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import type { Compilation } from './types';

export type OnProgress = (done: number, total: number) => void;

const MIN_LESSONS_A_WORKER = 20;
const MAX_WORKERS = 4;

async function inWorkers(
  files: readonly string[],
  workers: number,
  onDone: () => void,
): Promise<Compilation[]> {
  const { Tinypool } = await import('tinypool');
  const extension = path.extname(import.meta.url);
  const pool = new Tinypool({
    filename: new URL(`inspectLesson${extension}`, import.meta.url).href,
    name: 'inspectLesson',
    // Processes, since Node 20 applies no loader inside a thread.
    runtime: 'child_process',
    // Parsing makes much short-lived garbage, which a larger young generation collects far less often.
    execArgv: ['--max-semi-space-size=64', ...(extension === '.ts' ? ['--import', 'tsx'] : [])],
    minThreads: workers,
    maxThreads: workers,
  });
  try {
    return await Promise.all(files.map((file): Promise<Compilation> => pool.run(file).finally(onDone)));
  } finally {
    await pool.destroy();
  }
}

/** Results are in the order of `files`. */
export async function inspectLessons(
  files: readonly string[],
  onProgress?: OnProgress,
): Promise<Compilation[]> {
  let done = 0;
  const onDone = () => onProgress?.(++done, files.length);
  const workers = Math.min(
    availableParallelism(),
    MAX_WORKERS,
    Math.floor(files.length / MIN_LESSONS_A_WORKER),
  );
  if (workers > 1) return inWorkers(files, workers, onDone);

  const results: Compilation[] = [];
  for (const file of files) {
    const { inspectLesson } = await import('./inspectLesson');
    results.push(await inspectLesson(file));
    onDone();
    // Lets signals, and a server in the same process, be answered between lessons.
    await setImmediate();
  }
  return results;
}
