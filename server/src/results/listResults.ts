import type {Language} from '@finalka/domain/common/language';
import type {PageQuery} from '@finalka/domain/common/schemas';
import type {
  PlayerResult,
  ResultsPage,
  ResultSummary,
} from '@finalka/domain/results/schemas';
import * as z from 'zod';
import {selectPersonColumns} from '../account/personColumns';
import type {Queryable} from '../database/connect';
import {buildPage, decodeCursor, limitToPage} from '../database/pagination';
import {requireRow} from '../database/rows';

const placeSchema = z.int32();

interface ResultsRequest extends PageQuery {
  tournamentId: string;
  userId: string;
  language: Language;
}

export async function findResultSummary(
  sql: Queryable,
  tournamentId: string,
): Promise<ResultSummary | null> {
  const [summary] = await sql<
    ResultSummary[]
  >`select * from results where tournament_id = ${tournamentId}`;
  return summary ?? null;
}

export async function listResults(
  sql: Queryable,
  {tournamentId, userId, language, cursor, limit}: ResultsRequest,
): Promise<ResultsPage> {
  const lastPlace = decodeCursor(placeSchema, cursor) ?? 0;
  const summary = await findResultSummary(sql, tournamentId);
  if (!summary) {
    requireRow(
      await sql`select id from tournaments where id = ${tournamentId}`,
      'tournament_not_found',
    );
    return {items: [], nextCursor: null, summary, ownResult: null};
  }
  const playerResults = sql`
    select place, final_table, coalesce(points, 0) as points, ${selectPersonColumns(sql, language)}
    from registrations join users on users.id = registrations.user_id
    where tournament_id = ${tournamentId} and place is not null`;
  const [rows, [ownResult = null]] = await Promise.all([
    sql<
      PlayerResult[]
    >`${playerResults} and place > ${lastPlace} order by place ${limitToPage(sql, limit)}`,
    sql<PlayerResult[]>`${playerResults} and user_id = ${userId}`,
  ]);
  return {...buildPage(rows, limit, row => row.place), summary, ownResult};
}
