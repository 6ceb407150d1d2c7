// The in-memory store of pupils' work, and its change feed. Marking and merging are core's.
import {
  attemptState,
  capAtArrival,
  isRight,
  isVideoDone,
  markQuiz,
  mergePlan,
  mergeViewing,
  percent,
  type LessonProgress,
  type ProgressChange,
  type ProgressPage,
  type Question,
  type QuizAttempt,
} from '@pupitre/core';
import {
  diagnosticSchema,
  exerciseRunSchema,
  newAttemptSchema,
  newPracticeRunSchema,
  progressChangeSchema,
  reportSchema,
  revisionPlanSchema,
} from '@pupitre/core/schemas';
import { findProfile } from './accountRoutes';
import { findEdition } from './contentRoutes';
import { entitlementOf, refuse, type Call, type Family, type Ledger, type Routes, type State } from './state';

const REVISIONS_A_PAGE = 200;

function ledgerOf(family: Family, profileId: string | undefined): Ledger {
  const { id } = findProfile(family, profileId);
  const ledger = family.ledgers.get(id) ?? {
    revision: 0,
    lessons: new Map(),
    attempts: new Map(),
    exerciseRuns: new Map(),
    practiceRuns: new Map(),
    plans: new Map(),
  };
  family.ledgers.set(id, ledger);
  return ledger;
}

/** Stores what `merge` makes of the record held, as a change unless it is that same record. */
function enter<T>(ledger: Ledger, table: Map<string, [number, T]>, id: string, merge: (held?: T) => T): T {
  const held = table.get(id)?.[1];
  const record = merge(held);
  if (record !== held) table.set(id, [++ledger.revision, record]);
  return record;
}

function findQuestion(state: State, seen: { lessonId: string; poolVersion: string }, id: string): Question {
  const { pool } = findEdition(state, seen.lessonId, seen.poolVersion);
  return pool?.questions.find((question) => question.id === id) ?? refuse(400, 'invalid_request');
}

const saveProgress = (ledger: Ledger, change: ProgressChange, quizPct?: number): LessonProgress =>
  enter(ledger, ledger.lessons, change.lessonId, (held) => {
    const best = held?.bestQuizPct ?? null;
    return {
      ...change,
      ...mergeViewing(held ?? change, change),
      bestQuizPct: quizPct === undefined ? best : Math.max(best ?? 0, Math.round(quizPct)),
    };
  });

function saveAttempt({ state, family, body }: Call): QuizAttempt {
  const sent = newAttemptSchema.parse(body);
  const { profileId, lessonId } = sent;
  const asked = sent.questionIds.map((id) => findQuestion(state, sent, id));
  const ledger = ledgerOf(family, profileId);
  const startedAt = capAtArrival(sent.startedAt, state.now());
  const lastActivityAt = capAtArrival(sent.lastActivityAt ?? sent.finishedAt ?? startedAt, state.now());
  const stored = enter(ledger, ledger.attempts, sent.id, (held) => {
    if (held?.state === 'submitted') return held;
    const unmarked = {
      ...sent,
      startedAt,
      lastActivityAt,
      finishedAt: null,
      score: 0,
      total: asked.length,
      missed: [],
    };
    if (sent.state !== 'submitted') return unmarked;
    const marks = markQuiz(asked, sent.answers);
    const opened = {
      profileId,
      lessonId,
      videoPositionSec: 0,
      videoDone: false,
      sheetOpened: false,
      lastOpenedAt: startedAt,
    };
    saveProgress(ledger, opened, percent(marks.score, marks.total));
    return {
      ...unmarked,
      ...marks,
      finishedAt: capAtArrival(sent.finishedAt ?? lastActivityAt, state.now()),
    };
  });
  return { ...stored, state: attemptState(stored, state.now()) };
}

