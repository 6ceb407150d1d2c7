// Renders its children in a background pass after the first paint. For costly or off-screen content.
import { startTransition, useEffect, useState, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  /** False renders `children` in the first pass. */
  enabled?: boolean;
}

export function Deferred({ children, enabled = true }: Props) {
  const [isReady, setIsReady] = useState(!enabled);
  // `useDeferredValue` has a lower priority: a visible figure would wait for the transitions that render the whole sheet.
  useEffect(() => startTransition(() => setIsReady(true)), []);
  return isReady ? children : null;
}
