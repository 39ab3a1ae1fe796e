import type { Knex } from 'knex';

export async function images(db: Knex): Promise<void> {
  await db.raw(`
    -- A file names no user, so it can outlive the account that uploaded it.
    create table image_files (
      id uuid primary key,
      jpeg bytea not null
    );

    -- A path means something only together with its holder, so knowing one grants nothing.
    -- file_id has no foreign key because an image can be given before it is uploaded.
    create table images (
      owner_id uuid not null references users on delete cascade,
      path text not null,
      file_id uuid not null default gen_random_uuid(),
      given boolean not null default false,
      created_at timestamptz not null default now(),
      primary key (owner_id, path)
    );
    create index on images (file_id);

    create function give_images() returns trigger language plpgsql as $$
    begin
      insert into images (owner_id, path)
      select owner_id, unnest(new.media_urls) from exercises where id = new.source_id
      on conflict do nothing;

      insert into images (owner_id, path, file_id, given)
      select new.owner_id, path, file_id, true
      from images join exercises using (owner_id)
      where id = new.source_id and path = any(new.media_urls)
      on conflict do nothing;
      return null;
    end $$;

    -- Only the server writes a source_id, and only its writes have an empty write_id.
    create trigger copies_bring_their_images after insert or update of media_urls on exercises
    for each row when (new.source_id is not null and new.write_id = '' and new.media_urls <> '{}')
    execute function give_images();

    create function drop_unheld_file() returns trigger language plpgsql as $$
    begin
      -- Two last holders who leave at once take turns, so that the second sees the first gone.
      perform from image_files where id = old.file_id for update;
      delete from image_files
      where id = old.file_id and not exists (select from images where file_id = old.file_id);
      return null;
    end $$;

    create trigger files_leave_with_their_last_holder after delete on images
    for each row execute function drop_unheld_file();
  `);
}
