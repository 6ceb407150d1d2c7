// Scheduled care of videos: picks up interrupted renders, and removes files that no lesson uses.
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@pupitre/core';
import type { Context } from '../context';
import { addRenderJobs, deleteWithdrawnVideos, listVideoSummaries } from '../repositories/videoRepository';

const OUR_FILES = /^([0-9a-f]{32}\.mp4|\.work-.+)$/;

/** A render that is still running holds its lock, and its new job ends at once. */
export async function resumeRenders({ db }: Context): Promise<void> {
  const renders = (await listVideoSummaries(db)).filter(({ state }) => state === 'rendering');
  await addRenderJobs(
    db,
    renders.map((video) => video.lesson_id),
    'first',
  );
}

export async function removeOldMedia({ db, clock, settings: { mediaDir } }: Context): Promise<void> {
  await deleteWithdrawnVideos(db);
  const used = new Set((await listVideoSummaries(db)).map(({ file }) => file));
  await mkdir(mediaDir, { recursive: true });
  for (const name of await readdir(mediaDir)) {
    if (!OUR_FILES.test(name) || used.has(name)) continue;
    const path = join(mediaDir, name);
    // A recent file may be that of a render in progress.
    if ((await stat(path)).mtimeMs < clock.now() - DAY_MS) await rm(path, { recursive: true, force: true });
  }
}
