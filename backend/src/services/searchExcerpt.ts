// Selects the excerpt of a search result and the words to highlight.
import { foldWords, type SearchResult } from '@pupitre/core';
import type { Term } from '../repositories/searchRepository';

const EXCERPT_LENGTH = 150;
const EXCERPT_LEAD = 50;
const WORD = /[\p{L}\p{M}\p{Nd}]+/gu;

/** Tells whether a word of a lesson is one that was asked for. Lessons repeat their words, so it remembers. */
function createMatcher(terms: Term[]): (written: string) => boolean {
  const seen = new Map<string, boolean>();
  return (written) => {
    let matches = seen.get(written);
    if (matches === undefined) {
      const word = foldWords(written);
      matches = terms.some(
        ({ typed, open, words }) => words.includes(word) || (open && word.startsWith(typed)),
      );
      seen.set(written, matches);
    }
    return matches;
  };
}

function findFirstMatch(text: string, isMatch: (written: string) => boolean): number {
  for (const word of text.matchAll(WORD)) if (isMatch(word[0])) return word.index;
  return 0;
}

/** Starts with the sentence that holds `position` if it begins close enough, and cuts between words. */
function cutExcerpt(text: string, position: number): string {
  const from = Math.max(0, position - EXCERPT_LEAD);
  const lead = text.slice(from, position);
  const earlier = /^.*([.!?] |\n)/s.exec(lead)?.[0];
  const midSentence = from > 0 && !earlier;
  const start = from + (midSentence ? lead.indexOf(' ') + 1 : (earlier?.length ?? 0));
  // A heading or a table cell ends with no full stop, and would run into the next line.
  const passage = text
    .slice(start, start + EXCERPT_LENGTH)
    .replace(/([.!?:;…])\n+/g, '$1 ')
    .replace(/\n+/g, ' · ');
  const whole = start + EXCERPT_LENGTH >= text.length;
  return (midSentence ? '… ' : '') + (whole ? passage : passage.replace(/[\s.,:;…·]* [^ ]*$/, '…'));
}

export function createExcerptBuilder(terms: Term[]) {
  const isMatch = createMatcher(terms);
  return (title: string, courseText: string): Pick<SearchResult, 'excerpt' | 'matches'> => {
    const excerpt = cutExcerpt(courseText, findFirstMatch(courseText, isMatch));
    return { excerpt, matches: [...new Set(`${title} ${excerpt}`.match(WORD))].filter(isMatch) };
  };
}
