// Published lessons, their typeset parts and the words to search them by.
import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;
    create extension if not exists pg_trgm;
    create extension if not exists fuzzystrmatch;

    -- French stems with no stop words, since "son" and "or" are also things to learn about.
    create text search dictionary lesson_stem (template = snowball, language = french);
    create text search configuration lesson_french (copy = french);
    alter text search configuration lesson_french alter mapping replace french_stem with lesson_stem;

    create function search_text(written text) returns text language sql stable
      as $$ select regexp_replace(lower(unaccent(written)), '[^a-z0-9]+', ' ', 'g') $$;

    create table publication (
      only_row boolean primary key default true check (only_row),
      stamp uuid not null default gen_random_uuid(),
      subjects jsonb not null default '[]',
      exams jsonb not null default '[]'
    );
    insert into publication default values;

    create table lessons (
      id text primary key,
      place jsonb,
      published boolean not null generated always as (place is not null) stored,
      grade text generated always as (place ->> 'grade') stored,
      file text not null,
      source_hash text not null,
      card jsonb not null,
      video_source jsonb,
      video_version text,
      video_seconds integer,
      course_text text not null,
      heading_words tsvector not null,
      all_words tsvector not null
    );
    create index on lessons using gin (all_words) with (fastupdate = off);

    create table lesson_parts (
      lesson_id text not null references lessons,
      part text not null,
      version text not null,
      explained boolean not null,
      gzipped_json bytea not null,
      primary key (lesson_id, part, version, explained)
    );
    alter table lesson_parts alter gzipped_json set storage external;

    create table search_words (
      word text collate "C" primary key,
      stem text collate "C" not null
    );
    create index on search_words (stem);
    create index on search_words using gin (word gin_trgm_ops) with (fastupdate = off);
  `.execute(db);
}
