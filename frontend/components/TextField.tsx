// A text input under a bold label, with its counter and its error beside it.
import type { Ref } from 'react';
import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  counter?: string;
  hint?: string;
  error?: string;
  /** A unit, shown after the input. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, counter, hint, error, suffix, style, onFocus, onBlur, ...input }: Props) {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
        {!!counter && (
          <Text variant="caption" color={error ? 'danger' : 'muted'}>
            {counter}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, focused && styles.focused, !!error && styles.invalid, style]}
          {...input}
        />
        {!!suffix && <Text variant="row">{suffix}</Text>}
      </View>
      {error ? <ErrorText message={error} /> : !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, fonts, radius, size, space, type }) => ({
  field: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.between },
  label: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.input,
    borderWidth: size.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: type.heading.fontSize,
    outlineOffset: -size.border,
  },
  focused: { borderColor: tones.primary.fill },
  invalid: { borderColor: tones.danger.text },
}));
