import {refreshClubAnalytics} from '../analytics/refreshClubAnalytics';
import type {Transaction} from '../database/transaction';
import {publishRecordChange} from '../players/publishRecordChange';
import {syncCountedAchievements} from '../players/syncAchievements';
import {syncTop100} from '../players/syncTop100';
import {lockStandings} from '../rating/lockStandings';
import {updateRankIndex} from '../rating/rankIndex';
import {requireRow} from '../database/rows';
import {recordResults} from './recordResults';
import {addToStandings, addToStatistics, selectResultDeltas} from './totals';

interface ResultScope {
  clubId: string;
  seasonId: string | null;
  userIds: string[];
  /** Whether the totals already include this tournament. */
  isCounted: boolean;
}

/**
 * Runs `writeResults`, which changes places or points of a locked tournament, and replaces
 * that tournament's share of standings, ranks, statistics and achievements.
 */
export async function changeResults(
  transaction: Transaction,
  tournamentId: string,
  writeResults: () => Promise<unknown>,
): Promise<void> {
  const {sql} = transaction;
  const {clubId, seasonId, userIds, isCounted} = requireRow(
    await sql<ResultScope[]>`
      select club_id, season_id, user_ids, is_counted
      from tournaments, lateral (
        select coalesce(array_agg(user_id), '{}') as user_ids, count(points) > 0 as is_counted
        from registrations where tournament_id = tournaments.id and place is not null
      ) as players
      where tournaments.id = ${tournamentId}`,
  );
  const isPlayer = sql`user_id = any(${userIds}::uuid[])`;
  const isAffectedStanding = sql`${isPlayer} and season_id = ${seasonId}`;

  function addToTotals(sign: 1 | -1): Promise<unknown> {
    const deltas = selectResultDeltas(
      sql,
      sql`tournaments.id = ${tournamentId}`,
      sign,
    );
    return Promise.all([
      addToStatistics(sql, deltas),
      addToStandings(sql, deltas),
    ]);
  }

  // Each group takes one round trip, and PostgreSQL runs its statements in the listed order.
  await Promise.all([
    lockStandings(transaction),
    updateRankIndex(sql, isAffectedStanding, -1),
  ]);
  if (isCounted) {
    await addToTotals(-1);
    for (const table of ['player_statistics', 'standings', 'club_standings']) {
      await sql`delete from ${sql(table)} where ${isPlayer} and played = 0`;
    }
  }
  await writeResults();
  await Promise.all([
    addToTotals(1),
    updateRankIndex(sql, isAffectedStanding, 1),
    syncCountedAchievements(transaction, isPlayer),
    syncTop100(transaction),
    publishRecordChange(sql, userIds),
    refreshClubAnalytics(transaction, clubId),
  ]);
}

/** Awards the points of a tournament that the caller has locked and marked finished, with places 1…N. */
export function applyResults(
  transaction: Transaction,
  tournamentId: string,
  {isWinnerMarked}: {isWinnerMarked: boolean},
): Promise<void> {
  const {sql, now} = transaction;
  return changeResults(transaction, tournamentId, () =>
    recordResults(sql, sql`tournaments.id = ${tournamentId}`, {
      finishedAt: now,
      isWinnerMarked,
    }),
  );
}
