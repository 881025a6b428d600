import type {Language} from '@finalka/domain/common/language';
import type {PlayerCard} from '@finalka/domain/players/schemas';
import {selectPersonColumns} from '../account/personColumns';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import {findLatestSeason} from '../rating/seasonQueries';
import {findStanding} from '../rating/standings';
import {listHistory} from './history';

const RECENT_WIN_COUNT = 3;

export async function findLatestStanding(
  context: ServerContext,
  userId: string,
  language: Language,
): Promise<Pick<PlayerCard, 'season' | 'standing'>> {
  const season = await findLatestSeason(context.sql, context.clock.now());
  const standing =
    season &&
    (await findStanding(context, {
      seasonId: season.id,
      userId,
      language,
      includesCityRank: true,
    }));
  return {season, standing};
}

export async function getPlayerCard(
  context: ServerContext,
  userId: string,
  language: Language,
): Promise<PlayerCard> {
  const {sql} = context;
  const [players, latestStanding, wins] = await Promise.all([
    sql<Omit<PlayerCard, 'season' | 'standing' | 'recentWins'>[]>`
      select ${selectPersonColumns(sql, language)}, users.deleted_at is not null as is_deleted,
        (select name from cities where id = users.city_id) as city,
        array(select code from user_achievements where user_id = users.id) as achievement_codes,
        (
          select json_build_object(
            'played', coalesce(sum(played), 0),
            'wins', coalesce(sum(wins), 0),
            'finalTables', coalesce(sum(final_tables), 0),
            'averagePlace', round(sum(place_sum)::numeric / sum(played), 1)
          )
          from player_statistics where user_id = users.id
        ) as statistics
      from users where id = ${userId}`,
    findLatestStanding(context, userId, language),
    listHistory(sql, userId, {filter: 'wins', limit: RECENT_WIN_COUNT}),
  ]);
  return {
    ...requireRow(players, 'user_not_found'),
    ...latestStanding,
    recentWins: wins.items,
  };
}
