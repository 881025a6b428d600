import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';

interface ExitLookup {
  tournamentId: string;
  playerId: string;
  /** A log entry to count as undone. */
  ignoredEntryId?: number;
}

/**
 * Counts the players who are out and went out before `playerId`, by the log.
 * It is 0 for a player whose place was typed, since that says nothing of the order of exits.
 */
export async function countEarlierExits(
  {sql}: Transaction,
  {tournamentId, playerId, ignoredEntryId}: ExitLookup,
): Promise<number> {
  const rows = await sql<{exitCount: number}[]>`
    with entries as (
      select id, player_id, kind from floor_log
      where tournament_id = ${tournamentId} and undone_at is null and id is distinct from ${ignoredEntryId ?? null}
    ), exits as (
      select distinct on (player_id) * from entries
      where kind in ('elimination', 'place') and not exists (
        select from entries as later
        where later.player_id = entries.player_id and later.id > entries.id
          and later.kind in ('reentry', 'reinstatement')
      )
      order by player_id, id
    )
    select count(*) as exit_count from exits
    where id < (select id from exits where player_id = ${playerId} and kind = 'elimination')`;
  return requireRow(rows).exitCount;
}
