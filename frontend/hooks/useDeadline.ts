// Follows the clock up to a deadline. It reads the time rather than counting, so a sleeping phone loses nothing.
import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

export const useSecondsLeft = (deadline: number): number =>
  useSyncExternalStore(onTick, () => Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));

export const useHasPassed = (deadline: number | null): boolean =>
  useSyncExternalStore(onTick, () => deadline !== null && Date.now() >= deadline);
