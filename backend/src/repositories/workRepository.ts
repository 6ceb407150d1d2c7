// Stores pupils' work. Each write is one statement that also checks the owner and takes the profile's next revision.
import {
  type ExerciseRun,
  percent,
  type PracticeRun,
  type ProgressChange,
  type QuizAttempt,
  type RevisionPlan,
} from '@pupitre/core';
import type { Pool } from 'pg';
import type { Db } from '../db/database';
import type { HistoryTables } from '../db/tables/work';

// The profile stays locked until the commit, so its revisions become visible in order and a reader skips none.
const OWNER = `owner as (
  update profiles set revision = revision + 1 where id = $1 and account_id = $2 returning id, revision
)`;

/** `kept` means that what was stored before stands; undefined, that the account has no such profile. */
export type Outcome = 'saved' | 'kept' | undefined;

function ownedWrite(name: string, write: string, followUp = '') {
  const text = `with ${OWNER}, saved as (${write} returning *) ${followUp}
                select case when exists (select from saved) then 'saved' else 'kept' end as outcome from owner`;
  return async (pool: Pool, values: unknown[]) =>
    (await pool.query<{ outcome: Outcome }>({ name, text, values })).rows[0]?.outcome;
}

// An attempt only moves forward: to its submission, to a later activity, to being abandoned, or to more answers.
const writeAttempt = ownedWrite(
  'save-attempt',
  `insert into attempts as stored (profile_id, revision, id, lesson_id, pool_version, question_ids, answers,
     state, score, missed, started_at, last_activity_at, finished_at)
   select id, revision, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13 from owner
   on conflict (profile_id, id) do update set
     revision = excluded.revision, lesson_id = $4, pool_version = $5, question_ids = $6, answers = $7,
     state = $8, score = $9, missed = $10, started_at = least(stored.started_at, $11),
     last_activity_at = $12, finished_at = $13
   where stored.state <> 'submitted' and (
     $8 = 'submitted' or $12 > stored.last_activity_at or stored.state = 'inProgress' and (
       $8 = 'abandoned' or $12 = stored.last_activity_at and $7 @> stored.answers and $7 <> stored.answers))`,
  `, best as (
     insert into lesson_progress as stored (profile_id, revision, lesson_id, best_quiz_pct, last_opened_at)
     select profile_id, revision, lesson_id, $14, started_at from saved where state = 'submitted'
     on conflict (profile_id, lesson_id) do update set revision = excluded.revision, best_quiz_pct = $14
     where $14 > coalesce(stored.best_quiz_pct, -1)
   )`,
);

export function saveAttempt(pool: Pool, accountId: string, attempt: QuizAttempt): Promise<Outcome> {
  const { profileId, id, lessonId, poolVersion, questionIds, answers, state, score, missed } = attempt;
  const quiz = [id, lessonId, poolVersion, questionIds, JSON.stringify(answers), state, score, missed];
  const times = [attempt.startedAt, attempt.lastActivityAt, attempt.finishedAt];
  return writeAttempt(pool, [
    profileId,
    accountId,
    ...quiz,
    ...times,
    Math.round(percent(score, attempt.total)),
  ]);
}

const writeExerciseRun = ownedWrite(
  'save-exercise-run',
  `insert into exercise_runs (profile_id, revision, id, results)
   select id, revision, $3, $4 from owner on conflict do nothing`,
);

export const saveExerciseRun = (pool: Pool, accountId: string, profileId: string, run: ExerciseRun) =>
  writeExerciseRun(pool, [profileId, accountId, run.runId, JSON.stringify(run.results)]);

const writePracticeRun = ownedWrite(
  'save-practice-run',
  `insert into practice_runs (profile_id, revision, id, kind, items, started_at, finished_at)
   select id, revision, $3, $4, $5, $6, $7 from owner on conflict do nothing`,
);

export function savePracticeRun(pool: Pool, accountId: string, run: PracticeRun): Promise<Outcome> {
  const { profileId, id, kind, items, startedAt, finishedAt } = run;
  return writePracticeRun(pool, [
    profileId,
    accountId,
    id,
    kind,
    JSON.stringify(items),
    startedAt,
    finishedAt,
  ]);
}

const writePlan = ownedWrite(
  'save-plan',
  `insert into plans as stored (profile_id, revision, id, title, day, lesson_ids, created_at, updated_at, deleted)
   select id, revision, $3, $4, $5, $6, $7, $8, $9 from owner
   on conflict (profile_id, id) do update set
     revision = excluded.revision, title = $4, day = $5, lesson_ids = $6, created_at = $7, updated_at = $8, deleted = $9
   where not stored.deleted and ($9 or $8 > stored.updated_at)`,
);

export function savePlan(pool: Pool, accountId: string, plan: RevisionPlan): Promise<Outcome> {
  const { profileId, id, title, date, lessonIds, createdAt, updatedAt, deleted } = plan;
  return writePlan(pool, [profileId, accountId, id, title, date, lessonIds, createdAt, updatedAt, deleted]);
}

const SAVE_PROGRESS = `
  with ${OWNER}
  insert into lesson_progress as stored
    (profile_id, revision, lesson_id, video_position_sec, position_at, video_done, sheet_opened, last_opened_at)
  select id, revision, $3, $4, $5, $6, $7, $8 from owner
  on conflict (profile_id, lesson_id) do update set
    revision = excluded.revision,
    video_position_sec = case when ($5, $4) > (coalesce(stored.position_at, '-infinity'), stored.video_position_sec)
                         then $4 else stored.video_position_sec end,
    position_at = greatest(stored.position_at, $5),
    video_done = stored.video_done or $6,
    sheet_opened = stored.sheet_opened or $7,
    last_opened_at = greatest(stored.last_opened_at, $8)
  returning to_json(stored) as merged`;

/** Merges as core's `mergeViewing` does, but under the row's lock. Undefined when the account has no such profile. */
export async function saveProgress(pool: Pool, accountId: string, change: ProgressChange) {
  const { profileId, lessonId, videoPositionSec, positionAt, videoDone, sheetOpened, lastOpenedAt } = change;
  const { rows } = await pool.query<{ merged: HistoryTables['lesson_progress'] }>({
    name: 'save-progress',
    text: SAVE_PROGRESS,
    values: [
      profileId,
      accountId,
      lessonId,
      videoPositionSec,
      positionAt,
      videoDone,
      sheetOpened,
      lastOpenedAt,
    ],
  });
  return rows[0]?.merged;
}

export type RecordTable = Exclude<keyof HistoryTables, 'lesson_progress'>;

export async function findRecord<Table extends RecordTable>(
  pool: Pool,
  table: Table,
  profileId: string,
  id: string,
) {
  const { rows } = await pool.query<HistoryTables[Table]>({
    text: `select * from ${table} where profile_id = $1 and id = $2`,
    values: [profileId, id],
  });
  return rows[0];
}

/** Takes no revision: every reader already sees such an attempt as abandoned. */
export async function markAbandoned(db: Db, idleSince: Date): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ state: 'abandoned' })
    .where('state', '=', 'inProgress')
    .where('last_activity_at', '<', idleSince)
    .execute();
}
