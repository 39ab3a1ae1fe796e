import type { Knex } from 'knex';

// A user's id is null in the tombstones that tell the other side that the account is gone.
export async function coaching(db: Knex): Promise<void> {
  await db.raw(`
    create table coach_links (
      id uuid primary key,
      coach_id uuid references users on delete cascade,
      coach_name text not null,
      athlete_id uuid references users on delete cascade,
      athlete_name text not null,
      status text not null check (status in ('active', 'ended')),
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null default '',
      seq bigint not null default 0,
      coach_seq bigint not null default 0,
      unique (coach_id, athlete_id),
      check (coach_id <> athlete_id),
      check (status = 'ended' or (coach_id, athlete_id) is not null)
    );
    create index on coach_links (athlete_id, seq);

    create table assignments (
      coach_id uuid not null references users on delete cascade,
      id uuid not null,
      scheduled integer not null,
      primary key (coach_id, id)
    );

    create table comments (
      id uuid primary key,
      athlete_id uuid not null references users on delete cascade,
      coach_id uuid references users on delete cascade,
      session_id uuid not null,
      author_id uuid check (author_id in (athlete_id, coach_id)),
      body text not null,
      read boolean not null,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null,
      foreign key (session_id, athlete_id) references sessions (id, athlete_id) on delete cascade
    );
    create index on comments (athlete_id, seq);
    create index on comments (session_id);
    create index on comments (coach_id, read);

    create table reviews (
      id uuid primary key,
      other_ids uuid[] not null default '{}',
      athlete_id uuid not null references users on delete cascade,
      coach_id uuid references users on delete cascade,
      session_id uuid not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null,
      unique (session_id, coach_id) deferrable,
      foreign key (session_id, athlete_id) references sessions (id, athlete_id) on delete cascade
    );
    create index on reviews (athlete_id, seq);
    create index on reviews (coach_id);
    create index on reviews using gin (other_ids) with (fastupdate = off);

    create table notices (
      id uuid primary key,
      athlete_id uuid not null references users on delete cascade,
      coach_id uuid references users on delete cascade,
      kind text not null check (kind in (
        'assigned', 'added', 'moved', 'removed', 'edited', 'training_max', 'commented'
      )),
      subject text not null,
      date date,
      count integer not null check (count >= 1),
      session_id uuid references sessions on delete cascade,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null
    );
    create index on notices (athlete_id, seq);
    create index on notices (coach_id);
    create index on notices (session_id) where session_id is not null;
  `);
}
