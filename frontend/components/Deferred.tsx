// Renders its children in a background pass after the first paint. For content that starts below the viewport.
import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  /** False renders `children` in the first pass. */
  enabled?: boolean;
}

export function Deferred({ children, enabled = true }: Props) {
  const isReady = useDeferredValue(true, !enabled);
  return isReady ? children : null;
}
