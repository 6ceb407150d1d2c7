// The real video source: videos that workers render into the media folder.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { StorageSettings } from '../config/settings';
import type { Context } from '../context';
import { ApiError } from '../errors/ApiError';
import { setVideoSeconds } from '../repositories/publicationRepository';
import {
  addRenderJob,
  type FilmedLesson,
  findFilmedLessons,
  findVideo,
  resetVideo,
} from '../repositories/videoRepository';
import { renderLessonVideo, videoKey } from './renderService';
import type { ReadyVideo, VideoSource } from './videoSource';

/** A failure is reported for this long; after that, asking for the video tries again. */
const FAILURE_KEPT_MS = 60_000;

type Storage = Pick<Context, 'db' | 'clock'> & { settings: StorageSettings };

/** Gives the lesson's video, or queues it. */
async function request(
  { db, clock, settings }: Storage,
  lesson: FilmedLesson,
  place: 'first' | 'last',
): Promise<ReadyVideo | 'failed' | null> {
  const key = videoKey(lesson);
  const row = await findVideo(db, key);
  if (row?.result && existsSync(join(settings.mediaDir, row.result.file))) return row.result;
  if (row?.state === 'failed' && clock.now() < row.updated_at.getTime() + FAILURE_KEPT_MS) return 'failed';
  if (row?.state !== 'queued' && row?.state !== 'rendering') await resetVideo(db, key, new Date(clock.now()));
  await addRenderJob(db, lesson.id, place);
  return null;
}

export async function queueMissingVideos(storage: Storage): Promise<void> {
  for (const lesson of await findFilmedLessons(storage.db)) await request(storage, lesson, 'last');
}

export const renderedVideos = ({ mediaDir }: StorageSettings): VideoSource => ({
  folder: mediaDir,
  render: renderLessonVideo,
  async find(context, lesson) {
    const video = await request(context, lesson, 'first');
    if (video === 'failed')
      throw new ApiError('not_found', 'This video could not be prepared. Try again in a minute.');
    // A script that was changed, then changed back, has its old video and a new estimate.
    if (video && video.seconds !== lesson.seconds) await setVideoSeconds(context.db, lesson, video.seconds);
    return video;
  },
});
