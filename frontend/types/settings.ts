// What a family chooses on this device.
export interface Comfort {
  textSize: 'normal' | 'large' | 'larger';
  wideSpacing: boolean;
  dyslexicFont: boolean;
  theme: 'system' | 'light' | 'dark';
}

export const DEFAULT_COMFORT: Comfort = {
  textSize: 'normal',
  wideSpacing: false,
  dyslexicFont: false,
  theme: 'system',
};

export type Language = 'fr' | 'en';
