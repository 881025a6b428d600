import type {Language} from '@finalka/domain/common/language';
import {DELETED_PLAYER_NAME} from '@finalka/domain/common/person';
import type {
  Standing,
  StandingsPage,
  StandingsQuery,
} from '@finalka/domain/rating/schemas';
import * as z from 'zod';
import {PHOTO_URL_PREFIX} from '../account/personColumns';
import type {ServerContext} from '../context';
import {decodeCursor, encodeCursor} from '../database/pagination';
import {
  getPageStatement,
  STANDING_STATEMENT,
  STANDING_WITH_CITY_RANK_STATEMENT,
  type PageRow,
  type StandingRow,
} from './standingStatements';

export const sortKeySchema = z.string().regex(/^[0-9a-f]{72}$/);
const cursorSchema = z.tuple([z.enum(['after', 'before']), sortKeySchema]);

function toStanding(
  {cities}: ServerContext,
  row: StandingRow,
  seasonId: string,
  language: Language,
): Standing {
  return {
    id: `${seasonId}_${row.userId}`,
    seasonId,
    userId: row.userId,
    displayName: row.displayName ?? DELETED_PLAYER_NAME[language],
    photoUrl: row.photoId && PHOTO_URL_PREFIX + row.photoId,
    cityId: row.cityId,
    city: row.cityId === null ? null : cities.get(row.cityId).name,
    points: row.points,
    played: row.played,
    wins: row.wins,
    finalTables: row.finalTables,
    rank: row.rank,
    cityRank: row.cityRank,
  };
}

interface StandingLookup {
  seasonId: string;
  userId: string;
  language: Language;
  includesCityRank: boolean;
}

export async function findStanding(
  context: ServerContext,
  {seasonId, userId, language, includesCityRank}: StandingLookup,
): Promise<Standing | null> {
  const [row] = await context.sql.unsafe<StandingRow[]>(
    includesCityRank ? STANDING_WITH_CITY_RANK_STATEMENT : STANDING_STATEMENT,
    [seasonId, userId],
    {prepare: true},
  );
  return row ? toStanding(context, row, seasonId, language) : null;
}

/** One statement reads the rows and their ranks, and a cursor holds no rank, so none is stale. */
export async function listStandings(
  context: ServerContext,
  seasonId: string,
  {cityId, aroundUserId, cursor, limit}: StandingsQuery,
  language: Language,
): Promise<StandingsPage> {
  const [position, anchor] =
    decodeCursor(cursorSchema, cursor) ??
    ([aroundUserId ? 'around' : 'top', aroundUserId] as const);
  const isBackward = position === 'before';
  const readRows = (): Promise<PageRow[]> =>
    context.sql.unsafe<PageRow[]>(
      getPageStatement({
        position,
        hasCity: cityId !== undefined,
        rowCount: isBackward ? limit : limit + 1,
      }),
      [seasonId, cityId, anchor].filter(parameter => parameter !== undefined),
      {prepare: true},
    );
  // Everyone who opens the leaderboard asks for the same first pages.
  const rows = await (position === 'top'
    ? context.readCachedStandings(`${seasonId}:${cityId}:${limit}`, readRows)
    : readRows());

  const pageRows = rows.slice(0, limit);
  const [first] = pageRows;
  const last = pageRows.at(-1);
  const hasPreviousPage = first && (first.cityRank ?? first.rank) > 1;
  const hasNextPage = last && (isBackward || rows.length > limit);
  return {
    items: pageRows.map(row => toStanding(context, row, seasonId, language)),
    previousCursor: hasPreviousPage
      ? encodeCursor(['before', first.cursorKey])
      : null,
    nextCursor: hasNextPage ? encodeCursor(['after', last.cursorKey]) : null,
  };
}
