// Tells what surrounds the app about its theme and language: the phone's window, or the browser's page.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Theme } from '../constants/theme';

export function usePageSettings({ colors, tones, dark }: Theme): void {
  const { language } = useTranslation().i18n;
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
    if (Platform.OS !== 'web') return;
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = dark ? 'dark' : 'light';
    page.style.setProperty('--focus-ring', tones.primary.text);
  }, [colors, tones, dark, language]);
}
