// What a browser tab keeps to itself, and how it hears of the others.
import type { TabProfile } from '../types/device';

const PROFILE_KEY = 'pupitre/profile';

// A browser throws when its storage is full or blocked; the tab then takes the device's last profile.
export const tabProfile: TabProfile = {
  get() {
    try {
      return sessionStorage.getItem(PROFILE_KEY);
    } catch {
      return null;
    }
  },
  set(profileId) {
    try {
      sessionStorage.setItem(PROFILE_KEY, profileId);
    } catch {
      return;
    }
  },
};

export function watchOtherTabs(onChange: (key: string | null) => void) {
  const listener = ({ key }: StorageEvent) => onChange(key);
  window.addEventListener('storage', listener);
  return { remove: () => window.removeEventListener('storage', listener) };
}
