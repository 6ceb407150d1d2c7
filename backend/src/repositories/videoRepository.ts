// Lessons that have a video, and where each video stands.
import { type Selectable, sql, type Updateable } from 'kysely';
import { createPool, type Db } from '../db/database';
import type { VideoTables } from '../db/tables/videos';

type VideoRow = Selectable<VideoTables['videos']>;
type VideoKey = Pick<VideoRow, 'lesson_id' | 'recipe'>;

export interface FilmedLesson {
  id: string;
  title: string;
  version: string;
  seconds: number;
}

const filmedLessons = (db: Db) =>
  db.selectFrom('lessons').where('published', '=', true).where('video_version', 'is not', null);

export const findFilmedLessons = (db: Db, ids?: string[]): Promise<FilmedLesson[]> =>
  filmedLessons(db)
    .$if(ids !== undefined, (query) => query.where('id', '=', sql<string>`any(${ids})`))
    .select([
      'id',
      sql<string>`card->>'title'`.as('title'),
      'video_version as version',
      'video_seconds as seconds',
    ])
    .$narrowType<{ version: string; seconds: number }>()
    .execute();

export async function findVideoSource(db: Db, { id, version }: FilmedLesson) {
  const row = await filmedLessons(db)
    .select('video_source')
    .where('id', '=', id)
    .where('video_version', '=', version)
    .executeTakeFirst();
  return row?.video_source;
}

/** A lesson has one waiting job at most: asking again only changes its place in the queue. */
export async function addRenderJob(db: Db, lessonId: string, place: 'first' | 'last'): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      'render_video', ${JSON.stringify({ lessonId })}::json,
      job_key := ${`video ${lessonId}`}, priority := ${place === 'first' ? -1 : 1}
    )
  `.execute(db);
}

export const findVideo = (db: Db, key: VideoKey): Promise<VideoRow | undefined> =>
  db
    .selectFrom('videos')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();

export async function resetVideo(db: Db, key: VideoKey, now: Date): Promise<void> {
  const row: VideoRow = { ...key, state: 'queued', tries: 0, result: null, updated_at: now };
  await db
    .insertInto('videos')
    .values(row)
    .onConflict((conflict) => conflict.column('lesson_id').doUpdateSet(row))
    .execute();
}

/** Changes nothing if the lesson has been corrected meanwhile. */
export async function updateVideo(
  db: Db,
  key: VideoKey,
  changes: Updateable<VideoTables['videos']>,
): Promise<void> {
  await db
    .updateTable('videos')
    .set(changes)
    .where((eb) => eb.and(key))
    .execute();
}

export const listVideos = (db: Db, state: VideoRow['state']) =>
  db
    .selectFrom('videos')
    .select(['lesson_id', sql<string | null>`result->>'file'`.as('file')])
    .where('state', '=', state)
    .execute();

export async function deleteWithdrawnVideos(db: Db): Promise<void> {
  await db.deleteFrom('videos').where('lesson_id', 'not in', filmedLessons(db).select('id')).execute();
}

/** False, with `work` skipped, if the lesson is taken. The lock has a connection of its own, and dies with a killed process. */
export async function withVideoLock(
  databaseUrl: string,
  lessonId: string,
  work: () => Promise<void>,
): Promise<boolean> {
  const pool = createPool({ databaseUrl, databasePoolSize: 1 });
  const client = await pool.connect();
  try {
    const { rowCount } = await client.query('select where pg_try_advisory_lock(hashtextextended($1, 0))', [
      `video ${lessonId}`,
    ]);
    if (rowCount) await work();
    return Boolean(rowCount);
  } finally {
    client.release();
    await pool.end();
  }
}
