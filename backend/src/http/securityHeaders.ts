// Browser protections for whatever is served as a page.
import helmet from '@fastify/helmet';
import type { App } from './app';

export const SELF = "'self'";
const NONE = "'none'";

/** A page may load only from this server, and what `allowed` adds, as Content-Security-Policy directives. */
export async function protectPages(app: App, allowed: Record<string, string[]>): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        baseUri: [NONE],
        objectSrc: [NONE],
        frameAncestors: [NONE],
        formAction: [SELF],
        ...allowed,
      },
    },
    // The sign-in window hands its result to the window that opened it.
    crossOriginOpenerPolicy: false,
    xFrameOptions: { action: 'deny' },
  });
}
