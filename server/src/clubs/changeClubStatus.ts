import {ApiError} from '@finalka/domain/api/errors';
import type {ClubStatus} from '@finalka/domain/clubs/schemas';
import type {ModeratorAction} from '@finalka/domain/moderation/schemas';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {logModeratorAction} from '../moderation/logModeratorAction';
import {publishMessages} from '../socket/bus';
import {suspendClubTournaments} from '../tournaments/cancelTournament';
import {lockClub} from './queries';

type StatusAction = Extract<ModeratorAction, `${string}_club`>;

interface StatusChange {
  action: StatusAction;
  clubId: string;
  moderatorId: string;
  reason?: string | null;
}

const TRANSITIONS: Record<StatusAction, {from: ClubStatus[]; to: ClubStatus}> =
  {
    approve_club: {from: ['pending', 'rejected'], to: 'verified'},
    reject_club: {from: ['pending'], to: 'rejected'},
    suspend_club: {from: ['verified'], to: 'suspended'},
    restore_club: {from: ['suspended'], to: 'verified'},
  };

/** A repeated action changes nothing and is not logged again. */
export function changeClubStatus(
  context: ServerContext,
  {action, clubId, moderatorId, reason = null}: StatusChange,
): Promise<void> {
  const transition = TRANSITIONS[action];
  return runTransaction(context, async transaction => {
    const {status, chatChannelId} = await lockClub(transaction, clubId);
    if (status === transition.to) {
      return;
    }
    if (!transition.from.includes(status)) {
      throw new ApiError('club_status_conflict');
    }
    // Precedes the new status, which would reject the changes to late registration.
    if (transition.to === 'suspended') {
      await suspendClubTournaments(transaction, clubId);
    }
    await transaction.sql`update clubs set status = ${transition.to}, status_reason = ${reason} where id = ${clubId}`;
    await publishMessages(transaction.sql, [
      {topic: `channel:${chatChannelId}`, accessChange: {clubId}},
    ]);
    await logModeratorAction(transaction, {
      moderatorId,
      action,
      targetId: clubId,
      note: reason,
    });
  });
}
