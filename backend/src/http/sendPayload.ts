// Sends ready-made JSON in the best encoding that the client accepts, or 304 if it already has it.
import { Negotiator } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Library } from '../library/library';
import type { Encoding, Payload } from '../library/payloadCache';

const encodings = new Negotiator<Encoding>({
  supportedValues: ['br', 'gzip', 'identity'],
  cache: new LRUCache<string, string>({ max: 100 }),
});

export async function sendPayload(library: Library, reply: FastifyReply, payload: Payload): Promise<void> {
  const { headers } = reply.request;
  const encoding = encodings.negotiate(headers['accept-encoding'] ?? 'identity') ?? 'identity';
  const bytes = await library.encode(payload, encoding);
  const tag = `"${payload.tag}"`;
  const vary = reply.getHeader('vary');

  // `no-cache` makes a browser ask each time, so that its copy passes the gate too.
  reply
    .header('cache-control', 'private, no-cache')
    .header('etag', `W/${tag}`)
    .header('vary', vary ? `${vary}, Accept-Encoding` : 'Accept-Encoding');
  if (headers['if-none-match']?.includes(tag)) return void reply.code(304).send();
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  reply.type('application/json; charset=utf-8').send(bytes);
}
