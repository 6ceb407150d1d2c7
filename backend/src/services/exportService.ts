// Everything that is kept about a family, for them to take away.
import type { Context } from '../context';
import { readAccount } from './accountService';
import { listPurchases, readEntitlement } from './entitlementService';
import { exportFeedback } from './feedbackService';
import { readWholeHistory } from './historyService';
import { listProfiles } from './profileService';

export async function exportAccount(context: Context, accountId: string) {
  const profiles = [];
  for (const profile of await listProfiles(context, accountId)) {
    profiles.push({ ...profile, ...(await readWholeHistory(context, profile.id)) });
  }
  return {
    exportedAt: new Date(context.clock.now()).toISOString(),
    account: await readAccount(context, accountId),
    entitlement: await readEntitlement(context, accountId),
    purchases: await listPurchases(context, accountId),
    profiles,
    ...(await exportFeedback(context, accountId)),
  };
}
