import type { Knex } from 'knex';

export async function imports(db: Knex): Promise<void> {
  await db.raw(`
    create table imports (
      id uuid primary key,
      athlete_id uuid not null references users on delete cascade,
      source text not null,
      workouts integer not null,
      sets integer not null,
      body_weights integer not null,
      receipt json not null,
      created_at timestamptz not null,
      undone boolean not null default false
    );
    create index on imports (athlete_id, created_at);
  `);
}
