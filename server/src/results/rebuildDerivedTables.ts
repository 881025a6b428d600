import {refreshClubAnalytics} from '../analytics/refreshClubAnalytics';
import type {Transaction} from '../database/transaction';
import {syncCountedAchievements} from '../players/syncAchievements';
import {syncTop100} from '../players/syncTop100';
import {lockStandings} from '../rating/lockStandings';
import {segmentLargeTies, updateRankIndex} from '../rating/rankIndex';
import {recordResults} from './recordResults';
import {addToStandings, addToStatistics, selectResultDeltas} from './totals';

const SEASON_TABLES = [
  'standings',
  'club_standings',
  'rank_block_counts',
  'rank_point_counts',
  'rank_tie_segments',
];

async function rebuildStandings(transaction: Transaction): Promise<void> {
  const {sql} = transaction;
  await lockStandings(transaction);
  // With the default 4 MB, grouping a national season's results spills to disk.
  await sql`set local work_mem = '128MB'`;
  // The connection's lower value would read every registration through an index.
  await sql`set local random_page_cost = 4`;
  for (const table of SEASON_TABLES) {
    await sql`delete from ${sql(table)}`;
  }
  await addToStandings(sql, selectResultDeltas(sql, sql`true`, 1));
  await updateRankIndex(sql, sql`true`, 1);
  await segmentLargeTies(sql);
}

/**
 * Derives points, standings, ranks, statistics and achievements from the places in finished
 * tournaments, for use after a bulk insert. It leaves no achievement waiting for its celebration.
 */
export async function rebuildDerivedTables(
  transaction: Transaction,
): Promise<void> {
  const {sql} = transaction;
  const allRows = sql`true`;
  await recordResults(sql, allRows, null);
  await rebuildStandings(transaction);
  await sql`delete from player_statistics`;
  await addToStatistics(sql, selectResultDeltas(sql, allRows, 1));
  await syncCountedAchievements(transaction, allRows);
  await syncTop100(transaction);
  await sql`update user_achievements set is_celebrated = true where not is_celebrated`;
  const clubs = await sql<{id: string}[]>`select id from clubs`;
  await Promise.all(clubs.map(({id}) => refreshClubAnalytics(transaction, id)));
}
