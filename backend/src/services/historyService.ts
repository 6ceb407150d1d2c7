// A profile's history: as a feed of changes for its devices, and whole for an export.
import { ABANDON_AFTER_MS, DAY_MS, type ProgressPage } from '@pupitre/core';
import type { Context } from '../context';
import { toAttempt, toLessonProgress, toPlan, toPracticeRun } from '../dto/workDto';
import {
  type Change,
  CHANGES_A_PAGE,
  deleteMarksBefore,
  findMark,
  leaveMark,
  listChanges,
} from '../repositories/historyRepository';
import { markAbandoned } from '../repositories/workRepository';
import { throwProfileNotFound } from './profileService';

/** Both the revision and the cursor of an empty history. */
const START = '0';
/** A revision, then the token of the mark left there. */
const CURSOR = /^(\d{1,15})\.(.+)$/;
// A device that stays away longer reads its history again from the start.
const MARK_LIFETIME_MS = 120 * DAY_MS;

type Work = Omit<ProgressPage, 'nextCursor' | 'syncCursor' | 'restarted'>;

function sortOut(changes: Change[], now: number): Work {
  const work: Work = { lessons: [], attempts: [], exerciseResults: [], practiceRuns: [], plans: [] };
  for (const { source, row } of changes) {
    if (source === 'lesson_progress') work.lessons.push(toLessonProgress(row));
    else if (source === 'attempts') work.attempts.push(toAttempt(row, now));
    else if (source === 'practice_runs') work.practiceRuns.push(toPracticeRun(row));
    else if (source === 'plans') work.plans.push(toPlan(row));
    else work.exerciseResults.push(...row.results.map((result) => ({ ...result, runId: row.id })));
  }
  return work;
}

export async function readChanges(
  { pool, clock }: Context,
  accountId: string,
  profileId: string,
  sent?: string,
): Promise<ProgressPage> {
  const cursor = sent || START;
  const [, revision = START, token] = CURSOR.exec(cursor) ?? [];
  const mark = (await findMark(pool, accountId, profileId, revision)) ?? throwProfileNotFound();
  const restarted = cursor !== START && token !== mark.token;
  const after = restarted ? START : revision;

  const changes = after === mark.latest ? [] : await listChanges(pool, profileId, after);
  const end = changes.at(-1)?.revision;
  let syncCursor = restarted ? START : cursor;
  if (end)
    syncCursor = `${end}.${(await leaveMark(pool, profileId, end, new Date(clock.now()))) ?? throwProfileNotFound()}`;
  const nextCursor = changes.length < CHANGES_A_PAGE ? null : syncCursor;
  return { ...sortOut(changes, clock.now()), nextCursor, syncCursor, restarted };
}

/** The caller has checked whose profile it is. */
export async function readWholeHistory({ pool, clock }: Context, profileId: string): Promise<Work> {
  const changes: Change[] = [];
  let page: Change[];
  do {
    page = await listChanges(pool, profileId, changes.at(-1)?.revision ?? START);
    changes.push(...page);
  } while (page.length >= CHANGES_A_PAGE);
  return sortOut(changes, clock.now());
}

/** Marks idle attempts as abandoned, and forgets old cursors. No work is ever deleted. */
export async function tidyHistories({ db, clock }: Pick<Context, 'db' | 'clock'>): Promise<void> {
  await markAbandoned(db, new Date(clock.now() - ABANDON_AFTER_MS));
  await deleteMarksBefore(db, new Date(clock.now() - MARK_LIFETIME_MS));
}
