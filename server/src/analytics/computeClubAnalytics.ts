import type {
  AnalyticsPeriod,
  ClubAnalytics,
  PeriodUnit,
} from '@finalka/domain/analytics/schemas';
import {fromClubTime} from '@finalka/domain/common/clubTime';
import type {Queryable} from '../database/connect';
import {requireRow} from '../database/rows';

export const PERIOD_COUNT = 6;

interface ChartRange {
  unit: PeriodUnit;
  firstDay: string;
  timeZone: string;
}

/**
 * Reads only the tournaments of the charted periods, so the cost does not grow with the club's history: a player
 * is returning when their all-time count in `player_statistics` exceeds their games from that period on.
 */
export async function computeClubAnalytics(
  sql: Queryable,
  clubId: string,
  {unit, firstDay, timeZone}: ChartRange,
): Promise<ClubAnalytics> {
  const periodLength = `1 ${unit}`;
  const periods = await sql<(AnalyticsPeriod & {playerCount: number})[]>`
    with periods as (
      select (${firstDay}::date + period_index * ${periodLength}::text::interval)::date as start_date
      from generate_series(0, ${PERIOD_COUNT - 1}::integer) as period_index
    ), finished as (
      select id, date_trunc(${unit}, start_at at time zone ${timeZone})::date as start_date
      from tournaments join results on results.tournament_id = tournaments.id
      where club_id = ${clubId} and voided_at is null
        and start_at >= ${fromClubTime({day: firstDay, time: '00:00'}, timeZone)}
    ), visits as (
      select user_id, start_date,
        count(*) filter (where state = 'checked_in') as check_in_count,
        count(*) filter (where state = 'no_show') as no_show_count
      from finished join registrations on registrations.tournament_id = finished.id
      group by user_id, start_date
    ), classified_visits as (
      select visits.*,
        played > sum(check_in_count) over (partition by visits.user_id order by start_date desc) as is_returning
      from visits
      left join player_statistics on player_statistics.user_id = visits.user_id and club_id = ${clubId}
    )
    select periods.start_date,
      (select count(*) from finished where finished.start_date = periods.start_date) as tournament_count,
      coalesce(sum(check_in_count), 0) as check_in_count,
      coalesce(sum(no_show_count), 0) as no_show_count,
      count(*) filter (where check_in_count > 0 and not is_returning) as new_player_count,
      count(*) filter (where check_in_count > 0 and is_returning) as returning_player_count,
      (select count(distinct user_id) from visits where check_in_count > 0) as player_count
    from periods left join classified_visits using (start_date)
    group by periods.start_date
    order by periods.start_date`;
  return {periods, playerCount: requireRow(periods).playerCount};
}
