// Pupils' work: the writes that devices queue, and the feed that brings it to the others.
import {
  attemptSchema,
  exerciseRunSchema,
  lessonProgressSchema,
  newAttemptSchema,
  newPracticeRunSchema,
  practiceRunSchema,
  progressChangeSchema,
  progressPageSchema,
  revisionPlanSchema,
  uuidSchema,
} from '@pupitre/core/schemas';
import { z } from 'zod';
import type { Controller } from '../http/app';
import { readChanges } from '../services/historyService';
import {
  recordAttempt,
  recordExerciseRun,
  recordPlan,
  recordPracticeRun,
  recordProgress,
} from '../services/workService';

const feedQuery = z.object({ profileId: uuidSchema, cursor: z.string().max(200).optional() });
const exchange = <Body, Answer>(body: Body, answer: Answer) => ({
  schema: { body, response: { 200: answer } },
});

export const workController: Controller = (app, context) => {
  // These answers hold only checked input and named columns. Checking them again would cost as much as the request.
  app.setSerializerCompiler(() => JSON.stringify);

  app.post('/attempts', exchange(newAttemptSchema, attemptSchema), ({ caller, body }) =>
    recordAttempt(context, caller.accountId, body),
  );
  app.post('/exercise-results', exchange(exerciseRunSchema, exerciseRunSchema), ({ caller, body }) =>
    recordExerciseRun(context, caller.accountId, body),
  );
  app.post('/practice-runs', exchange(newPracticeRunSchema, practiceRunSchema), ({ caller, body }) =>
    recordPracticeRun(context, caller.accountId, body),
  );
  app.put('/plans', exchange(revisionPlanSchema, revisionPlanSchema), ({ caller, body }) =>
    recordPlan(context, caller.accountId, body),
  );
  app.put('/progress', exchange(progressChangeSchema, lessonProgressSchema), ({ caller, body }) =>
    recordProgress(context, caller.accountId, body),
  );
  app.get(
    '/progress',
    { schema: { querystring: feedQuery, response: { 200: progressPageSchema } } },
    ({ caller, query }) => readChanges(context, caller.accountId, query.profileId, query.cursor),
  );
};
