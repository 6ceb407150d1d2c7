// The language of a page or a mail: the app's choice, else the browser's, else French.
import type { FastifyRequest } from 'fastify';
import { en } from './locales/en';
import { fr } from './locales/fr';

export const WORDS = { fr, en };
export type Language = keyof typeof WORDS;

export const queryOf = ({ url }: FastifyRequest) => new URLSearchParams(url.replace(/^[^?]*/, ''));

export function languageOf(request: FastifyRequest): Language {
  const wishes = `${queryOf(request).get('ui_locales')} ${request.headers['accept-language']}`.toLowerCase();
  return /(?<![\w-])(fr|en)\b/.exec(wishes)?.[1] === 'en' ? 'en' : 'fr';
}

export const requesterOf = (request: FastifyRequest) => ({ ip: request.ip, language: languageOf(request) });
