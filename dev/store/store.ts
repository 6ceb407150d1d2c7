// Stands in for a phone's store: sells the four plans, and does on demand what a real store does in time.
import type { Purchase } from '@pupitre/backend';
import type { PlanMonths } from '@pupitre/core';
import type { Plan, PurchaseResult } from '@pupitre/frontend/types/billing';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readOrCreate } from '../server/readOrCreate';
import { openSigningKey } from './signingKey';

export const PLANS: Plan[] = [
  { planMonths: 1, price: 7.99, currency: 'EUR' },
  { planMonths: 3, price: 19.99, currency: 'EUR' },
  { planMonths: 6, price: 34.99, currency: 'EUR' },
  { planMonths: 12, price: 59.99, currency: 'EUR' },
];

/** What happens to the latest subscription. */
export const EVENTS = ['cancel', 'expire', 'refund', 'renew'] as const;
/** How purchases go from now on. */
export const CHECKOUTS = ['succeed', 'dismiss', 'fail'] as const;
type StoreEvent = (typeof EVENTS)[number];
type Checkout = (typeof CHECKOUTS)[number];
export type Control = StoreEvent | Checkout;

export interface Customer {
  id: string;
  checkout: Checkout;
  /** Newest first. */
  purchases: Purchase[];
}

function monthsAfter(time: number, months: number): string {
  const date = new Date(time);
  return new Date(date.setUTCMonth(date.getUTCMonth() + months)).toISOString();
}

const EFFECTS: Record<StoreEvent, (purchase: Purchase) => Partial<Purchase>> = {
  cancel: () => ({ willRenew: false }),
  expire: () => ({ willRenew: false, expiresAt: new Date(Date.now() - 1000).toISOString() }),
  refund: () => ({ willRenew: false, refunded: true }),
  renew: ({ expiresAt, planMonths }) => ({
    willRenew: true,
    refunded: false,
    expiresAt: monthsAfter(Math.max(Date.parse(expiresAt), Date.now()), planMonths),
  }),
};

const isEvent = (control: Control): control is StoreEvent => control in EFFECTS;
export const isRunning = (purchase: Purchase) =>
  !purchase.refunded && Date.parse(purchase.expiresAt) > Date.now();

function apply(event: StoreEvent, purchase: Purchase) {
  const signedAt = new Date(Math.max(Date.now(), Date.parse(purchase.signedAt) + 1)).toISOString();
  Object.assign(purchase, EFFECTS[event](purchase), { signedAt });
}

/** Buying while subscribed changes the plan of the same subscription. */
function subscribe({ purchases }: Customer, planMonths: PlanMonths): Purchase {
  const now = new Date().toISOString();
  const running = purchases.find(isRunning);
  const purchase = running ?? {
    originalTransactionId: randomUUID(),
    planMonths,
    expiresAt: now,
    willRenew: true,
    refunded: false,
    signedAt: now,
  };
  if (!running) purchases.unshift(purchase);
  apply('renew', Object.assign(purchase, { planMonths }));
  return purchase;
}

export function openStore(folder: string) {
  const { publicKeyFile, sign } = openSigningKey(folder);
  const file = join(folder, 'store-customers.json');
  const customers: Customer[] = JSON.parse(readOrCreate(file, () => '[]'));
  const save = () => writeFileSync(file, JSON.stringify(customers));

  function customer(id: string): Customer {
    const known = customers.find((candidate) => candidate.id === id);
    if (known) return known;
    const newcomer: Customer = { id, checkout: 'succeed', purchases: [] };
    customers.unshift(newcomer);
    return newcomer;
  }

  return {
    publicKeyFile,
    customers,
    customer,
    receipts: (id: string) => Promise.all(customer(id).purchases.map(sign)),

    /** Null when the payment fails. */
    async purchase(id: string, planMonths: PlanMonths): Promise<PurchaseResult | null> {
      const buyer = customer(id);
      if (buyer.checkout === 'fail') return null;
      if (buyer.checkout === 'dismiss') return { status: 'cancelled' };
      const purchase = subscribe(buyer, planMonths);
      save();
      return { status: 'purchased', receipt: await sign(purchase) };
    },

    control(id: string, control: Control) {
      const [latest] = customer(id).purchases;
      if (!isEvent(control)) customer(id).checkout = control;
      else if (latest) apply(control, latest);
      save();
    },
  };
}

export type Store = ReturnType<typeof openStore>;
