// Where each lesson's video stands.
import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table videos (
      lesson_id text primary key,
      recipe text not null,
      state text not null check (state in ('queued', 'rendering', 'ready', 'failed')),
      tries integer not null,
      result jsonb,
      updated_at timestamptz not null
    )
  `.execute(db);
}
