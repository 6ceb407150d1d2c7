// The Fastify instance as controllers see it.
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Context } from '../context';
import type { Caller } from '../services/tokenService';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not listed as public. */
    caller: Caller;
  }
}

export type App = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds routes. Each controller has a Fastify scope of its own, so its hooks and plugins cost the others nothing. */
export type Controller = (app: App, context: Context) => void | Promise<void>;
