import type { Knex } from 'knex';

// References between one owner's rows are deferred, so that deleting the account cascades in any order.
export async function planning(db: Knex): Promise<void> {
  await db.raw(`
    create type muscle as enum (
      'chest', 'back', 'lower_back', 'traps', 'shoulders', 'biceps', 'triceps', 'forearms',
      'abs', 'obliques', 'glutes', 'quads', 'hamstrings', 'adductors', 'calves'
    );

    create table exercises (
      id uuid primary key,
      owner_id uuid references users on delete cascade,
      name text not null check (name <> ''),
      primary_muscle muscle not null,
      secondary_muscles muscle[] not null,
      equipment text not null check (equipment in (
        'barbell', 'dumbbell', 'kettlebell', 'ez_bar', 'cable', 'machine', 'bodyweight', 'band', 'other'
      )),
      tracking text not null check (tracking in ('weight', 'bodyweight', 'assisted', 'timed')),
      instructions text not null,
      media_urls text[] not null default '{}' check (cardinality(media_urls) <= 6),
      figure text,
      source_id uuid,
      updated_at timestamptz not null default now(),
      deleted_at timestamptz,
      write_id text collate "C" not null default '',
      seq bigint not null default 0
    );
    create index on exercises (owner_id, seq);

    create table programs (
      id uuid primary key,
      coach_id uuid not null references users on delete cascade,
      name text not null check (name <> ''),
      weeks smallint not null check (weeks between 1 and 16),
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null
    );
    create index on programs (coach_id, seq);

    alter table users
      add welcome_program_id uuid references programs deferrable initially deferred;
    create index on users (welcome_program_id) where welcome_program_id is not null;

    create table routines (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      program_id uuid references programs deferrable initially deferred,
      name text not null check (name <> ''),
      assigned_by uuid references users on delete set null,
      assignment_id uuid,
      program_name text,
      source_id uuid,
      tailored boolean not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null
    );
    create index on routines (owner_id, seq);
    create index on routines (program_id) where program_id is not null;
    create index on routines (assigned_by) where assigned_by is not null;
    create index on routines (source_id) where source_id is not null;

    create table routine_items (
      routine_id uuid not null references routines on delete cascade,
      position smallint not null,
      id uuid not null,
      exercise_id uuid not null references exercises deferrable initially deferred,
      "order" smallint not null check ("order" >= 0),
      sets smallint not null check (sets between 1 and 20),
      reps smallint not null check (reps between 1 and 100),
      load float8 check (load between 0 and 1000),
      rest_sec smallint not null check (rest_sec between 0 and 600),
      notes text not null,
      targets json,
      linked_to_next boolean not null,
      progression json,
      primary key (routine_id, position)
    );
    create index on routine_items (exercise_id);

    create table program_days (
      program_id uuid not null references programs on delete cascade,
      position smallint not null,
      id uuid not null,
      week smallint not null check (week between 1 and 16),
      day_index smallint not null check (day_index between 0 and 6),
      routine_id uuid not null references routines deferrable initially deferred,
      primary key (program_id, position),
      unique (program_id, week, day_index) deferrable
    );
    create index on program_days (routine_id);
  `);
}
