// The signed-in account: who it is, its export, its deletion, and signing out.
import type { Account } from '@pupitre/core';
import { accountService } from '../services/accountService';
import { outcomeOf } from '../services/api';
import type { Scope } from '../services/scope';
import type { Outcome } from '../types/resource';
import { isUsersWork, type Outbox } from './outboxStore';
import { createRecords, ONLY } from './records';

interface Exit {
  outbox: Outbox;
  sendWaiting(): Promise<void>;
  /** Ends the sign-in and leaves nothing of the account on the device. */
  leave(): Promise<void>;
}

export function createAccountStore(scope: Scope, { outbox, sendWaiting, leave }: Exit) {
  const service = accountService(scope.api);
  const records = createRecords<Account>(scope, 'account', ['id', 'email']);

  return {
    store: records.store,
    refresh: () => outcomeOf(service.get().then((account) => records.put(ONLY, account))),
    /** Stays signed in while some work is unsent, unless told to discard it. */
    async signOut({ discard = false } = {}): Promise<{ unsent: number }> {
      const unsent = () =>
        outbox.all().filter((write) => write.state !== 'sent' && isUsersWork(write)).length;
      if (!discard && unsent() > 0) await sendWaiting();
      if (!discard && unsent() > 0) return { unsent: unsent() };
      await leave();
      return { unsent: 0 };
    },
    async exportData(): Promise<Outcome> {
      await sendWaiting();
      const name = `pupitre-${scope.stamp().slice(0, 10)}.json`;
      const save = (data: unknown) =>
        scope.saveFile({ name, mimeType: 'application/json', content: JSON.stringify(data, null, 2) });
      return outcomeOf(service.exportAll().then(save));
    },
    requestDeletionCode: (language?: string) => outcomeOf(service.requestDeletionCode(language)),
    async remove(code: string): Promise<Outcome> {
      const outcome = await outcomeOf(service.remove(code));
      if (outcome.ok) await leave();
      return outcome;
    },
  };
}
