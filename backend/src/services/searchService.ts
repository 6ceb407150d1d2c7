// Searches titles, key words and course sheets.
import type { Grade, SearchResult } from '@pupitre/core';
import { MAX_SEARCH_RESULTS, parseSearchQuery } from '@pupitre/core/searchQuery';
import type { Context } from '../context';
import { readTerms, searchLessons } from '../repositories/searchRepository';
import { createExcerptBuilder } from './searchExcerpt';

export interface SearchRequest {
  q: string;
  grade: Grade;
  scope: 'grade' | 'all';
}

export async function search(
  { pool, library }: Context,
  { q, grade, scope }: SearchRequest,
): Promise<SearchResult[]> {
  const query = parseSearchQuery(q);
  const terms = await readTerms(pool, query);
  if (terms.length === 0) return [];
  const majorTerms = terms.filter(({ minor }) => !minor);
  const required = majorTerms.length > 0 ? majorTerms : terms;
  const [rows, { lessons }] = await Promise.all([
    searchLessons(pool, { required, query, grade, allGrades: scope === 'all', limit: MAX_SEARCH_RESULTS }),
    library.catalogue(),
  ]);
  const buildExcerpt = createExcerptBuilder(required);

  return rows.flatMap(({ id, course_text: text }) => {
    const lesson = lessons.get(id);
    if (!lesson) return [];
    const { title, subjectId, subjectName, chapterTitle } = lesson;
    return {
      lessonId: id,
      title,
      grade: lesson.grade,
      subjectId,
      subjectName,
      chapterTitle,
      ...buildExcerpt(title, text),
    };
  });
}
