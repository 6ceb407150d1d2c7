// GET /health, for load balancers and monitors: the database answers, and there is something to study.
import { ApiError } from '../errors/ApiError';
import type { Controller } from '../http/app';
import { hasPublishedLessons } from '../repositories/publicationRepository';

export const healthController: Controller = (app, { db }) => {
  app.get('/health', async () => {
    if (!(await hasPublishedLessons(db))) throw new ApiError('unavailable', 'No lesson is published yet.');
    return { status: 'ok' };
  });
};
