import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@finalka/domain/common/schemas';
import type {
  HistoryEntry,
  HistoryFilter,
} from '@finalka/domain/players/schemas';
import * as z from 'zod';
import type {Queryable} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export async function listHistory(
  sql: Queryable,
  userId: string,
  {filter, cursor, limit}: PageQuery & {filter: HistoryFilter},
): Promise<Page<HistoryEntry>> {
  const lastSortKey = decodeCursor(sortKeySchema, cursor);
  const matchesFilter = {
    all: sql`true`,
    wins: sql`place = 1 and points is not null`,
    finalTables: sql`(final_table or place = 1) and points is not null`,
  }[filter];
  const rows = await sql<(HistoryEntry & {checkedInAt: string})[]>`
    select tournament_id, checked_in_at, place, final_table, coalesce(points, 0) as points,
      results.player_count, corrected_at is not null as is_corrected, voided_at is not null as is_voided,
      title, start_at, clubs.name as club_name, time_zone
    from registrations
    join results using (tournament_id)
    join tournaments on tournaments.id = tournament_id
    join clubs on clubs.id = tournaments.club_id
    join cities on cities.id = tournaments.city_id
    where user_id = ${userId} and place is not null and ${matchesFilter}
      ${lastSortKey ? sql`and (checked_in_at, tournament_id) < (${new Date(lastSortKey[0])}, ${lastSortKey[1]})` : sql``}
    order by checked_in_at desc, tournament_id desc
    ${limitToPage(sql, limit)}`;
  return buildPage(rows, limit, row => [row.checkedInAt, row.tournamentId]);
}
