// Shows a source: at once when it is in memory, and again when the connection or the subscription changes.
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { ready } from '../services/contentReader';
import type { Loaded, Resource, Source } from '../types/resource';
import { useDevice } from './useDevice';

const LOADING: Loaded<never> = { status: 'loading' };

/** Calls `retry` when the connection returns, if that is what was missing. */
export function useRetryOnline(status: string, retry: () => void): void {
  const { connection } = useDevice();
  useEffect(() => {
    if (status === 'offline' || status === 'timeout')
      return connection.subscribe(({ online }) => online && retry());
  }, [connection, status, retry]);
}

/** `source` must keep its identity for as long as it names the same thing. */
export function useResource<T>(source: Source<T>): Resource<T> {
  const premium = useStore(useDevice().subscription.store, ({ access }) => access === 'premium');
  const [result, setResult] = useState<{ source: Source<T>; loaded: Loaded<T> } | null>(null);
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    let wanted = true;
    const show = (loaded: Loaded<T>) => wanted && setResult({ source, loaded });
    void source.load((held) => show(ready(held))).then(show);
    return () => {
      wanted = false;
    };
  }, [source, retries, premium]);

  const retry = useCallback(() => {
    setResult((last) => (last?.loaded.status === 'ready' ? last : null));
    setRetries((count) => count + 1);
  }, []);

  const inMemory = useMemo(() => source.peek(), [source]);
  const { status, data } =
    result?.source === source ? result.loaded : inMemory === undefined ? LOADING : ready(inMemory);
  useRetryOnline(status, retry);
  return useMemo(() => ({ status, data, retry }) as Resource<T>, [status, data, retry]);
}
