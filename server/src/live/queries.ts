import {ApiError} from '@finalka/domain/api/errors';
import type {Language} from '@finalka/domain/common/language';
import type {
  Board,
  BoardSeat,
  LiveFacts,
  LiveState,
  OwnEntry,
  PodiumEntry,
} from '@finalka/domain/live/schemas';
import {calculatePoints} from '@finalka/domain/rating/points';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable, SqlFragment} from '../database/connect';
import {requireRow} from '../database/rows';
import {getTournament} from '../tournaments/queries';
import {findBoardTournamentId} from './boardLinks';

const PODIUM_SIZE = 3;

interface LiveStateRow extends LiveFacts, Omit<OwnEntry, 'securedPoints'> {
  isCheckedIn: boolean;
  finalTable: boolean;
  takenPlaces: number[];
}

function selectLiveFacts(sql: Queryable, tournamentId: string): SqlFragment {
  return sql`
    select field.*,
      (select jsonb_build_object('structure', structure, 'anchor', anchor)
        from tournament_clocks where tournament_id = tournaments.id) as clock
    from tournaments, lateral (
      select count(*) as player_count,
        count(*) filter (where place is null) as remaining_player_count,
        coalesce(sum(reentry_count), 0) as reentry_count,
        coalesce(array_agg(place) filter (where place is not null), '{}') as taken_places
      from registrations
      where tournament_id = tournaments.id and state = 'checked_in'
    ) as field
    where tournaments.id = ${tournamentId}`;
}

/** Typed places can leave gaps, so this is not always the number of players left. */
function findWorstFreePlace({playerCount, takenPlaces}: LiveStateRow): number {
  const takenPlaceSet = new Set(takenPlaces);
  let place = playerCount;
  while (takenPlaceSet.has(place)) {
    place -= 1;
  }
  return place;
}

function toOwnEntry(row: LiveStateRow): OwnEntry {
  const {tableNumber, seatNumber, place, playerCount, finalTable} = row;
  const points = calculatePoints({
    place: place ?? findWorstFreePlace(row),
    playerCount,
    finalTable,
  });
  return {tableNumber, seatNumber, place, securedPoints: points.total};
}

export async function getLiveState(
  sql: Queryable,
  tournamentId: string,
  userId: string,
): Promise<LiveState> {
  const rows = await sql<LiveStateRow[]>`
    select facts.*, own.id is not null as is_checked_in, own.table_number, own.seat_number, own.place, own.final_table
    from (${selectLiveFacts(sql, tournamentId)}) as facts
    left join registrations as own
      on own.tournament_id = ${tournamentId} and own.user_id = ${userId} and own.state = 'checked_in'`;
  const row = requireRow(rows, 'tournament_not_found');
  return {...row, ownEntry: row.isCheckedIn ? toOwnEntry(row) : null};
}

export async function getBoard(
  sql: Queryable,
  token: string,
  language: Language,
): Promise<Board> {
  const tournamentId = await findBoardTournamentId(sql, token);
  if (!tournamentId) {
    throw new ApiError('board_link_unknown');
  }
  const [tournament, facts, seats, podium] = await Promise.all([
    getTournament(sql, tournamentId),
    sql<LiveFacts[]>`${selectLiveFacts(sql, tournamentId)}`,
    sql<BoardSeat[]>`
      select table_number, seat_number, ${selectPersonColumns(sql, language)}
      from registrations join users on users.id = registrations.user_id
      where tournament_id = ${tournamentId} and table_number is not null
      order by table_number, seat_number`,
    sql<PodiumEntry[]>`
      select place, points, ${selectPersonColumns(sql, language)}
      from registrations join users on users.id = registrations.user_id
      where tournament_id = ${tournamentId} and place <= ${PODIUM_SIZE} and points is not null
      order by place`,
  ]);
  return {...requireRow(facts), tournament, seats, podium};
}
