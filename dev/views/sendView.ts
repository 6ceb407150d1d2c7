// Draws the pages of the dev tools.
import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';
import { readFileSync } from 'node:fs';

const template = (name: string) => readFileSync(new URL(`${name}.mustache`, import.meta.url), 'utf8');

export const sendView = (reply: FastifyReply, view: 'inbox' | 'store', values: object) =>
  reply.type('text/html; charset=utf-8').send(Mustache.render(template(view), values, template));
