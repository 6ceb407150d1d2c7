// GET /sheets/:id/pdf.
import { slugSchema } from '@pupitre/core/schemas';
import { z } from 'zod';
import type { Controller } from '../http/app';
import { printSheet } from '../services/pdfService';

export const pdfController: Controller = (app, context) => {
  app.get(
    '/sheets/:id/pdf',
    { schema: { params: z.object({ id: slugSchema }) } },
    async ({ caller, params }, reply) => {
      const pdf = await printSheet(context, caller, params.id);
      return reply
        .type('application/pdf')
        .header('content-disposition', `attachment; filename="${params.id}.pdf"`)
        .send(pdf);
    },
  );
};
