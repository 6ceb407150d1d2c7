// What pupils do, and what they tell us about the lessons.
import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Ids come from devices, so each is unique only within its owner: nobody can collide with another family's.
  await sql`
    create table lesson_progress (
      profile_id uuid not null references profiles on delete cascade,
      revision bigint not null,
      lesson_id text not null,
      video_position_sec integer not null default 0,
      position_at timestamptz,
      video_done boolean not null default false,
      sheet_opened boolean not null default false,
      best_quiz_pct integer,
      last_opened_at timestamptz not null,
      primary key (profile_id, lesson_id)
    );
    create index on lesson_progress (profile_id, revision);

    create table attempts (
      profile_id uuid not null references profiles on delete cascade,
      revision bigint not null,
      id uuid not null,
      lesson_id text not null,
      pool_version text not null,
      question_ids text[] not null,
      answers jsonb not null,
      state text not null,
      score integer not null,
      missed text[] not null,
      started_at timestamptz not null,
      last_activity_at timestamptz not null,
      finished_at timestamptz,
      primary key (profile_id, id)
    );
    create index on attempts (profile_id, revision);
    create index on attempts (last_activity_at) where state = 'inProgress';

    create table exercise_runs (
      profile_id uuid not null references profiles on delete cascade,
      revision bigint not null,
      id uuid not null,
      results jsonb not null,
      primary key (profile_id, id)
    );
    create index on exercise_runs (profile_id, revision);

    create table practice_runs (
      profile_id uuid not null references profiles on delete cascade,
      revision bigint not null,
      id uuid not null,
      kind text not null,
      items jsonb not null,
      started_at timestamptz not null,
      finished_at timestamptz not null,
      primary key (profile_id, id)
    );
    create index on practice_runs (profile_id, revision);

    create table plans (
      profile_id uuid not null references profiles on delete cascade,
      revision bigint not null,
      id uuid not null,
      title text not null,
      day text not null,
      lesson_ids text[] not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted boolean not null,
      primary key (profile_id, id)
    );
    create index on plans (profile_id, revision);

    create table sync_marks (
      profile_id uuid not null references profiles on delete cascade,
      revision bigint not null,
      token uuid not null default gen_random_uuid(),
      issued_at timestamptz not null,
      primary key (profile_id, revision)
    );

    create table reports (
      account_id uuid not null references accounts on delete cascade,
      id uuid not null,
      received_at timestamptz not null,
      lesson_id text not null,
      part text not null,
      item_id text,
      version text,
      message text not null,
      primary key (account_id, id)
    );

    create table diagnostics (
      account_id uuid not null references accounts on delete cascade,
      id uuid not null,
      received_at timestamptz not null,
      kind text not null,
      part text not null,
      lesson_id text,
      platform text not null,
      seen_at timestamptz not null,
      primary key (account_id, id)
    );
  `.execute(db);
}
