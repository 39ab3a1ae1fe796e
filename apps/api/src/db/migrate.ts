import { TEMPLATES } from '@rackside/domain/library';
import { knex, type Knex } from 'knex';

import { MIGRATIONS } from './migrations';

type Entry = [name: string, up: (db: Knex) => Promise<void>];

const migrationSource: Knex.MigrationSource<Entry> = {
  getMigrations: async () => Object.entries(MIGRATIONS),
  getMigrationName: ([name]) => name,
  getMigration: async ([name, up]) => ({
    up,
    down: () => Promise.reject(new Error(`The migration "${name}" only goes forward`)),
  }),
};

/** Templates ship in the app. They are rows too, so that foreign keys can point at them. */
async function storeTemplates(db: Knex): Promise<void> {
  const rows = TEMPLATES.map((template) => ({
    id: template.id,
    name: template.name,
    primary_muscle: template.primaryMuscle,
    secondary_muscles: template.secondaryMuscles,
    equipment: template.equipment,
    tracking: template.tracking,
    instructions: template.instructions,
  }));
  await db('exercises').insert(rows).onConflict('id').merge().whereNull('exercises.owner_id');
}

export async function migrate(url: string): Promise<void> {
  const db = knex({ client: 'pg', connection: url, pool: { min: 0, max: 1 } });
  try {
    await db.transaction(async (tx) => {
      // Servers that start together take turns. Knex's own lock would fail all but the first.
      await tx.raw(`select pg_advisory_xact_lock(hashtext('migrations'))`);
      await tx.migrate.latest({ migrationSource });
      await storeTemplates(tx);
    });
  } finally {
    await db.destroy();
  }
}
