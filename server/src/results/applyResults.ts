import type {Transaction} from '../database/transaction';
import {publishRecordChange} from '../players/publishRecordChange';
import {syncCountedAchievements} from '../players/syncAchievements';
import {syncTop100} from '../players/syncTop100';
import {lockStandings} from '../rating/lockStandings';
import {updateRankIndex} from '../rating/rankIndex';
import {requireRow} from '../database/rows';
import {recordResults} from './recordResults';
import {addToStandings, addToStatistics, selectResultDeltas} from './totals';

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
  const {seasonId, userIds, isCounted} = requireRow(
    await sql<
      {seasonId: string | null; userIds: string[]; isCounted: boolean}[]
    >`
      select (select season_id from tournaments where id = ${tournamentId}),
        coalesce(array_agg(user_id), '{}') as user_ids, count(points) > 0 as is_counted
      from registrations where tournament_id = ${tournamentId} and place is not null`,
  );
  const isPlayer = sql`user_id = any(${userIds}::uuid[])`;
  const isAffectedStanding = sql`${isPlayer} and season_id = ${seasonId}`;

  async function addToTotals(sign: 1 | -1): Promise<void> {
    const deltas = selectResultDeltas(
      sql,
      sql`tournaments.id = ${tournamentId}`,
      sign,
    );
    await addToStatistics(sql, deltas);
    await addToStandings(sql, deltas);
  }

  await lockStandings(transaction);
  await updateRankIndex(sql, isAffectedStanding, -1);
  if (isCounted) {
    await addToTotals(-1);
    for (const table of ['player_statistics', 'standings', 'club_standings']) {
      await sql`delete from ${sql(table)} where ${isPlayer} and played = 0`;
    }
  }
  await writeResults();
  await addToTotals(1);
  await updateRankIndex(sql, isAffectedStanding, 1);

  await syncCountedAchievements(transaction, isPlayer);
  await syncTop100(transaction);
  await publishRecordChange(sql, userIds);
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
