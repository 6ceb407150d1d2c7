// Tracks a running action, so that its button can show it.
import { useCallback, useState } from 'react';

export function useBusy() {
  const [busy, setBusy] = useState(false);
  const during = useCallback(<T>(work: Promise<T>): Promise<T> => {
    setBusy(true);
    return work.finally(() => setBusy(false));
  }, []);
  return [busy, during] as const;
}
