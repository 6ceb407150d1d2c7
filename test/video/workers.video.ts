import { copyFile, mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { resumeRenders } from '../../backend/src/services/videoUpkeepService';
import { smallClip } from '../../dev/server/smallClip';
import { runLessons } from '../support/processes';
import { openStudio, type Studio } from './studio';

const LESSON = { id: 'algebre' };

let studio: Studio;
const media = () => readdir(studio.mediaDir, { recursive: true });
const lessons = (...args: string[]) => runLessons(studio.context.settings.databaseUrl, ...args).result;

async function publishVideo(section: string) {
  const file = studio.content.fileOf(LESSON);
  await writeFile(file, (await readFile(file, 'utf8')).replace(/# Vidéo[^]*/, `# Vidéo\n\n${section}`));
  expect(await lessons('publish', '--content', studio.content.dir)).toMatchObject({ code: 0 });
}
const publishScenes = () =>
  publishVideo('## Une scène\n\nUne image\n\n> Une phrase assez longue pour durer.\n\n'.repeat(6));

beforeEach(async () => {
  studio = await openStudio([LESSON]);
  await mkdir(studio.mediaDir, { recursive: true });
});
afterEach(() => studio.stop());

it('leaves no half file when its worker is killed, and is rendered by the next one unasked', async () => {
  await publishScenes();
  const doomed = await studio.startWorker();
  await expect.poll(media).toContainEqual(expect.stringMatching(/draft$/));
  await doomed.kill();
  expect(await studio.standing(LESSON.id)).toEqual({ state: 'rendering', tries: 1 });
  expect(await media()).not.toContainEqual(expect.stringMatching(/\.mp4$/));

  await studio.startWorker();
  // What the schedule does every minute.
  await resumeRenders(studio.context);
  await expect.poll(() => studio.standing(LESSON.id)).toEqual({ state: 'ready', tries: 2 });
  expect(await media()).toEqual([expect.stringMatching(/^[0-9a-f]{32}\.mp4$/)]);
});

it('is rendered once, however many workers are asked for it', async () => {
  const workers = await Promise.all([studio.startWorker(), studio.startWorker()]);
  await publishScenes();
  await Promise.all(workers.map((worker) => worker.watch(LESSON.id)));
  expect(await studio.standing(LESSON.id)).toEqual({ state: 'ready', tries: 1 });
  expect(await media()).toHaveLength(1);
});

it("streams a lesson's own MP4 with its captions", async () => {
  const folder = dirname(studio.content.fileOf(LESSON));
  await copyFile(join(smallClip.folder, 'clip.mp4'), join(folder, 'film.mp4'));
  await writeFile(
    join(folder, 'film.vtt'),
    '\ufeffWEBVTT\r\n\r\n00:01.000 --> 00:04.000\r\nBonjour à tous.\r\n',
  );
  await publishVideo('::video{fichier="film.mp4" sous-titres="film.vtt"}\n');
  const video = await (await studio.startWorker()).watch(LESSON.id);
  expect(video).toMatchObject({ seconds: 20, captions: [{ start: 1, end: 4, text: 'Bonjour à tous.' }] });
  expect((await fetch(video.url, { headers: { range: 'bytes=0-9' } })).status).toBe(206);
});

it('is rendered to a file by the lessons command, with progress', async () => {
  const figure = 'id: frise\ntype: frise\nalt: Une frise\nevenements: [{ date: 1789, texte: Révolution }]';
  await publishVideo(
    ['## Une figure', '', '```figure', figure, '```', '', '> Une date à retenir.'].join('\n'),
  );
  const out = join(studio.mediaDir, 'ma vidéo.mp4');
  vi.stubEnv('CONTENT_DIR', studio.content.dir);
  expect(await lessons('video', LESSON.id, '--out', out)).toMatchObject({
    code: 0,
    stderr: expect.stringContaining('100 %'),
  });
  expect((await stat(out)).size).toBeGreaterThan(20_000);
  expect(await media()).toEqual(['ma vidéo.mp4']);
});
