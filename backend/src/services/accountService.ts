// The account itself: reading it, and deleting it with a fresh mailed code.
import type { Account, ErrorCode } from '@pupitre/core';
import { z } from 'zod';
import type { Context } from '../context';
import { ApiError } from '../errors/ApiError';
import { WORDS } from '../pages/language';
import { deleteAccount, findAccount } from '../repositories/accountRepository';
import { type CodeProblem, redeemCode, type Requester, sendCode, type SendProblem } from './codeService';
import { signInRequired } from './tokenService';

/** Letter case and surrounding spaces make no second account. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const ERROR_CODES: Partial<Record<SendProblem | CodeProblem, ErrorCode>> = {
  tooManyCodes: 'rate_limited',
  tooManyTries: 'rate_limited',
  mailFailed: 'mail_failed',
};

const refusal = (problem: SendProblem | CodeProblem) =>
  new ApiError(ERROR_CODES[problem] ?? 'wrong_code', WORDS.en.problems[problem]);

export async function readAccount({ db, settings }: Context, id: string): Promise<Account> {
  const account = await findAccount(db, id);
  if (!account) throw signInRequired();
  return {
    id,
    authSubject: `mailto:${account.email}`,
    email: account.email,
    createdAt: account.created_at.toISOString(),
    supportEmail: settings.supportEmail,
  };
}

export async function sendDeletionCode(context: Context, id: string, requester: Requester): Promise<void> {
  const { email } = await readAccount(context, id);
  const problem = await sendCode(context, { email, purpose: 'deletion' }, requester);
  if (problem) throw refusal(problem);
}

export async function removeAccount(context: Context, id: string, code: string): Promise<void> {
  const { email } = await readAccount(context, id);
  const problem = await redeemCode(context, { email, purpose: 'deletion' }, code);
  if (problem) throw refusal(problem);
  await deleteAccount(context.db, id);
}
