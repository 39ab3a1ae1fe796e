import type { Knex } from 'knex';

export async function training(db: Knex): Promise<void> {
  await db.raw(`
    create table scheduled_workouts (
      id uuid primary key,
      athlete_id uuid not null references users on delete cascade,
      routine_id uuid not null references routines deferrable initially deferred,
      date date not null,
      status text not null check (status in ('planned', 'in_progress', 'done', 'skipped')),
      assigned_by uuid references users on delete set null,
      assignment_id uuid,
      week smallint check (week between 1 and 16),
      day_index smallint check (day_index between 0 and 6),
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null
    );
    create index on scheduled_workouts (athlete_id, seq);
    create index on scheduled_workouts (athlete_id, date);
    create index on scheduled_workouts (routine_id);
    create index on scheduled_workouts (assigned_by) where assigned_by is not null;

    create table sessions (
      id uuid primary key,
      athlete_id uuid not null references users on delete cascade,
      scheduled_id uuid references scheduled_workouts deferrable initially deferred,
      routine_id uuid references routines deferrable initially deferred,
      name text not null,
      date date not null,
      started_at timestamptz not null,
      ended_at timestamptz,
      recovery smallint check (recovery between 1 and 10),
      notes text not null,
      snapshot json,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null,
      unique (id, athlete_id)
    );
    create index on sessions (athlete_id, seq);
    create index on sessions (athlete_id, started_at);
    create index on sessions (scheduled_id) where scheduled_id is not null;
    create index on sessions (routine_id) where routine_id is not null;

    create table soreness_entries (
      session_id uuid not null references sessions on delete cascade,
      position smallint not null,
      id uuid not null,
      muscle muscle not null,
      level smallint not null check (level between 0 and 5),
      primary key (session_id, position),
      unique (session_id, muscle) deferrable
    );

    create table set_logs (
      id uuid primary key,
      athlete_id uuid not null,
      session_id uuid not null,
      exercise_id uuid not null references exercises deferrable initially deferred,
      set_no smallint not null check (set_no >= 1),
      kind text not null check (kind in ('warmup', 'working', 'drop', 'failure')),
      reps smallint not null check (reps between 1 and 100),
      load float8 not null check (load between 0 and 1000),
      duration_sec integer check (duration_sec >= 1),
      rpe float8 check (rpe between 1 and 10 and rpe * 2 = round(rpe * 2)),
      logged_at timestamptz not null,
      planned_set_id uuid,
      replaces_id uuid references set_logs deferrable initially deferred,
      voided boolean not null,
      seq bigint not null,
      foreign key (session_id, athlete_id) references sessions (id, athlete_id) on delete cascade
    );
    create index on set_logs (athlete_id, seq);
    create index on set_logs (session_id);
    create index on set_logs (exercise_id, athlete_id);
    create index on set_logs (replaces_id) where replaces_id is not null;

    create table body_weights (
      id uuid primary key,
      other_ids uuid[] not null default '{}',
      athlete_id uuid not null references users on delete cascade,
      date date not null,
      weight_kg float8 not null check (weight_kg between 20 and 400),
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null,
      unique (athlete_id, date) deferrable
    );
    create index on body_weights (athlete_id, seq);
    create index on body_weights using gin (other_ids) with (fastupdate = off);

    create table training_maxes (
      id uuid primary key,
      other_ids uuid[] not null default '{}',
      athlete_id uuid not null references users on delete cascade,
      exercise_id uuid not null references exercises deferrable initially deferred,
      load_kg float8 not null check (load_kg between 1 and 1000),
      updated_at timestamptz not null,
      deleted_at timestamptz,
      write_id text collate "C" not null,
      seq bigint not null,
      unique (exercise_id, athlete_id) deferrable
    );
    create index on training_maxes (athlete_id, seq);
    create index on training_maxes using gin (other_ids) with (fastupdate = off);
  `);
}
