// The language chosen, and the active pupil's reading comfort.
import { useStore } from 'zustand';
import { DEFAULT_COMFORT, type Comfort, type Language } from '../types/settings';
import { useDevice } from './useDevice';
import { useActiveProfile } from './useProfiles';

export function useComfort(): Comfort {
  const profile = useActiveProfile();
  return useStore(
    useDevice().settings.comfortStore,
    (comforts) => (profile && comforts[profile.id]) ?? DEFAULT_COMFORT,
  );
}

/** Null follows the device. */
export const useLanguageChoice = (): Language | null =>
  useStore(useDevice().settings.languageStore, ({ language }) => language);
