// A phone runs one copy of the app, so it has no other tabs to heed. See the web twin.
import type { TabProfile } from '../types/device';

export const tabProfile: TabProfile | undefined = undefined;

export const watchOtherTabs = (_onChange: (key: string | null) => void): { remove(): void } | undefined =>
  undefined;
