import type {Page, PageQuery} from '@finalka/domain/common/schemas';
import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import type {ServerContext} from '../context';
import {buildPage, limitToPage} from '../database/pagination';
import {
  getSortKey,
  matchAfterCursor,
  matchSchedule,
  selectSummaryColumns,
  toSummary,
  type SummaryRow,
} from '../tournaments/schedule';

export async function listWaitlistedTournaments(
  {sql, clock, cities}: ServerContext,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<TournamentSummary>> {
  const rows = await sql<SummaryRow[]>`
    select ${selectSummaryColumns(sql)}
    from waitlist_entries
    join tournaments on tournaments.id = waitlist_entries.tournament_id
    join clubs on clubs.id = tournaments.club_id
    where user_id = ${userId} and ${matchSchedule(sql, clock.now())} and ${matchAfterCursor(sql, cursor)}
    order by tournaments.start_at, tournaments.id
    ${limitToPage(sql, limit)}`;
  return buildPage(
    rows.map(row => toSummary(cities, row)),
    limit,
    getSortKey,
  );
}
