// The server's own pages, sign-in and privacy, with their style and font.
import staticFiles from '@fastify/static';
import type { FastifyError } from 'fastify';
import { toApiError } from '../errors/handleError';
import type { Controller } from '../http/app';
import { protectPages, SELF } from '../http/securityHeaders';
import { ASSET_FOLDERS } from '../pages/files';
import { showPrivacy, showProblem } from '../pages/pages';
import { redirectUris } from '../services/oauthService';
import { signInController } from './signInController';

function policySource(uri: string): string {
  const { origin, protocol } = new URL(uri);
  return origin === 'null' ? protocol : origin;
}

export const pageController: Controller = async (app, context) => {
  // Browsers also check a form's last redirect, the one back to the app.
  await protectPages(app, { formAction: [SELF, ...redirectUris(context.settings).map(policySource)] });
  await app.register(staticFiles, { root: ASSET_FOLDERS, prefix: '/page-assets/', maxAge: '1h' });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, code, message } = toApiError(error, request);
    reply.code(status);
    if (!request.headers.accept?.includes('text/html')) return { code, message };
    return showProblem(reply, status < 500 ? 'badLink' : 'unavailable');
  });

  app.get('/privacy', (_request, reply) => showPrivacy(reply, context.settings.supportEmail));
  await signInController(app, context);
};
