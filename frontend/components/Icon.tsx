// An Ionicon. Screen readers skip it unless it has a label.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { IconName } from '../constants/icons';
import { inkColor, type Ink, type Theme } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface Props {
  name: IconName;
  size?: keyof Theme['size']['icon'];
  color?: Ink;
  label?: string;
}

export const Icon = memo(function Icon({ name, size = 'regular', color = 'muted', label }: Props) {
  const theme = useTheme();
  return (
    <Ionicons
      name={name}
      size={theme.size.icon[size]}
      color={inkColor(theme, color)}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    />
  );
});
