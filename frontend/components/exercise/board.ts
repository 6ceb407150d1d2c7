// What the three kinds of exercise share.
import type { ExerciseItem } from '@pupitre/core';
import { makeStyles } from '../../hooks/useTheme';

export const EXERCISE_LOOKS = {
  order: { icon: 'swap-vertical', tone: 'violet' },
  match: { icon: 'link', tone: 'primary' },
  blank: { icon: 'create', tone: 'teal' },
} as const satisfies Record<ExerciseItem['kind'], unknown>;

/** Whether each place is right, once the answer has been checked. The board is then frozen. */
export type Marks = readonly boolean[] | null;

export const markOf = (marks: Marks, place: number) => (marks ? (marks[place] ? 'right' : 'wrong') : null);
export type Mark = ReturnType<typeof markOf>;

export const useTileStyles = makeStyles(({ colors, tones, radius, size }) => ({
  tile: {
    borderRadius: radius.button,
    borderWidth: size.border,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  active: { borderColor: tones.primary.fill, backgroundColor: tones.primary.tint },
  right: { borderColor: tones.success.fill, backgroundColor: tones.success.tint },
  wrong: { borderColor: tones.danger.fill, backgroundColor: tones.danger.tint },
}));
