import type { Knex } from 'knex';

export async function accounts(db: Knex): Promise<void> {
  await db.raw(`
    create table users (
      id uuid primary key,
      email text not null unique,
      role text not null check (role in ('athlete', 'coach')),
      share_id text not null unique check (share_id ~ '^[0-9A-HJKMNP-TV-Z]{8}$'),
      display_name text not null check (display_name <> ''),
      units text not null check (units in ('kg', 'lb')),
      default_rest_sec smallint not null check (default_rest_sec between 0 and 600),
      notifications boolean not null,
      gear json not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      write_id text collate "C" not null,
      seq bigint not null
    );

    create table passwords (
      user_id uuid primary key references users on delete cascade,
      hash text not null
    );

    create table auth_tokens (
      hash text collate "C" primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on auth_tokens (user_id);

    -- However a token goes, every server hears of it and closes its sockets.
    create function announce_revoked_token() returns trigger language plpgsql as $$
    begin
      perform pg_notify('token_revoked', old.hash);
      return null;
    end $$;
    create trigger announce_revoked_token after delete on auth_tokens
      for each row execute function announce_revoked_token();

    -- Every write updates its owner's row here, so pages keep room to do that in place.
    create table sync_counters (
      owner_id uuid primary key references users on delete cascade deferrable initially deferred,
      seq bigint not null default 0
    ) with (fillfactor = 50);

    create table clamped_stamps (
      user_id uuid not null references users on delete cascade,
      edit_key text not null,
      stamp timestamptz not null,
      primary key (user_id, edit_key)
    );
  `);
}
