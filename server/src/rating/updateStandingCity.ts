import type {Transaction} from '../database/transaction';
import {lockStandings} from './lockStandings';
import {updateRankIndex} from './rankIndex';

/** Moves the user's standings in every season to `cityId`. Call it after every tournament lock. */
export async function updateStandingCity(
  transaction: Transaction,
  userId: string,
  cityId: number,
): Promise<void> {
  const {sql} = transaction;
  await lockStandings(transaction);
  await updateRankIndex(sql, sql`user_id = ${userId}`, -1);
  await sql`update standings set city_id = ${cityId} where user_id = ${userId}`;
  await updateRankIndex(sql, sql`user_id = ${userId}`, 1);
}
