// Six-digit codes sent by mail, which prove that someone reads an address.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pupitre/core';
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { withLock } from '../db/lock';
import type { CodePurpose, LimitKind } from '../db/tables/accounts';
import { writeCodeMail } from '../pages/codeMail';
import type { Language } from '../pages/language';
import * as codes from '../repositories/codeRepository';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const TRIES_A_CODE = 5;
const LIMITS: Record<LimitKind, { most: number; windowMs: number }> = {
  codeToAddress: { most: 5, windowMs: HOUR_MS },
  // A whole school may share one IP address.
  codeFromNetwork: { most: 600, windowMs: HOUR_MS },
  wrongTry: { most: 20, windowMs: DAY_MS },
};

interface Recipient {
  email: string;
  purpose: CodePurpose;
}
export interface Requester {
  ip: string;
  language: Language;
}
export type SendProblem = 'tooManyCodes' | 'tooManyTries' | 'mailFailed';
export type CodeProblem = 'unreadableCode' | 'wrongCode' | 'expiredCode' | 'tooManyTries';

// Keyed, since a plain hash of six digits or of an address is undone by trying them all.
const fingerprint = ({ settings }: Context, ...parts: string[]) =>
  createHmac('sha256', settings.secretKey)
    .update(JSON.stringify(['mail-code', ...parts]))
    .digest();

function limitOn(context: Context, tx: Db, kind: LimitKind, subject: string) {
  const key = { kind, subject_hash: fingerprint(context, subject) };
  const now = context.clock.now();
  return {
    isReached: async () => (await codes.countEvents(tx, key, new Date(now))) >= LIMITS[kind].most,
    count: () => codes.insertEvent(tx, { ...key, expires_at: new Date(now + LIMITS[kind].windowMs) }),
  };
}

function reserveSending(context: Context, email: string, ip: string): Promise<SendProblem | string[]> {
  return withLock(context.db, `codes ${email}`, async (tx) => {
    const address = limitOn(context, tx, 'codeToAddress', email);
    const network = limitOn(context, tx, 'codeFromNetwork', ip);
    if (await limitOn(context, tx, 'wrongTry', email).isReached()) return 'tooManyTries';
    if ((await address.isReached()) || (await network.isReached())) return 'tooManyCodes';
    return [await address.count(), await network.count()];
  });
}

/** A mail that could not be sent counts towards no limit, and leaves the previous code good. */
export async function sendCode(
  context: Context,
  { email, purpose }: Recipient,
  { ip, language }: Requester,
): Promise<SendProblem | null> {
  const { db, mailer, clock, log } = context;
  const reserved = await reserveSending(context, email, ip);
  if (typeof reserved === 'string') return reserved;

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.send({ to: email, ...writeCodeMail(language, purpose, code) });
  } catch (err) {
    log.error({ err }, 'A code could not be mailed');
    await codes.deleteEvents(db, reserved);
    return 'mailFailed';
  }
  await codes.saveCode(db, {
    address_hash: fingerprint(context, email),
    purpose,
    code_hash: fingerprint(context, email, code),
    wrong_tries: 0,
    expires_at: new Date(clock.now() + CODE_LIFETIME_MS),
  });
  return null;
}

/** Null when the code was right, which uses it up. */
export async function redeemCode(
  context: Context,
  { email, purpose }: Recipient,
  typed: string,
): Promise<CodeProblem | null> {
  const code = typed.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '');
  if (!/^\d{6}$/.test(code)) return 'unreadableCode';

  return withLock(context.db, `codes ${email}`, async (tx) => {
    const wrongTries = limitOn(context, tx, 'wrongTry', email);
    if (await wrongTries.isReached()) return 'tooManyTries';
    const key = { address_hash: fingerprint(context, email), purpose };
    const stored = await codes.findCode(tx, key, new Date(context.clock.now()));
    if (!stored || stored.wrong_tries >= TRIES_A_CODE) return 'expiredCode';

    if (timingSafeEqual(stored.code_hash, fingerprint(context, email, code))) {
      await codes.deleteCode(tx, key);
      return null;
    }
    await codes.saveCode(tx, { ...stored, wrong_tries: stored.wrong_tries + 1 });
    await wrongTries.count();
    return 'wrongCode';
  });
}

export const forgetExpiredCodes = ({ db, clock }: Context) =>
  codes.deleteExpiredCodes(db, new Date(clock.now()));
