// Bearer tokens and authorization codes. Only their hashes are stored.
import type { Selectable } from 'kysely';
import { hash } from 'node:crypto';
import type { Pool } from 'pg';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

const digest = (secret: string) => hash('sha256', secret, 'buffer');

interface BearerRow {
  account_id: string;
  premium: boolean | null;
  renew: boolean;
}

/** The one query that every signed-in request makes. */
export async function findBearer(pool: Pool, token: string, now: number, renewBefore: number) {
  const { rows } = await pool.query<BearerRow>({
    name: 'find-bearer',
    text: `select account_id, premium_until > to_timestamp($2) as premium, expires_at < to_timestamp($3) as renew
           from tokens join accounts on accounts.id = account_id
           where token_hash = $1 and expires_at > to_timestamp($2)`,
    values: [digest(token), now / 1000, renewBefore / 1000],
  });
  return rows[0];
}

export async function insertToken(db: Db, token: string, accountId: string, expiresAt: Date) {
  await db
    .insertInto('tokens')
    .values({ token_hash: digest(token), account_id: accountId, expires_at: expiresAt })
    .execute();
}

export async function extendToken(db: Db, token: string, expiresAt: Date) {
  await db
    .updateTable('tokens')
    .set({ expires_at: expiresAt })
    .where('token_hash', '=', digest(token))
    .execute();
}

export async function deleteToken(db: Db, token: string) {
  await db.deleteFrom('tokens').where('token_hash', '=', digest(token)).execute();
}

type Authorization = Omit<Selectable<Tables['authorization_codes']>, 'code_hash'>;

export async function insertAuthorization(db: Db, code: string, authorization: Authorization) {
  await db
    .insertInto('authorization_codes')
    .values({ ...authorization, code_hash: digest(code) })
    .execute();
}

/** Deletes as it reads, so that of two racing exchanges only one gets it. */
export function takeAuthorization(db: Db, code: string): Promise<Authorization | undefined> {
  return db
    .deleteFrom('authorization_codes')
    .where('code_hash', '=', digest(code))
    .returningAll()
    .executeTakeFirst();
}

export async function deleteExpiredTokens(db: Db, now: Date) {
  await db.deleteFrom('tokens').where('expires_at', '<=', now).execute();
  await db.deleteFrom('authorization_codes').where('expires_at', '<=', now).execute();
}
