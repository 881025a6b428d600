import {ACHIEVEMENTS} from '@finalka/domain/players/achievements';
import type {Queryable, SqlFragment} from '../database/connect';
import type {Transaction} from '../database/transaction';
import {publishRecordChange} from './publishRecordChange';

/** Rows of `user_id, code, progress, target, is_held` for every achievement but `top_100`. `condition` filters `user_id`. */
export function selectProgress(
  sql: Queryable,
  condition: SqlFragment,
): SqlFragment {
  return sql`
    select user_id, counted.*, counted.code = any(held_codes) as is_held
    from (select id as user_id from users) as players,
    lateral (
      select coalesce(sum(played), 0) as played, coalesce(sum(wins), 0) as wins,
        coalesce(sum(final_tables), 0) as final_tables, count(*) as club_count,
        count(*) > 0 or (
          select true from registrations where user_id = players.user_id and state = 'checked_in' limit 1
        ) is not null as has_checked_in
      from player_statistics where user_id = players.user_id
    ) as totals,
    lateral (
      select coalesce(array_agg(code), '{}') as held_codes
      from user_achievements where user_id = players.user_id
    ) as held,
    lateral (values
      ('first_check_in', has_checked_in::integer, ${ACHIEVEMENTS.first_check_in.target}::integer),
      ('first_win', wins, ${ACHIEVEMENTS.first_win.target}),
      ('ten_tournaments', played, ${ACHIEVEMENTS.ten_tournaments.target}),
      ('five_final_tables', final_tables, ${ACHIEVEMENTS.five_final_tables.target}),
      ('five_clubs', club_count, ${ACHIEVEMENTS.five_clubs.target})
    ) as counted (code, progress, target)
    where ${condition}`;
}

/** Awards and revokes by the current counts. Returns the ids of the users whose achievements changed. */
export async function syncCountedAchievements(
  {sql, now}: Transaction,
  condition: SqlFragment,
): Promise<string[]> {
  const rows = await sql<{userId: string}[]>`
    with changes as (
      select user_id, code, progress >= target as is_earned
      from (${selectProgress(sql, condition)}) as counts
      where (progress >= target) <> is_held
    ), awarded as (
      insert into user_achievements (user_id, code, earned_at)
      select user_id, code, ${now} from changes where is_earned
      on conflict do nothing
    ), revoked as (
      delete from user_achievements
      where ${condition} and (user_id, code) in (select user_id, code from changes where not is_earned)
    )
    select distinct user_id from changes`;
  return rows.map(row => row.userId);
}

/** Orders one player's changes in different tournaments, which would not see each other. */
async function lockAchievements(
  sql: Queryable,
  condition: SqlFragment,
): Promise<void> {
  await sql`select from user_achievements where ${condition} and code = 'first_check_in' for update`;
}

/** Call after a check-in or its undo. */
export async function syncAchievements(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  const {sql} = transaction;
  const isPlayer = sql`user_id = any(${userIds}::uuid[])`;
  const [, changedUserIds] = await Promise.all([
    lockAchievements(sql, isPlayer),
    syncCountedAchievements(transaction, isPlayer),
  ]);
  await publishRecordChange(sql, changedUserIds);
}
