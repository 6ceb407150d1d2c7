// Cuts rich text where a line may break, so that a formula or a blank keeps its punctuation.
import type { Span } from '@pupitre/core';

export interface Word {
  spans: Span[];
  /** What separates it from the next word. */
  gap: '' | ' ' | '\n';
}

/** Formulas and blanks are boxes set in the line, rather than letters. */
export const isBox = (span: Span): boolean => span.kind === 'math' || span.kind === 'blank';

export function splitWords(spans: readonly Span[]): Word[] {
  const words: Word[] = [];
  let open: Span[] = [];
  for (const span of spans) {
    if (span.kind !== 'text') {
      open.push(span);
      continue;
    }
    for (const text of span.text.split(/([ \n])/)) {
      if (text === ' ' || text === '\n') {
        words.push({ spans: open, gap: text });
        open = [];
      } else if (text) open.push({ ...span, text });
    }
  }
  return open.length ? [...words, { spans: open, gap: '' }] : words;
}
