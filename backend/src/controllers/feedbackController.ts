// POST /reports and POST /diagnostics.
import { diagnosticSchema, reportSchema } from '@pupitre/core/schemas';
import { z } from 'zod';
import type { Controller } from '../http/app';
import { recordDiagnostic, recordReport } from '../services/feedbackService';

const response = { 204: z.undefined() };

export const feedbackController: Controller = (app, context) => {
  app.post('/reports', { schema: { body: reportSchema, response } }, async ({ caller, body }, reply) => {
    await recordReport(context, caller.accountId, body);
    return reply.code(204).send();
  });

  app.post(
    '/diagnostics',
    { schema: { body: diagnosticSchema, response } },
    async ({ caller, body }, reply) => {
      await recordDiagnostic(context, caller.accountId, body);
      return reply.code(204).send();
    },
  );
};
