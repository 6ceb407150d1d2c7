// Takes in what pupils do: marks it again, caps its times at their arrival, and answers with what is stored.
import {
  attemptState,
  capAtArrival,
  type ExerciseRun,
  isRight,
  isVideoDone,
  type LessonProgress,
  markQuiz,
  type NewAttempt,
  type NewPracticeRun,
  type PracticeRun,
  type ProgressChange,
  type QuizAttempt,
  type RevisionPlan,
} from '@pupitre/core';
import type { Context } from '../context';
import { toAttempt, toExerciseRun, toLessonProgress, toPlan, toPracticeRun } from '../dto/workDto';
import { ApiError } from '../errors/ApiError';
import {
  findRecord,
  type Outcome,
  type RecordTable,
  saveAttempt,
  saveExerciseRun,
  savePlan,
  savePracticeRun,
  saveProgress,
} from '../repositories/workRepository';
import { findQuestions, findStudiedLesson } from './contentService';
import { throwProfileNotFound } from './profileService';

/** What stands in the place of a write that was not saved. */
async function findKept<Table extends RecordTable>(
  { pool }: Context,
  outcome: Outcome,
  table: Table,
  { profileId, id }: { profileId: string; id: string },
) {
  return (outcome && (await findRecord(pool, table, profileId, id))) ?? throwProfileNotFound();
}

async function markAttempt(context: Context, sent: NewAttempt, now: number): Promise<QuizAttempt> {
  const { id, profileId, lessonId, poolVersion, questionIds, state } = sent;
  if (new Set(questionIds).size < questionIds.length) {
    throw new ApiError('invalid_request', 'questionIds: Must not hold a question twice');
  }
  const asked = questionIds.map(await findQuestions(context, sent, 'questionIds'));
  const answers = Object.fromEntries(
    Object.entries(sent.answers).filter(([key]) => questionIds.includes(key)),
  );
  const submitted = state === 'submitted';
  const { score, missed } = submitted ? markQuiz(asked, answers) : { score: 0, missed: [] };
  const lastActivityAt = capAtArrival(sent.lastActivityAt ?? sent.finishedAt ?? sent.startedAt, now);
  return {
    id,
    profileId,
    lessonId,
    poolVersion,
    questionIds,
    answers,
    state,
    score,
    missed,
    total: asked.length,
    startedAt: capAtArrival(sent.startedAt, now),
    lastActivityAt,
    finishedAt: submitted ? capAtArrival(sent.finishedAt ?? lastActivityAt, now) : null,
  };
}

export async function recordAttempt(
  context: Context,
  accountId: string,
  sent: NewAttempt,
): Promise<QuizAttempt> {
  const now = context.clock.now();
  const attempt = await markAttempt(context, sent, now);
  const outcome = await saveAttempt(context.pool, accountId, attempt);
  if (outcome === 'saved') return { ...attempt, state: attemptState(attempt, now) };
  return toAttempt(await findKept(context, outcome, 'attempts', attempt), now);
}

export async function recordExerciseRun(
  context: Context,
  accountId: string,
  sent: ExerciseRun,
): Promise<ExerciseRun> {
  const now = context.clock.now();
  const { profileId, lessonId } = sent.results[0] ?? throwProfileNotFound();
  await findStudiedLesson(context, lessonId);
  const results = sent.results.map((result) => ({ ...result, doneAt: capAtArrival(result.doneAt, now) }));
  const run = { ...sent, results };
  const outcome = await saveExerciseRun(context.pool, accountId, profileId, run);
  if (outcome === 'saved') return run;
  return toExerciseRun(await findKept(context, outcome, 'exercise_runs', { profileId, id: run.runId }));
}

export async function recordPracticeRun(
  context: Context,
  accountId: string,
  sent: NewPracticeRun,
): Promise<PracticeRun> {
  const now = context.clock.now();
  const items: PracticeRun['items'] = [];
  for (const [index, item] of sent.items.entries()) {
    const question = await findQuestions(context, item, `items.${index}.questionId`);
    items.push({ ...item, right: isRight(question(item.questionId), item.answer) });
  }
  const run = {
    ...sent,
    items,
    startedAt: capAtArrival(sent.startedAt, now),
    finishedAt: capAtArrival(sent.finishedAt, now),
  };
  const outcome = await savePracticeRun(context.pool, accountId, run);
  return outcome === 'saved' ? run : toPracticeRun(await findKept(context, outcome, 'practice_runs', run));
}

export async function recordPlan(
  context: Context,
  accountId: string,
  sent: RevisionPlan,
): Promise<RevisionPlan> {
  const now = context.clock.now();
  const plan = {
    ...sent,
    createdAt: capAtArrival(sent.createdAt, now),
    updatedAt: capAtArrival(sent.updatedAt, now),
  };
  const outcome = await savePlan(context.pool, accountId, plan);
  return outcome === 'saved' ? plan : toPlan(await findKept(context, outcome, 'plans', plan));
}

export async function recordProgress(
  context: Context,
  accountId: string,
  sent: ProgressChange,
): Promise<LessonProgress> {
  const now = context.clock.now();
  const { videoSeconds } = await findStudiedLesson(context, sent.lessonId);
  const videoPositionSec = sent.positionAt ? sent.videoPositionSec : 0;
  const merged = await saveProgress(context.pool, accountId, {
    ...sent,
    videoPositionSec,
    positionAt: sent.positionAt && capAtArrival(sent.positionAt, now),
    videoDone: sent.videoDone || isVideoDone(videoPositionSec, videoSeconds ?? 0),
    lastOpenedAt: capAtArrival(sent.lastOpenedAt, now),
  });
  return toLessonProgress(merged ?? throwProfileNotFound());
}
