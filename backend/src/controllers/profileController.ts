// /profiles: the pupils of a family.
import { newProfileSchema, profileChangeSchema, profileSchema, uuidSchema } from '@pupitre/core/schemas';
import { z } from 'zod';
import type { Controller } from '../http/app';
import { changeProfile, createProfile, listProfiles, removeProfile } from '../services/profileService';

const params = z.object({ id: uuidSchema });
const response = { 200: profileSchema };

export const profileController: Controller = (app, context) => {
  app.get('/profiles', { schema: { response: { 200: z.array(profileSchema) } } }, ({ caller }) =>
    listProfiles(context, caller.accountId),
  );

  app.post('/profiles', { schema: { body: newProfileSchema, response } }, ({ caller, body }) =>
    createProfile(context, caller.accountId, body),
  );

  app.patch('/profiles/:id', { schema: { params, body: profileChangeSchema, response } }, (request) =>
    changeProfile(context, request.caller.accountId, request.params.id, request.body),
  );

  app.delete('/profiles/:id', { schema: { params } }, async (request, reply) => {
    await removeProfile(context, request.caller.accountId, request.params.id);
    return reply.code(204).send();
  });
};
