// How a read or an action that may need the network turns out.
import type { ErrorCode } from '@pupitre/core';

/** A 5xx counts as `offline`. */
export type Failure = 'offline' | 'timeout' | ErrorCode;

export type Outcome<T = void> = { ok: true; value: T } | { ok: false; reason: Failure };

export type Unready = 'loading' | 'offline' | 'timeout' | 'locked' | 'missing';

export type Loaded<T> = { status: 'ready'; data: T } | { status: Unready; data?: undefined };

export type Resource<T> = Loaded<T> & { retry: () => void };

export interface Source<T> {
  /** What is in memory now. */
  peek(): T | undefined;
  /** `showMeanwhile` gets the device's copy while a newer one is being fetched. */
  load(showMeanwhile?: (held: T) => void): Promise<Loaded<T>>;
}
