import {TOP_RANK_LIMIT} from '@finalka/domain/players/achievements';
import {getSeasonDay} from '@finalka/domain/rating/seasons';
import type {Transaction} from '../database/transaction';
import {publishRecordChange} from './publishRecordChange';

/** Makes the holders of `top_100` exactly the leaders of the ended seasons. Call it under `lockStandings`. */
export async function syncTop100({sql, now}: Transaction): Promise<void> {
  const rows = await sql<{userId: string}[]>`
    with leaders as (
      select user_id from seasons, lateral (
        select user_id, points from standings where season_id = seasons.id
        order by sort_key limit ${TOP_RANK_LIMIT}
      ) as top_standings
      where end_date < ${getSeasonDay(now)} and points > 0
    ), awarded as (
      insert into user_achievements (user_id, code, earned_at)
      select user_id, 'top_100', ${now} from leaders
      on conflict do nothing
      returning user_id
    ), revoked as (
      delete from user_achievements
      where code = 'top_100' and user_id not in (select user_id from leaders)
      returning user_id
    )
    select user_id from awarded union all select user_id from revoked`;
  await publishRecordChange(
    sql,
    rows.map(row => row.userId),
  );
}
