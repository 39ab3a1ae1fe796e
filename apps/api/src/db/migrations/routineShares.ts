import type { Knex } from 'knex';

export async function routineShares(db: Knex): Promise<void> {
  await db.raw(`
    create table routine_shares (
      routine_id uuid primary key references routines on delete cascade,
      code text not null unique
    );
  `);
}
