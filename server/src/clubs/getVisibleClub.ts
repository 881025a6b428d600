import {ApiError} from '@finalka/domain/api/errors';
import type {RatingSummary} from '@finalka/domain/reviews/summarizeStars';
import type {Queryable} from '../database/connect';
import type {Actor} from '../http/access';
import {getClub, type ClubRow} from './queries';

// Actor.clubId is null while the club is suspended, so it cannot answer this.
async function isClubAdmin(
  sql: Queryable,
  userId: string,
  clubId: string,
): Promise<boolean> {
  const rows =
    await sql`select from users where id = ${userId} and club_id = ${clubId}`;
  return rows.length > 0;
}

/** A club that is not verified exists only for its requester, its admins and moderators. */
export async function getVisibleClub(
  sql: Queryable,
  actor: Actor,
  clubId: string,
): Promise<ClubRow & RatingSummary> {
  const club = await getClub(sql, clubId);
  const isVisible =
    club.status === 'verified' ||
    actor.isModerator ||
    club.requesterId === actor.userId ||
    (await isClubAdmin(sql, actor.userId, clubId));
  if (!isVisible) {
    throw new ApiError('club_not_found');
  }
  return club;
}
