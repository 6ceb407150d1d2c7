// What the phone's and the browser's ways of setting formulas in a line have in common.
import type { Assets, Span } from '@pupitre/core';
import type { ReactNode } from 'react';
import { SIZE, SPACE } from '../../constants/layout';
import { SMALLEST_FORMULA } from '../../constants/reading';
import type { Word } from '../../utils/words';
import type { TextProps } from '../Text';

export interface FormulaProps {
  tex: string;
  /** The size of one em, in points. */
  em: number;
  color: string;
}

export interface WordFlowProps {
  source: string;
  words: Word[];
  look: TextProps;
  formulaEm: number;
  draw: (span: Span, key: number) => ReactNode;
}

/** The gutters of the page, a card and a box, on both sides. */
const GUTTERS = 6 * SPACE.lg;

/** Whether a word holds a formula that shrinking would make unreadable. It gets a scrolling line of its own. */
export function needsOwnLine(word: Word, assets: Assets, em: number, windowWidth: number): boolean {
  const room = Math.min(windowWidth, SIZE.column) - GUTTERS;
  const widthOf = (tex: string) => ((assets.formulas[tex]?.viewBox[2] ?? 0) * em) / 1000;
  return word.spans.some((span) => span.kind === 'math' && widthOf(span.text) * SMALLEST_FORMULA > room);
}
