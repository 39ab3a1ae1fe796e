import type { Queryable } from '../../db/database';

/** The image at this path of the first of these users who holds one. */
export async function findJpeg(
  tx: Queryable,
  holderIds: readonly string[],
  path: string,
): Promise<Buffer | undefined> {
  const [file] = await tx.query<{ jpeg: Buffer }>(
    `select jpeg from images join image_files on id = file_id
     where owner_id = any($1) and path = $2
     order by array_position($1, owner_id) limit 1`,
    [holderIds, path],
  );
  return file?.jpeg;
}

/** Stores nothing if the path already has a file, or is one that the user was only given. */
export async function insertJpeg(
  tx: Queryable,
  ownerId: string,
  path: string,
  jpeg: Buffer,
): Promise<void> {
  await tx.query('insert into images (owner_id, path) values ($1, $2) on conflict do nothing', [
    ownerId,
    path,
  ]);
  await tx.query(
    `insert into image_files (id, jpeg)
     select file_id, $3 from images where owner_id = $1 and path = $2 and not given
     on conflict do nothing`,
    [ownerId, path, jpeg],
  );
}

export async function countUploads(tx: Queryable, ownerId: string): Promise<number> {
  const [row] = await tx.query<{ count: number }>(
    'select count(*) from images where owner_id = $1 and not given',
    [ownerId],
  );
  return row?.count ?? 0;
}

/** Recent images are spared, since an image can arrive long before the exercise that names it. */
export async function deleteUnused(tx: Queryable, ownerId: string): Promise<void> {
  await tx.query(
    `delete from images
     where owner_id = $1 and created_at < now() - interval '30 days'
       and path not in (select unnest(media_urls) from exercises where owner_id = $1)`,
    [ownerId],
  );
}
