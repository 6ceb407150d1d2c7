// Full-text search over the free text of published lessons.
import type { Grade } from '@pupitre/core';
import { listSynonyms, type SearchQuery } from '@pupitre/core/searchQuery';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Db } from '../db/database';

/** Adds the words of these lessons, and forgets those that no published lesson uses. */
export async function refreshSearchWords(db: Db, lessonIds: string[]): Promise<void> {
  await sql`
    insert into search_words
    select word, (tsvector_to_array(to_tsvector('lesson_french', word)))[1]
    from (
      select distinct unnest(tsvector_to_array(to_tsvector('simple',
        search_text(concat_ws(' ', card ->> 'title', card ->> 'keywords', course_text))))) as word
      from lessons where published and id = any(${lessonIds})
    ) as written
    on conflict do nothing
  `.execute(db);
  await sql`
    delete from search_words where stem in (
      select stem from search_words except select unnest(tsvector_to_array(all_words)) from lessons where published
    )
  `.execute(db);
}

export interface Term {
  /** As typed, without case or accents: letters and digits only, like the stems. */
  typed: string;
  /** An article, a preposition or the like. */
  minor: boolean;
  /** Whether it may be the start of a longer word. */
  open: boolean;
  /** Of the words that it may stand for: its inflections, synonyms and completions, or else its likeliest corrections. */
  stems: string[];
  /** The lessons' words that have these stems. */
  words: string[];
}

// PostgreSQL's French stop words lack these.
const MORE_MINOR_WORDS = 'les cet cette ils elles quel quelle quels quelles quoi comment pourquoi'.split(' ');

export async function readTerms(pool: Pool, { text, words }: SearchQuery): Promise<Term[]> {
  const synonyms = Object.fromEntries(words.map((word) => [word, listSynonyms(word)]));
  const { rows } = await pool.query<Term>({
    name: 'read-search-terms',
    text: `
      with typed_words as (
        select typed, length(typed) = 1 or typed = any($2) or ts_lexize('french_stem', typed) = '{}' as minor,
          typed ~ '^[a-z]{2}' as open, regexp_replace(typed, '(?<=...)[sx]$', '') as singular
        from unnest(tsvector_to_array(to_tsvector('simple', search_text($1)))) as typed
      ), terms as materialized (
        select *, coalesce(
          (select array_agg(stem) from (
            select stem from search_words where stem = (tsvector_to_array(to_tsvector('lesson_french', typed)))[1]
            -- Without accents, the stemmer gives "derivee" and "derive" different stems.
            union select stem from search_words where word in (singular, regexp_replace(singular, '(?<=....)ee$', 'e'))
            union select stem from search_words
              where word = any(array(select jsonb_array_elements_text($3::jsonb -> typed)))
            union select stem from search_words
              where open and word > typed and word < typed || '~' and not starts_with(stem, typed)
          ) as known),
          (select array_agg(distinct stem) from (
            select stem from search_words,
              least(levenshtein(left(word, 50), left(typed, 50)), levenshtein(left(word, 50), left(singular, 50))) as edits
            where typed ~ '^[a-z]{4,}$' and (word % typed or word % singular)
              and not exists (select from search_words where word > typed and word < typed || '~')
              and edits <= case when length(typed) > 5 then 2 else 1 end
            order by edits fetch first 1 row with ties
          ) as nearest),
          '{}') as stems
        from typed_words
      )
      select typed, minor, open, stems, array(select word from search_words where stem = any(stems)) as words from terms`,
    values: [text, MORE_MINOR_WORDS, JSON.stringify(synonyms)],
  });
  return rows;
}

export interface LessonSearch {
  /** A lesson must hold each of these. */
  required: Term[];
  /** A title that contains all of `query.text`, minor words included, ranks first. */
  query: SearchQuery;
  grade: Grade;
  allGrades: boolean;
  limit: number;
}

function toTsQuery(terms: Term[], weights = ''): string {
  const readings = ({ typed, open, stems }: Term) => [
    `${typed}:${open ? '*' : ''}${weights}`,
    ...stems.map((stem) => `${stem}:${weights}`),
  ];
  return terms.map((term) => `(${readings(term).join(' | ')})`).join(' & ');
}

export async function searchLessons(pool: Pool, { required, query, grade, allGrades, limit }: LessonSearch) {
  const { rows } = await pool.query<{ id: string; course_text: string }>({
    name: 'search-lessons',
    text: `
      with exact as materialized (select plainto_tsquery('lesson_french', search_text($3)) as words), shortlist as (
        select id, course_text, all_words,
          array[grade = $4, place ->> 'subjectId' is not distinct from $7,
            heading_words @@ $2::tsquery, heading_words @@ $1::tsquery, heading_words @@ exact.words] as merits
        from lessons, exact
        where all_words @@ $1 and (grade = $4 or ($5 and published))
        order by merits desc fetch first $6 rows with ties
      )
      select id, course_text from shortlist order by merits desc, ts_rank(all_words, $1) desc, id
      limit $6`,
    values: [
      toTsQuery(required),
      toTsQuery(required, 'A'),
      query.text,
      grade,
      allGrades,
      limit,
      query.subjectId,
    ],
  });
  return rows;
}
