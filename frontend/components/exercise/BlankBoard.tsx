// A text with fields set in its lines. Nothing corrects or suggests what the pupil types.
import { MAX_ANSWER_LENGTH, readNumber, type ExerciseItem } from '@pupitre/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Card } from '../Card';
import { RichText } from '../sheet/RichText';
import { markOf, useTileStyles, type Marks } from './board';
import { MarkIcon } from './MarkIcon';

/** In letters. An empty field's width says nothing of its answer's length. */
const EMPTY_WIDTH = { number: 4, word: 10 };
const LETTER_EM = 0.62;

interface Props {
  item: Extract<ExerciseItem, { kind: 'blank' }>;
  typed: string[];
  marks: Marks;
  onChange: (typed: string[]) => void;
  onSubmit: () => void;
}

export function BlankBoard({ item: { text, blanks }, typed, marks, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const { dark, fontScale, letterWidthScale, space } = useTheme();
  const styles = useStyles();
  const tiles = useTileStyles();
  const inputs = useRef<(TextInput | null)[]>([]);

  const renderBlank = (index: number) => {
    const value = typed[index] ?? '';
    const mark = markOf(marks, index);
    const last = index === blanks.length - 1;
    const letters = Math.max(
      value.length,
      EMPTY_WIDTH[readNumber(blanks[index]?.accepted[0] ?? '') ? 'number' : 'word'],
    );
    const size = {
      width: letters * LETTER_EM * styles.input.fontSize * fontScale * letterWidthScale + space.xxl,
    };
    return (
      <View style={styles.blank}>
        <TextInput
          ref={(input) => void (inputs.current[index] = input)}
          aria-label={t('exercises.blank', { number: index + 1, total: blanks.length })}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          keyboardAppearance={dark ? 'dark' : 'light'}
          enterKeyHint={last ? 'done' : 'next'}
          submitBehavior={last ? 'blurAndSubmit' : 'submit'}
          maxLength={MAX_ANSWER_LENGTH}
          readOnly={!!mark}
          value={value}
          onChangeText={(next) => onChange(typed.map((other, at) => (at === index ? next : other)))}
          onSubmitEditing={() => (last ? onSubmit() : inputs.current[index + 1]?.focus())}
          style={[tiles.tile, styles.input, mark && tiles[mark], size]}
        />
        {mark && (
          <View style={styles.mark}>
            <MarkIcon mark={mark} />
          </View>
        )}
      </View>
    );
  };

  return (
    <Card>
      <RichText text={text} color="ink" style={styles.text} renderBlank={renderBlank} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, fonts, radius, size, space, type }) => ({
  text: { lineHeight: type.figure.lineHeight },
  blank: { flexShrink: 1, marginHorizontal: space.xxs, marginVertical: space.xs },
  input: {
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    borderRadius: radius.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.tint,
    color: colors.ink,
    fontFamily: fonts.semibold,
    fontSize: type.heading.fontSize,
    textAlign: 'center',
    outlineOffset: -size.focusRing,
  },
  mark: {
    position: 'absolute',
    top: -space.sm,
    right: -space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
