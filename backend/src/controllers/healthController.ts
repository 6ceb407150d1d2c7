// GET /health, for load balancers and monitors: the database answers, and there is something to study.
import { ApiError } from '../errors/ApiError';
import type { Controller } from '../http/app';

export const healthController: Controller = (app, { pool, library }) => {
  app.get('/health', async () => {
    await pool.query('select 1');
    const lessons = await library.find((catalogue) => catalogue.lessons.size || undefined);
    if (!lessons) throw new ApiError('unavailable', 'No lesson is published yet.');
    return { status: 'ok', lessons };
  });
};
