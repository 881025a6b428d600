import type {TournamentSummary} from '@finalka/domain/tournaments/schemas';
import type {Queryable, SqlFragment} from '../database/connect';
import {
  renderIdentifier,
  renderInstant,
  renderInteger,
  renderObject,
  renderText,
} from '../database/jsonSql';
import {limitToPage} from '../database/pagination';
import {readJsonPage} from '../database/readJsonPage';

/** For a query that joins `tournaments`, `clubs` and `cities`. */
export const SUMMARY_JSON_SQL = renderObject<TournamentSummary>({
  id: renderIdentifier('tournaments.id'),
  clubId: renderIdentifier('tournaments.club_id'),
  clubName: renderText('clubs.name'),
  cityId: renderInteger('tournaments.city_id'),
  city: renderText('cities.name'),
  timeZone: renderIdentifier('cities.time_zone'),
  title: renderText('tournaments.title'),
  startAt: renderInstant('tournaments.start_at'),
  lateRegEndAt: renderInstant('tournaments.late_reg_end_at'),
  capacity: renderInteger('tournaments.capacity'),
  buyIn: renderInteger('tournaments.buy_in'),
  status: renderIdentifier('tournaments.status'),
  registeredCount: renderInteger('tournaments.registered_count'),
});

export function getSortKey({startAt, id}: TournamentSummary): [string, string] {
  return [startAt, id];
}

/** An encoded `Page<TournamentSummary>`. `clauses` are the WHERE, and an ORDER BY of `start_at` and `id`. */
export function readSummaryPage(
  sql: Queryable,
  clauses: SqlFragment,
  limit: number,
): Promise<Buffer> {
  const query = sql`
    select ${sql.unsafe(SUMMARY_JSON_SQL)}
    from tournaments
    join clubs on clubs.id = tournaments.club_id
    join cities on cities.id = tournaments.city_id
    ${clauses}
    ${limitToPage(sql, limit)}`;
  return readJsonPage(query, limit, getSortKey);
}
