// The one way that content is read: from memory, else from the device, else or when stale from the server.
import type { Diagnostic } from '@pupitre/core';
import type { CacheStore } from '../stores/cacheStore';
import type { SubscriptionStore } from '../stores/subscriptionStore';
import type { Failure, Loaded, Outcome, Source, Unready } from '../types/resource';
import { createSharing } from '../utils/tasks';
import { isPassing, outcomeOf } from './api';
import type { Feedback } from './feedback';
import { isWhole, type Fields } from './storage';

type Place = Pick<Diagnostic, 'part' | 'lessonId'>;

export interface Wanted<T> extends Place {
  /** Where the copy to show is kept, if there is one. */
  key: string;
  /** Where a fetched copy goes, when that depends on its version. */
  keyOf?(value: T): string;
  /** Reads with the same `request` share one call; it is the key by default. */
  request?: string;
  fields: Fields<T>;
  isCurrent(held: T): boolean;
  fetch(held: T | undefined): Promise<T>;
}

export const ready = <T>(data: T): Loaded<T> => ({ status: 'ready', data });

export function statusOf(failure: Failure): Unready {
  if (failure === 'timeout') return 'timeout';
  if (failure === 'premium_required') return 'locked';
  return isPassing(failure) ? 'offline' : 'missing';
}

export type ContentReader = ReturnType<typeof createContentReader>;

export function createContentReader(cache: CacheStore, subscription: SubscriptionStore, feedback: Feedback) {
  const share = createSharing<Outcome<unknown>>();

  async function explain(failure: Failure, { part, lessonId }: Place): Promise<Unready> {
    const status = statusOf(failure);
    if (status === 'locked') await subscription.doubt();
    if (status === 'missing')
      feedback.diagnose({ kind: failure === 'internal' ? 'unreadable' : 'missing', part, lessonId });
    return status;
  }

  async function read<T extends object>(
    wanted: Wanted<T>,
    showMeanwhile?: (held: T) => void,
  ): Promise<Loaded<T>> {
    const cached = await cache.get(wanted.key);
    const held = isWhole(cached, wanted.fields) ? cached : undefined;
    const keep = async (value: T) => {
      const key = wanted.keyOf?.(value) ?? wanted.key;
      if (value !== held || !cache.isStored(key)) await cache.put(key, value);
      return value;
    };
    if (held && wanted.isCurrent(held)) return ready(await keep(held));
    if (held) showMeanwhile?.(held);

    const fetchAndKeep = async () => {
      const value = await wanted.fetch(held);
      return isWhole(value, wanted.fields) ? keep(value) : null;
    };
    const outcome = await share(wanted.request ?? wanted.key, () => outcomeOf(fetchAndKeep()));
    if (outcome.ok && isWhole(outcome.value, wanted.fields)) return ready(outcome.value);
    const status = await explain(outcome.ok ? 'internal' : outcome.reason, wanted);
    return held && status !== 'locked' ? ready(held) : { status };
  }

  return {
    explain,
    source: <T extends object>(describe: () => Wanted<T>): Source<T> => ({
      peek() {
        const { key, fields } = describe();
        const value = cache.peek(key);
        return isWhole(value, fields) ? value : undefined;
      },
      load: (showMeanwhile) => read(describe(), showMeanwhile),
    }),
  };
}
