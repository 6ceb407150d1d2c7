// Starts i18next in the device's language: English for English devices, French for all others.
import './plurals';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../locales/en.json';
import fr from '../locales/fr.json';

export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export const deviceLanguage = (): Language => (getLocales()[0].languageCode === 'en' ? 'en' : 'fr');

export const i18n = createInstance({
  lng: deviceLanguage(),
  fallbackLng: 'fr',
  resources: { fr: { translation: fr }, en: { translation: en satisfies typeof fr } },
  // React draws text as text, so names need no escaping.
  interpolation: { escapeValue: false },
  initAsync: false,
});

void i18n.use(initReactI18next).init();
