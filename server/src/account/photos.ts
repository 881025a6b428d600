import type {Queryable} from '../database/connect';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';

export async function getPhoto(
  sql: Queryable,
  photoId: string,
): Promise<Buffer> {
  const rows = await sql<{jpeg: Buffer}[]>`
    select jpeg from photos where id = ${photoId}`;
  return requireRow(rows, 'not_found').jpeg;
}

/** Deletes the user's photo, and stores `jpeg` under a new id unless it is null. */
export async function replacePhoto(
  {sql}: Transaction,
  userId: string,
  jpeg: Buffer | null,
): Promise<void> {
  await sql`delete from photos where id = (select photo_id from users where id = ${userId})`;
  if (jpeg) {
    await sql`
      with photo as (insert into photos (jpeg) values (${jpeg}) returning id)
      update users set photo_id = photo.id from photo where users.id = ${userId}`;
  }
}
