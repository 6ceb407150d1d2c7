// A moment of the current day. It changes at midnight, even if the app was left open.
import { localDay, MINUTE_MS } from '@pupitre/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useToday(): number {
  const [today, setToday] = useState(Date.now);
  useEffect(() => {
    const look = () => setToday((last) => (localDay(last) === localDay(Date.now()) ? last : Date.now()));
    const timer = setInterval(look, MINUTE_MS);
    const waking = AppState.addEventListener('change', look);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return today;
}
