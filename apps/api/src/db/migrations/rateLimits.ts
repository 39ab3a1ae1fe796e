import type { Knex } from 'knex';

// Unlogged, because counting should not wait for the disk and a crash loses only the counts.
export async function rateLimits(db: Knex): Promise<void> {
  await db.raw(`
    create unlogged table attempts (
      subject_hash text collate "C" not null,
      kind text not null,
      count integer not null,
      expires_at timestamptz not null,
      primary key (subject_hash, kind)
    );
    create index on attempts (expires_at);
  `);
}
