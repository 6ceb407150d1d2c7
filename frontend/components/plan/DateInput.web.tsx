// The browser's own date picker, dressed as the app's text fields.
import type { CSSProperties } from 'react';
import type { Theme } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { DateInputProps } from '../../types/dateInput';

export function DateInput({ label, invalid, onChange, ...days }: DateInputProps) {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      onChange={({ target }) => onChange(target.value)}
      style={inputStyle(useTheme(), invalid)}
      {...days}
    />
  );
}

const inputStyle = (
  { colors, tones, fonts, radius, size, space, type, dark, stackedLayout }: Theme,
  invalid: boolean,
): CSSProperties => ({
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.control,
  paddingInline: stackedLayout ? space.xs : space.lg,
  border: `${size.border}px solid ${invalid ? tones.danger.text : colors.inputBorder}`,
  borderRadius: radius.input,
  backgroundColor: colors.card,
  color: colors.ink,
  colorScheme: dark ? 'dark' : 'light',
  fontFamily: fonts.regular,
  fontSize: type.heading.fontSize,
});
