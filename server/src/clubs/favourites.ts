import {lockAccount} from '../account/queries';
import {publishChatAccess} from '../chat/publishChatAccess';
import type {Queryable} from '../database/connect';
import type {Transaction} from '../database/transaction';
import {assertClubVerified, getClub} from './queries';

export async function addFavourite(
  transaction: Transaction,
  userId: string,
  clubId: string,
): Promise<void> {
  const {sql, now} = transaction;
  await lockAccount(transaction, userId);
  assertClubVerified(await getClub(sql, clubId));
  await sql`insert into favourites ${sql({userId, clubId, createdAt: now})} on conflict do nothing`;
  await publishChatAccess(transaction, userId, clubId);
}

export async function removeFavourite(
  transaction: Transaction,
  userId: string,
  clubId: string,
): Promise<void> {
  await transaction.sql`delete from favourites where user_id = ${userId} and club_id = ${clubId}`;
  await publishChatAccess(transaction, userId, clubId);
}

export async function isFavouriteClub(
  sql: Queryable,
  userId: string,
  clubId: string,
): Promise<boolean> {
  const rows =
    await sql`select from favourites where user_id = ${userId} and club_id = ${clubId}`;
  return rows.length > 0;
}
