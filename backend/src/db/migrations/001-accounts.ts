// Accounts, their sign-ins, profiles and purchases.
import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null,
      granted_until timestamptz,
      premium_until timestamptz
    );

    create table mail_codes (
      address_hash bytea not null,
      purpose text not null,
      code_hash bytea not null,
      wrong_tries integer not null,
      expires_at timestamptz not null,
      primary key (address_hash, purpose)
    );

    create table limit_events (
      subject_hash bytea not null,
      kind text not null,
      expires_at timestamptz not null,
      id uuid primary key default gen_random_uuid()
    );
    create index on limit_events (subject_hash, kind, expires_at);

    create table authorization_codes (
      code_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      redirect_uri text not null,
      code_challenge text not null,
      expires_at timestamptz not null
    );

    create table tokens (
      token_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on tokens (account_id);

    create table profiles (
      id uuid primary key,
      account_id uuid not null references accounts on delete cascade,
      position bigint generated always as identity,
      name text not null,
      grade text not null,
      specialities text[] not null default '{}',
      avatar_color text not null,
      created_at timestamptz not null,
      revision bigint not null default 0
    ) with (fillfactor = 80);
    create index on profiles (account_id);

    create table deleted_profiles (
      id uuid primary key,
      account_id uuid not null references accounts on delete cascade
    );
    create index on deleted_profiles (account_id);

    create table purchases (
      original_transaction_id text primary key,
      account_id uuid references accounts on delete set null,
      plan_months integer not null,
      expires_at timestamptz not null,
      will_renew boolean not null,
      refunded boolean not null,
      signed_at timestamptz not null
    );
    create index on purchases (account_id);
  `.execute(db);
}
