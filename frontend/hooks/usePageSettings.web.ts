// Applies the theme and the language to the browser's page.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Theme } from '../constants/theme';

export function usePageSettings({ colors, tones, dark }: Theme): void {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = dark ? 'dark' : 'light';
    page.style.setProperty('--focus-ring', tones.primary.text);
  }, [colors, tones, dark, language]);
}
