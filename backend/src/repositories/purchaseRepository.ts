// What the store has said of each purchase.
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';

export type PurchaseRow = Tables['purchases'];

export const findPurchase = (db: Db, id: string): Promise<PurchaseRow | undefined> =>
  db.selectFrom('purchases').selectAll().where('original_transaction_id', '=', id).executeTakeFirst();

/** The one that runs longest comes first, and refunded ones last. */
export const findPurchases = (db: Db, accountId: string): Promise<PurchaseRow[]> =>
  db
    .selectFrom('purchases')
    .selectAll()
    .where('account_id', '=', accountId)
    .orderBy('refunded')
    .orderBy('expires_at', 'desc')
    .execute();

export async function savePurchase(db: Db, purchase: PurchaseRow) {
  await db
    .insertInto('purchases')
    .values(purchase)
    .onConflict((conflict) => conflict.column('original_transaction_id').doUpdateSet(purchase))
    .execute();
}
