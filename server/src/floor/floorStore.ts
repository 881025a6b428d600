import type {Language} from '@finalka/domain/common/language';
import {isCheckedIn} from '@finalka/domain/floor/roster';
import type {Floor, FloorPlayer, Seating} from '@finalka/domain/floor/schemas';
import {isSameSeat} from '@finalka/domain/floor/seats';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {isDeepStrictEqual} from 'node:util';
import {selectPersonColumns} from '../account/personColumns';
import {createAlerts} from '../alerts/createAlerts';
import {publishChatAccess} from '../chat/publishChatAccess';
import type {Queryable, SqlFragment} from '../database/connect';
import type {Transaction} from '../database/transaction';
import {syncAchievements} from '../players/syncAchievements';

/** The columns of `FloorPlayer`, for a query that joins `registrations` and `users`. */
export function selectPlayerColumns(
  sql: Queryable,
  language: Language,
): SqlFragment {
  return sql`
    ${selectPersonColumns(sql, language)},
    state, checked_in_at, final_table, place, reentry_count, table_number, seat_number`;
}

export async function loadRoster(
  sql: Queryable,
  tournamentId: string,
  language: Language,
): Promise<Omit<Floor, 'tournament'>> {
  const [players, [seating = null]] = await Promise.all([
    sql<FloorPlayer[]>`
      select ${selectPlayerColumns(sql, language)}
      from registrations
      join users on users.id = registrations.user_id
      where tournament_id = ${tournamentId} and state <> 'cancelled'
      order by registrations.user_id`,
    sql<
      Seating[]
    >`select table_size, open_tables from seatings where tournament_id = ${tournamentId}`,
  ]);
  return {players: [...players], seating};
}

export async function loadFloor(
  sql: Queryable,
  tournament: Tournament,
  language: Language,
): Promise<Floor> {
  return {tournament, ...(await loadRoster(sql, tournament.id, language))};
}

interface PlayerChange {
  before: FloorPlayer;
  after: FloorPlayer;
}

// The floor rules never add, remove or reorder players, so the two lists match by index.
function listPlayerChanges(before: Floor, after: Floor): PlayerChange[] {
  return before.players
    .map((player, index) => ({
      before: player,
      after: after.players[index] ?? player,
    }))
    .filter(change => !isDeepStrictEqual(change.before, change.after));
}

async function savePlayers(
  sql: Queryable,
  tournamentId: string,
  players: FloorPlayer[],
): Promise<void> {
  await sql`
    update registrations set
      state = player.state, checked_in_at = "checkedInAt", final_table = "finalTable", place = player.place,
      reentry_count = "reentryCount", table_number = "tableNumber", seat_number = "seatNumber"
    from json_to_recordset(${JSON.stringify(players)}::text::json) as player (
      "userId" uuid, state text, "checkedInAt" timestamptz, "finalTable" boolean, place integer,
      "reentryCount" integer, "tableNumber" smallint, "seatNumber" smallint
    )
    where tournament_id = ${tournamentId} and user_id = "userId"`;
}

async function saveSeating(
  sql: Queryable,
  {tournament, seating}: Floor,
): Promise<void> {
  await (seating
    ? sql`
      insert into seatings (tournament_id, table_size, open_tables)
      values (${tournament.id}, ${seating.tableSize}, ${seating.openTables}::integer[])
      on conflict (tournament_id) do update set table_size = excluded.table_size, open_tables = excluded.open_tables`
    : sql`delete from seatings where tournament_id = ${tournament.id}`);
}

async function notifyPlayer(
  transaction: Transaction,
  tournament: Tournament,
  {before, after}: PlayerChange,
): Promise<void> {
  const {userId, tableNumber, seatNumber} = after;
  if (isCheckedIn(before) !== isCheckedIn(after)) {
    await Promise.all([
      syncAchievements(transaction, [userId]),
      publishChatAccess(transaction, userId, tournament.clubId),
    ]);
  } else if (
    before.place === null &&
    tableNumber &&
    seatNumber &&
    !isSameSeat(before, after)
  ) {
    await createAlerts(transaction, {
      kind: 'seat_change',
      tournamentId: tournament.id,
      userIds: [userId],
      details: {table: tableNumber, seat: seatNumber},
    });
  }
}

async function notifyPlayers(
  transaction: Transaction,
  tournament: Tournament,
  changes: PlayerChange[],
): Promise<void> {
  // Pipelined, so that a draw of 500 seats takes as many round trips as one move.
  await Promise.all(
    changes.map(change => notifyPlayer(transaction, tournament, change)),
  );
  await createAlerts(transaction, {
    kind: 'final_table',
    tournamentId: tournament.id,
    userIds: changes
      .filter(({before, after}) => after.finalTable && !before.finalTable)
      .map(({after}) => after.userId),
  });
}

/** Writes the difference between two states of a locked tournament. Returns whether there was any. */
export async function saveFloor(
  transaction: Transaction,
  before: Floor,
  after: Floor,
): Promise<boolean> {
  const {sql, now} = transaction;
  const {tournament} = after;
  const changes = listPlayerChanges(before, after);
  const hasNewStatus = tournament.status !== before.tournament.status;
  const hasNewSeating = !isDeepStrictEqual(before.seating, after.seating);

  if (hasNewStatus) {
    await sql`update tournaments set status = ${tournament.status}, updated_at = ${now} where id = ${tournament.id}`;
  }
  if (hasNewSeating) {
    await saveSeating(sql, after);
  }
  if (changes.length > 0) {
    await savePlayers(
      sql,
      tournament.id,
      changes.map(change => change.after),
    );
  }
  if (tournament.status !== 'finished') {
    await notifyPlayers(transaction, tournament, changes);
  }
  return hasNewStatus || hasNewSeating || changes.length > 0;
}
