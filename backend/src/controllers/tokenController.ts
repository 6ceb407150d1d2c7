// POST /auth/token and /auth/revoke: the start and the end of a signed-in device.
import formBody from '@fastify/formbody';
import type { ErrorBody } from '@pupitre/core';
import { z } from 'zod';
import type { Controller } from '../http/app';
import { exchangeCode } from '../services/oauthService';
import { revokeToken } from '../services/tokenService';

const field = z.string().min(1).max(2000);
const exchangeSchema = z.object({
  grant_type: field,
  client_id: field,
  code: field,
  code_verifier: field,
  redirect_uri: field,
});

export const tokenController: Controller = async (app, context) => {
  await app.register(formBody);

  app.post(
    '/auth/token',
    { schema: { body: exchangeSchema }, attachValidation: true },
    async (request, reply) => {
      const { 'content-type': type = '', 'content-length': length = '0' } = request.headers;
      const answer = request.validationError
        ? { error: 'invalid_request', error_description: request.validationError.message }
        : await exchangeCode(context, { 'content-type': type, 'content-length': length }, request.body);
      if (!answer.error_description) return answer;
      // A refusal has OAuth's fields, for its clients, and those of every other error of the API.
      const refusal: ErrorBody = { code: 'invalid_request', message: answer.error_description };
      return reply.code(400).send({ ...answer, ...refusal });
    },
  );

  app.post('/auth/revoke', { schema: { body: z.object({ token: field }) } }, async ({ body }) => {
    await revokeToken(context, body.token);
    return {};
  });
};
