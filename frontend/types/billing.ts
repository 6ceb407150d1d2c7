// What the app needs from a store. An entry point hands one in; without it, purchases are unavailable.
import type { PlanMonths } from '@pupitre/core';

export interface Plan {
  planMonths: PlanMonths;
  /** The total for the whole period, in units of `currency`: 29.99. */
  price: number;
  /** ISO 4217: EUR. */
  currency: string;
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** A method rejects when the store refuses or cannot be reached. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planMonths: PlanMonths): Promise<PurchaseResult>;
  /** The latest receipt of each purchase, refunded or not. It is called at launch, so it must not prompt. */
  restore(): Promise<string[]>;
  openManagement(): Promise<void>;
}
