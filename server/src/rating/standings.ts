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
import {encodeJson} from '../http/encodeJson';
import {getSeason} from './seasonQueries';
import {
  getPageStatement,
  STANDING_STATEMENT,
  STANDING_WITH_CITY_RANK_STATEMENT,
} from './standingStatements';

export const sortKeySchema = z.string().regex(/^[0-9a-f]{72}$/);
const cursorSchema = z.tuple([z.enum(['after', 'before']), sortKeySchema]);

interface StandingRow extends Omit<
  Standing,
  'id' | 'seasonId' | 'displayName' | 'photoUrl' | 'city'
> {
  displayName: string | null;
  photoId: string | null;
}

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
async function readStandingsPage(
  context: ServerContext,
  seasonId: string,
  {cityId, aroundUserId, cursor, limit}: StandingsQuery,
  language: Language,
): Promise<StandingsPage> {
  const [position, anchor] =
    decodeCursor(cursorSchema, cursor) ??
    ([aroundUserId ? 'around' : 'top', aroundUserId] as const);
  const isBackward = position === 'before';
  const rows = await context.sql.unsafe<(StandingRow & {cursorKey: string})[]>(
    getPageStatement({
      position,
      hasCity: cityId !== undefined,
      rowCount: isBackward ? limit : limit + 1,
    }),
    [seasonId, cityId, anchor].filter(parameter => parameter !== undefined),
    {prepare: true},
  );
  if (rows.length === 0) {
    // Distinguishes an unknown season from an empty one, at no cost to the usual call.
    await getSeason(context.sql, seasonId, context.clock.now());
  }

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

/** An encoded `StandingsPage`. First pages are cached, because everyone who opens the leaderboard asks for them. */
export function listStandings(
  context: ServerContext,
  seasonId: string,
  query: StandingsQuery,
  language: Language,
): Promise<Buffer> {
  const {cityId, aroundUserId, cursor, limit} = query;
  const readEncodedPage = async (): Promise<Buffer> =>
    encodeJson(await readStandingsPage(context, seasonId, query, language));
  return cursor || aroundUserId
    ? readEncodedPage()
    : context.readCachedStandings(
        `${seasonId}:${cityId}:${limit}:${language}`,
        readEncodedPage,
      );
}
