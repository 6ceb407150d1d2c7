// Searches titles and key words with no server. It has its own entry point, to stay out of the website's first load.
import MiniSearch from 'minisearch';
import type { Grade } from '../account/grades';
import { foldWords } from '../marking/markWord';
import type { PlacedLesson, SearchResult } from '../schemas';

const MAX_RESULTS = 20;
const MINOR_WORDS = new Set('a au aux d dans de des du en et l la le les ou par pour sur un une'.split(' '));

/** Words stand at the odd places, with what separates them around. */
export const splitAtWords = (text: string): string[] => text.split(/([\p{L}\p{M}\p{Nd}]+)/u);

const wordsOf = (text: string): string[] => splitAtWords(text).filter((_, at) => at % 2 === 1);

function termOf(word: string): string {
  const folded = foldWords(word);
  return MINOR_WORDS.has(folded) ? '' : folded.replace(/(...)[sx]$/, '$1');
}

/** A short word or a date with one letter changed is another word. */
const typosForgiven = (term: string): number =>
  /\d/.test(term) || term.length < 5 ? 0 : term.length < 8 ? 1 : 2;

export function searchTitles(
  lessons: readonly PlacedLesson[],
  query: string,
  ownGrade: Grade,
): SearchResult[] {
  const index = new MiniSearch<PlacedLesson>({
    fields: ['title', 'keywords', 'chapterTitle'],
    tokenize: wordsOf,
    processTerm: termOf,
  });
  index.addAll(lessons);
  return index
    .search(query, {
      prefix: true,
      fuzzy: typosForgiven,
      combineWith: 'AND',
      boost: { title: 4, keywords: 2 },
    })
    .flatMap(({ id, terms }) =>
      lessons
        .filter((lesson) => lesson.id === id)
        .map(({ id: lessonId, title, grade, subjectId, subjectName, chapterTitle }) => {
          const matches = wordsOf(title).filter((word) => terms.includes(termOf(word)));
          return { lessonId, title, grade, subjectId, subjectName, chapterTitle, excerpt: '', matches };
        }),
    )
    .sort((a, b) => Number(b.grade === ownGrade) - Number(a.grade === ownGrade))
    .slice(0, MAX_RESULTS);
}
