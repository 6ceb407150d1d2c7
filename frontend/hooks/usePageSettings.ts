// Applies the theme to the native UI: the root view, the navigation bar, pickers and the share sheet.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import type { Theme } from '../constants/theme';
import { useComfort } from './useSettings';

export function usePageSettings({ colors }: Theme): void {
  const { theme } = useComfort();
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
}
