import type {Transaction} from '../database/transaction';

/**
 * Serializes writes to the tables derived from results, until the transaction ends. One lock covers
 * all seasons, because statistics and badges span them. Take it after every tournament lock.
 */
export async function lockStandings({sql}: Transaction): Promise<void> {
  await sql`select lock_standings()`;
}
