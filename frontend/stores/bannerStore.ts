// The notice that the top banner is showing.
import { create } from 'zustand';

export interface Banner {
  message: string;
  tone: 'primary' | 'success' | 'danger';
}

export const useBannerStore = create<{ banner: Banner | null }>(() => ({ banner: null }));

export const showBanner = (message: string, tone: Banner['tone'] = 'primary'): void =>
  useBannerStore.setState({ banner: { message, tone } });

export const hideBanner = (): void => useBannerStore.setState({ banner: null });
