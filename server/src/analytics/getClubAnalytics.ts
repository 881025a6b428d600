import type {
  ClubAnalytics,
  PeriodUnit,
} from '@finalka/domain/analytics/schemas';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import {computeClubAnalytics, PERIOD_COUNT} from './computeClubAnalytics';

interface StoredAnalytics {
  timeZone: string;
  firstDay: string;
  revision: number;
  /** Null unless it was computed for `timeZone`, `firstDay` and the club's current results. */
  analytics: ClubAnalytics | null;
}

/** Returns the stored charts, or computes and stores them. */
export async function getClubAnalytics(
  {sql, clock}: ServerContext,
  clubId: string,
  unit: PeriodUnit,
): Promise<ClubAnalytics> {
  const rows = await sql<StoredAnalytics[]>`
    with club as (
      select time_zone, (
          date_trunc(${unit}, ${clock.now()}::timestamptz at time zone time_zone)
            - ${`${PERIOD_COUNT - 1} ${unit}`}::text::interval
        )::date as first_day
      from clubs join cities on cities.id = clubs.city_id
      where clubs.id = ${clubId}
    )
    select club.*, coalesce(revision, 0) as revision,
      case when (stored.time_zone, stored.first_day) = (club.time_zone, club.first_day) then analytics end as analytics
    from club left join club_analytics as stored on club_id = ${clubId} and unit = ${unit}`;
  const {
    timeZone,
    firstDay,
    revision,
    analytics: storedAnalytics,
  } = requireRow(rows, 'club_not_found');
  if (storedAnalytics) {
    return storedAnalytics;
  }

  const analytics = await computeClubAnalytics(sql, clubId, {
    unit,
    firstDay,
    timeZone,
  });
  // If results changed during the computation, the revision differs and nothing is stored.
  await sql`
    insert into club_analytics as stored (club_id, unit, revision, time_zone, first_day, analytics)
    values (${clubId}, ${unit}, ${revision}, ${timeZone}, ${firstDay}, ${JSON.stringify(analytics)}::text::jsonb)
    on conflict (club_id, unit) do update
    set time_zone = excluded.time_zone, first_day = excluded.first_day, analytics = excluded.analytics
    where stored.revision = excluded.revision`;
  return analytics;
}
