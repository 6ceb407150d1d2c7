// The real video source: videos that workers render into the media folder.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { StorageSettings } from '../config/settings';
import type { Context } from '../context';
import { ApiError } from '../errors/ApiError';
import { setVideoSeconds } from '../repositories/publicationRepository';
import {
  addRenderJobs,
  type FilmedLesson,
  findFilmedLessons,
  findVideo,
  listVideoSummaries,
  resetVideos,
} from '../repositories/videoRepository';
import { renderLessonVideo, videoKey } from './renderService';
import type { ReadyVideo, VideoSource } from './videoSource';

/** A failure is reported for this long; after that, asking for the video tries again. */
const FAILURE_KEPT_MS = 60_000;

type Storage = Pick<Context, 'db' | 'clock'> & { settings: StorageSettings };

const isPending = (video?: { state: string }) => video?.state === 'queued' || video?.state === 'rendering';

/** Returns the lesson's video, or queues it ahead of the others. */
async function requestVideo(
  { db, clock, settings }: Storage,
  lesson: FilmedLesson,
): Promise<ReadyVideo | 'failed' | null> {
  const key = videoKey(lesson);
  const row = await findVideo(db, key);
  if (row?.result && existsSync(join(settings.mediaDir, row.result.file))) return row.result;
  if (row?.state === 'failed' && clock.now() < row.updated_at.getTime() + FAILURE_KEPT_MS) return 'failed';
  if (!isPending(row)) await resetVideos(db, [key], new Date(clock.now()));
  await addRenderJobs(db, [lesson.id], 'first');
  return null;
}

export async function queueMissingVideos({ db, clock, settings }: Storage): Promise<void> {
  const videosByLesson = new Map((await listVideoSummaries(db)).map((video) => [video.lesson_id, video]));
  const missingVideos = (await findFilmedLessons(db))
    .map(videoKey)
    .map((key) => {
      const video = videosByLesson.get(key.lesson_id);
      return { key, video: video?.recipe === key.recipe ? video : undefined };
    })
    .filter(({ video }) => !video?.file || !existsSync(join(settings.mediaDir, video.file)));
  const keysToReset = missingVideos.filter(({ video }) => !isPending(video)).map(({ key }) => key);
  const lessonIds = missingVideos.map(({ key }) => key.lesson_id);
  await resetVideos(db, keysToReset, new Date(clock.now()));
  await addRenderJobs(db, lessonIds, 'last');
}

export const renderedVideos = ({ mediaDir }: StorageSettings): VideoSource => ({
  folder: mediaDir,
  render: renderLessonVideo,
  async find(context, lesson) {
    const video = await requestVideo(context, lesson);
    if (video === 'failed')
      throw new ApiError('not_found', 'This video could not be prepared. Try again in a minute.');
    // A script that was changed, then changed back, has its old video and a new estimate.
    if (video && video.seconds !== lesson.seconds) await setVideoSeconds(context.db, lesson, video.seconds);
    return video;
  },
});
