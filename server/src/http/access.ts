import type {Access} from '@finalka/domain/api/definitions';
import {idSchema} from '@finalka/domain/common/schemas';
import {selectIsModerator} from '../account/queries';
import type {Caller} from '../auth/accessTokens';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';

/** A caller with the rights that the database holds at this moment. */
export interface Actor extends Caller {
  hasProfile: boolean;
  isModerator: boolean;
  /** The verified club that the actor administers. */
  clubId: string | null;
  /** Also set while that club is suspended, when its admins can still play out its tournaments. */
  assignedClubId: string | null;
}

export async function loadActor(
  {sql, config}: ServerContext,
  {sessionId}: Caller,
): Promise<Actor> {
  const rows = await sql<Actor[]>`
    select users.id as user_id, sessions.id as session_id, clubs.id as club_id,
      users.club_id as assigned_club_id, users.display_name is not null as has_profile,
      ${selectIsModerator(sql, config)} as is_moderator
    from sessions
    join users on users.id = sessions.user_id
    left join clubs on clubs.id = users.club_id and clubs.status = 'verified'
    where sessions.id = ${sessionId}`;
  return requireRow(rows, 'unauthorized');
}

async function isTournamentStaff(
  {sql}: ServerContext,
  actor: Actor,
  tournamentId: string | null,
): Promise<boolean> {
  if (actor.assignedClubId === null) {
    return false;
  }
  const rows = await sql<
    {clubId: string}[]
  >`select club_id from tournaments where id = ${tournamentId}`;
  return (
    requireRow(rows, 'tournament_not_found').clubId === actor.assignedClubId
  );
}

/** `pathId` is the route's `:id` segment, not yet validated. */
export async function hasAccess(
  context: ServerContext,
  actor: Actor,
  access: Exclude<Access, 'public' | 'token'>,
  pathId: string | undefined,
): Promise<boolean> {
  const parseId = (): string | null => idSchema.safeParse(pathId).data ?? null;
  const isClubStaff = (): boolean =>
    actor.clubId !== null && actor.clubId === parseId();
  switch (access) {
    case 'signedIn':
      return true;
    case 'player':
      return actor.hasProfile;
    case 'clubAdmin':
      return actor.clubId !== null;
    case 'clubStaff':
      return isClubStaff();
    case 'clubStaffOrModerator':
      return actor.isModerator || isClubStaff();
    case 'tournamentStaff':
      return isTournamentStaff(context, actor, parseId());
    case 'tournamentStaffOrModerator':
      return actor.isModerator || isTournamentStaff(context, actor, parseId());
    case 'moderator':
      return actor.isModerator;
  }
}
