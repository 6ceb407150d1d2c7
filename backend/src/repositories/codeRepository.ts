// Mailed codes, and the events that their limits count.
import type { Insertable } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

type MailCode = Tables['mail_codes'];
type CodeKey = Pick<MailCode, 'address_hash' | 'purpose'>;
type LimitEvent = Insertable<Tables['limit_events']>;

export const findCode = (db: Db, key: CodeKey, now: Date) =>
  db
    .selectFrom('mail_codes')
    .selectAll()
    .where((row) => row.and(key))
    .where('expires_at', '>', now)
    .forUpdate()
    .executeTakeFirst();

export async function saveCode(db: Db, code: MailCode) {
  await db
    .insertInto('mail_codes')
    .values(code)
    .onConflict((conflict) => conflict.columns(['address_hash', 'purpose']).doUpdateSet(code))
    .execute();
}

export async function deleteCode(db: Db, key: CodeKey) {
  await db
    .deleteFrom('mail_codes')
    .where((row) => row.and(key))
    .execute();
}

export async function countEvents(db: Db, key: Pick<LimitEvent, 'subject_hash' | 'kind'>, now: Date) {
  const { count } = await db
    .selectFrom('limit_events')
    .select(({ fn }) => fn.countAll().as('count'))
    .where((row) => row.and(key))
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow();
  return Number(count);
}

export async function insertEvent(db: Db, event: LimitEvent): Promise<string> {
  const { id } = await db.insertInto('limit_events').values(event).returning('id').executeTakeFirstOrThrow();
  return id;
}

export async function deleteEvents(db: Db, ids: string[]) {
  await db.deleteFrom('limit_events').where('id', 'in', ids).execute();
}

export async function deleteExpiredCodes(db: Db, now: Date) {
  await db.deleteFrom('mail_codes').where('expires_at', '<=', now).execute();
  await db.deleteFrom('limit_events').where('expires_at', '<=', now).execute();
}
