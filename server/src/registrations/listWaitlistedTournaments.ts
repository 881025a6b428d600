import type {PageQuery} from '@finalka/domain/common/schemas';
import type {ServerContext} from '../context';
import {matchAfterCursor, matchSchedule} from '../tournaments/schedule';
import {readSummaryPage} from '../tournaments/summaries';

export function listWaitlistedTournaments(
  {sql, clock}: ServerContext,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Buffer> {
  return readSummaryPage(
    sql,
    sql`
      where tournaments.id in (select tournament_id from waitlist_entries where user_id = ${userId})
        and ${matchSchedule(sql, clock.now())} and ${matchAfterCursor(sql, cursor)}
      order by tournaments.start_at, tournaments.id`,
    limit,
  );
}
