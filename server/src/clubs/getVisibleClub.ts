import {ApiError} from '@finalka/domain/api/errors';
import type {RatingSummary} from '@finalka/domain/reviews/summarizeStars';
import type {Queryable} from '../database/connect';
import type {Actor} from '../http/access';
import {getClub, type ClubRow} from './queries';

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
    actor.assignedClubId === clubId;
  if (!isVisible) {
    throw new ApiError('club_not_found');
  }
  return club;
}
