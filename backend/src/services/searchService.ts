// Searches titles, key words and course sheets, and picks a passage to show for each lesson found.
import { foldWords, type Grade, type SearchResult } from '@pupitre/core';
import type { Context } from '../context';
import { readTerms, searchLessons, type Term } from '../repositories/searchRepository';

const MAX_RESULTS = 20;
const EXCERPT_LENGTH = 150;
const EXCERPT_LEAD = 50;
const WORD = /[\p{L}\p{M}\p{Nd}]+/gu;

export interface SearchRequest {
  q: string;
  grade: Grade;
  scope: 'grade' | 'all';
}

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

function firstMatch(text: string, isMatch: (written: string) => boolean): number {
  for (const word of text.matchAll(WORD)) if (isMatch(word[0])) return word.index;
  return 0;
}

/** Starts with the sentence that holds `position` if it begins close enough, and cuts between words. */
function excerptAt(text: string, position: number): string {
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

export async function search(
  { pool, library }: Context,
  { q, grade, scope }: SearchRequest,
): Promise<SearchResult[]> {
  const terms = await readTerms(pool, q);
  if (terms.length === 0) return [];
  const telling = terms.filter(({ minor }) => !minor);
  const required = telling.length > 0 ? telling : terms;
  const [rows, { lessons }] = await Promise.all([
    searchLessons(pool, { required, query: q, grade, allGrades: scope === 'all', limit: MAX_RESULTS }),
    library.catalogue(),
  ]);
  const isMatch = createMatcher(required);

  return rows.flatMap(({ id, course_text: text }) => {
    const lesson = lessons.get(id);
    if (!lesson) return [];
    const { title, subjectId, subjectName, chapterTitle } = lesson;
    const excerpt = excerptAt(text, firstMatch(text, isMatch));
    const matches = [...new Set(`${title} ${excerpt}`.match(WORD))].filter(isMatch);
    return {
      lessonId: id,
      title,
      grade: lesson.grade,
      subjectId,
      subjectName,
      chapterTitle,
      excerpt,
      matches,
    };
  });
}
