import type {Queryable, SqlFragment} from '../database/connect';

/** The clubs where a user has checked in. Ids can repeat. Statistics cover every registration that has points. */
export function selectVisitedClubIds(
  sql: Queryable,
  userId: string | SqlFragment,
): SqlFragment {
  return sql`
    select club_id from player_statistics where user_id = ${userId}
    union all
    select tournaments.club_id from registrations
    join tournaments on tournaments.id = registrations.tournament_id
    where registrations.user_id = ${userId} and registrations.state = 'checked_in' and registrations.points is null`;
}