function changesOf(state: State, ledger: Ledger, after: number, until: number) {
  const list = <T>(table: Map<string, [number, T]>) =>
    [...table.values()]
      .filter(([revision]) => revision > after && revision <= until)
      .sort(([a], [b]) => a - b)
      .map(([, record]) => record);
  return {
    lessons: list(ledger.lessons),
    attempts: list(ledger.attempts).map((attempt) => ({
      ...attempt,
      state: attemptState(attempt, state.now()),
    })),
    exerciseResults: list(ledger.exerciseRuns).flatMap(({ runId, results }) =>
      results.map((result) => ({ ...result, runId })),
    ),
    practiceRuns: list(ledger.practiceRuns),
    plans: list(ledger.plans),
  };
}

export const workRoutes: Routes = {
  'POST /attempts': saveAttempt,

  'POST /exercise-results': ({ state, family, body }) => {
    const { runId, results: sent } = exerciseRunSchema.parse(body);
    findEdition(state, sent[0]?.lessonId);
    const ledger = ledgerOf(family, sent[0]?.profileId);
    const results = sent.map((result) => ({ ...result, doneAt: capAtArrival(result.doneAt, state.now()) }));
    return enter(ledger, ledger.exerciseRuns, runId, (held) => held ?? { runId, results });
  },

  'POST /practice-runs': ({ state, family, body }) => {
    const sent = newPracticeRunSchema.parse(body);
    const items = sent.items.map((item) => ({
      ...item,
      right: isRight(findQuestion(state, item, item.questionId), item.answer),
    }));
    const ledger = ledgerOf(family, sent.profileId);
    const times = {
      startedAt: capAtArrival(sent.startedAt, state.now()),
      finishedAt: capAtArrival(sent.finishedAt, state.now()),
    };
    return enter(ledger, ledger.practiceRuns, sent.id, (held) => held ?? { ...sent, ...times, items });
  },

  'PUT /plans': ({ state, family, body }) => {
    const sent = revisionPlanSchema.parse(body);
    const ledger = ledgerOf(family, sent.profileId);
    return enter(ledger, ledger.plans, sent.id, (held) =>
      mergePlan(held, { ...sent, updatedAt: capAtArrival(sent.updatedAt, state.now()) }),
    );
  },

  'PUT /progress': ({ state, family, body }) => {
    const sent = progressChangeSchema.parse(body);
    const { videoSeconds } = findEdition(state, sent.lessonId).lesson;
    return saveProgress(ledgerOf(family, sent.profileId), {
      ...sent,
      positionAt: sent.positionAt && capAtArrival(sent.positionAt, state.now()),
      videoDone:
        sent.videoDone || isVideoDone(sent.positionAt ? sent.videoPositionSec : 0, videoSeconds ?? 0),
      lastOpenedAt: capAtArrival(sent.lastOpenedAt, state.now()),
    });
  },

  'GET /progress': ({ state, family, query: { profileId, cursor } }): ProgressPage => {
    const ledger = ledgerOf(family, profileId);
    const [epoch, revision] = cursor ? cursor.split('.').map(Number) : [state.epoch];
    const restarted = epoch !== state.epoch;
    const after = restarted ? 0 : (revision ?? 0);
    const until = Math.min(after + REVISIONS_A_PAGE, ledger.revision);
    const syncCursor = `${state.epoch}.${until}`;
    return {
      ...changesOf(state, ledger, after, until),
      restarted,
      syncCursor,
      nextCursor: until < ledger.revision ? syncCursor : null,
    };
  },

  'POST /reports': ({ family, body }) => {
    const report = reportSchema.parse(body);
    family.reports.set(report.id, report);
  },

  'POST /diagnostics': ({ family, body }) => {
    const diagnostic = diagnosticSchema.parse(body);
    family.diagnostics.set(diagnostic.id, diagnostic);
  },

  'GET /me/export': (call) => ({
    account: call.family.account,
    entitlement: entitlementOf(call),
    profiles: call.family.profiles.map((profile) => ({
      ...profile,
      ...changesOf(call.state, ledgerOf(call.family, profile.id), 0, Infinity),
    })),
    reports: [...call.family.reports.values()],
  }),
};
