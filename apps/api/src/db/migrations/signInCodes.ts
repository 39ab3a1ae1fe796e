import type { Knex } from 'knex';

export async function signInCodes(db: Knex): Promise<void> {
  await db.raw(`
    create table sign_in_codes (
      user_id uuid primary key references users on delete cascade,
      hash text not null,
      guesses_left smallint not null,
      expires_at timestamptz not null
    );

    alter table auth_tokens add may_reset_password_until timestamptz;
  `);
}
