// Who has premium, from the store's receipts and an operator's gifts.
import type { Entitlement } from '@pupitre/core';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { withLock } from '../db/lock';
import { ApiError } from '../errors/ApiError';
import { findAccount, lockAccount, updateAccount } from '../repositories/accountRepository';
import {
  findPurchase,
  findPurchases,
  type PurchaseRow,
  savePurchase,
} from '../repositories/purchaseRepository';
import type { Purchase } from './receiptVerifier';

type Storage = Pick<Context, 'db' | 'clock'>;

const isActive = (purchase: PurchaseRow, now: number) =>
  !purchase.refunded && purchase.expires_at.getTime() > now;

/** A subscription between two renewals is still its owner's; one that has ended may be bought again by anyone. */
const isHeld = (purchase: PurchaseRow, now: number) => purchase.will_renew || isActive(purchase, now);

/** The store's latest word stands, so an old receipt neither shortens a subscription nor undoes a refund. */
const supersedes = (told: PurchaseRow, stored: PurchaseRow) =>
  told.refunded ? told.signed_at >= stored.signed_at : told.signed_at > stored.signed_at;

const toRow = (purchase: Purchase, accountId: string): PurchaseRow => ({
  original_transaction_id: purchase.originalTransactionId,
  account_id: accountId,
  plan_months: purchase.planMonths,
  expires_at: new Date(purchase.expiresAt),
  will_renew: purchase.willRenew && !purchase.refunded,
  refunded: purchase.refunded,
  signed_at: new Date(purchase.signedAt),
});

export const listPurchases = async ({ db }: Storage, accountId: string): Promise<Purchase[]> =>
  (await findPurchases(db, accountId)).map((row) => ({
    originalTransactionId: row.original_transaction_id,
    planMonths: row.plan_months,
    expiresAt: row.expires_at.toISOString(),
    willRenew: row.will_renew,
    refunded: row.refunded,
    signedAt: row.signed_at.toISOString(),
  }));

/** Brings `premium_until`, which every request reads, in line with the purchases and the gift. */
async function settlePremium(tx: Db, accountId: string) {
  const granted = (await lockAccount(tx, accountId))?.granted_until ?? null;
  const [purchase] = await findPurchases(tx, accountId);
  const paid = purchase && !purchase.refunded ? purchase.expires_at : null;
  await updateAccount(tx, accountId, {
    premium_until: paid && (!granted || paid > granted) ? paid : granted,
  });
}

export async function readEntitlement({ db, clock }: Storage, accountId: string): Promise<Entitlement> {
  const now = clock.now();
  const until = (await findAccount(db, accountId))?.premium_until;
  const [best] = await findPurchases(db, accountId);
  const isGift = until && (!best || best.refunded || until > best.expires_at);
  const purchase = isGift ? undefined : best;
  const isPremium = (until?.getTime() ?? 0) > now;
  return {
    accountId,
    isPremium,
    planMonths: purchase?.plan_months ?? null,
    // A refunded purchase ended when the store said so.
    expiresAt: (until ?? purchase?.signed_at)?.toISOString() ?? null,
    willRenew: isPremium && purchase?.will_renew === true,
    originalTransactionId: purchase?.original_transaction_id ?? null,
    lastVerifiedAt: new Date(now).toISOString(),
  };
}

export async function redeemReceipt(
  context: Context,
  accountId: string,
  receipt: string,
): Promise<Entitlement> {
  const purchase = await context.receiptVerifier.verify(receipt);
  if (!purchase) throw new ApiError('invalid_receipt', 'receipt: Was not issued by the store');
  const told = toRow(purchase, accountId);
  const now = context.clock.now();

  // A renewal or a refund is recorded whoever brings it, but only for the purchase's owner.
  const saved = await withLock(context.db, `purchase ${purchase.originalTransactionId}`, async (tx) => {
    const stored = (await findPurchase(tx, purchase.originalTransactionId)) ?? told;
    const latest = supersedes(told, stored) ? told : stored;
    const boughtAgain = !isHeld(stored, now) && isActive(latest, now);
    const row = { ...latest, account_id: boughtAgain ? accountId : (stored.account_id ?? accountId) };
    await savePurchase(tx, row);
    await settlePremium(tx, row.account_id);
    return row;
  });
  if (saved.account_id !== accountId && isActive(saved, now)) {
    throw new ApiError('receipt_in_use', 'This subscription belongs to another account.');
  }
  return readEntitlement(context, accountId);
}

/** Gives premium until a date, or takes the gift back with null. What the family paid for is untouched. */
export function setGift({ db }: Storage, accountId: string, until: Date | null): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await updateAccount(tx, accountId, { granted_until: until });
    await settlePremium(tx, accountId);
  });
}
