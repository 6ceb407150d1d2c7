// The website: the app's web build, compressed ahead of time.
import staticFiles from '@fastify/static';
import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import { z } from 'zod';
import type { Controller } from '../http/app';
import { protectPages, SELF } from '../http/securityHeaders';

const NAMED_BY_HASH = /^(_expo\/static|assets)\//;

export const websiteController: Controller = async (app, { settings }) => {
  if (!existsSync(settings.websiteDir)) return;
  await protectPages(app, {
    // React Native Web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:'],
  });
  await app.register(staticFiles, { root: settings.websiteDir, serve: false, preCompressed: true });

  app.get('/*', { schema: { params: z.object({ '*': z.string() }) } }, ({ params, headers }, reply) => {
    const path = params['*'];
    reply.header('vary', 'accept-encoding');
    // Every screen has an address, and all are drawn by the one page.
    const isScreen = path === '' || (extname(path) === '' && headers.accept?.includes('text/html'));
    if (isScreen) return reply.sendFile('index.html');
    return reply.sendFile(path, NAMED_BY_HASH.test(path) ? { maxAge: '1y', immutable: true } : {});
  });
};
