// The real server with real videos, and production workers in processes of their own.
import { renderedVideos } from '@pupitre/backend';
import type { Video } from '@pupitre/core';
import { vi } from 'vitest';
import type { LessonDraft } from '../support/content';
import { createClient } from '../support/client';
import { type ServerProcess, startServerProcess } from '../support/processes';
import { startStudyServer } from '../support/study';

export async function openStudio(lessons: LessonDraft[]) {
  const server = await startStudyServer(lessons);
  const { settings, pool } = server.context;
  server.context.videoSource = renderedVideos(settings);
  const family = await server.signIn(undefined, { premium: true });
  const workers: ServerProcess[] = [];

  async function startWorker() {
    const env = {
      DATABASE_URL: settings.databaseUrl,
      MEDIA_DIR: settings.mediaDir,
      RUN_WORKER: 'true',
      DATABASE_POOL_SIZE: '3',
    };
    const worker = await startServerProcess(env);
    workers.push(worker);
    const client = createClient(worker.url, family.token);
    /** Asks again and again, as the player does. */
    const watch = (id: string): Promise<Video> =>
      vi.waitUntil(
        async () => {
          const { status, body } = await client.get(`/lessons/${id}/video`);
          if (status >= 400) throw new Error(body.message);
          return status === 200 && body;
        },
        { timeout: 500_000, interval: 300 },
      );
    return { ...worker, watch };
  }

  return {
    ...server,
    family,
    startWorker,
    mediaDir: settings.mediaDir,
    standing: async (id: string) =>
      (await pool.query('select state, tries from videos where lesson_id = $1', [id])).rows[0],
    stop: () => Promise.all(workers.map((worker) => worker.kill())).then(server.stop),
  };
}

export type Studio = Awaited<ReturnType<typeof openStudio>>;
