import type {ClubAlertKind} from '@finalka/domain/alerts/schemas';
import {ApiError} from '@finalka/domain/api/errors';
import type {ClubStatus} from '@finalka/domain/clubs/schemas';
import type {ModeratorAction} from '@finalka/domain/moderation/schemas';
import {createClubAlerts} from '../alerts/createAlerts';
import type {ServerContext} from '../context';
import {runTransaction, type Transaction} from '../database/transaction';
import {logModeratorAction} from '../moderation/logModeratorAction';
import {publishMessages} from '../socket/bus';
import {suspendClubTournaments} from '../tournaments/cancelTournament';
import {lockClub, type ClubRow} from './queries';

type StatusAction = Extract<ModeratorAction, `${string}_club`>;

interface StatusChange {
  action: StatusAction;
  clubId: string;
  moderatorId: string;
  reason?: string | null;
}

interface Transition {
  from: ClubStatus[];
  to: ClubStatus;
  alertKind: ClubAlertKind;
}

const TRANSITIONS: Record<StatusAction, Transition> = {
  approve_club: {
    from: ['pending', 'rejected'],
    to: 'verified',
    alertKind: 'club_approved',
  },
  reject_club: {from: ['pending'], to: 'rejected', alertKind: 'club_rejected'},
  suspend_club: {
    from: ['verified'],
    to: 'suspended',
    alertKind: 'club_suspended',
  },
  restore_club: {
    from: ['suspended'],
    to: 'verified',
    alertKind: 'club_restored',
  },
};

/** A decision concerns the requester until the club is approved, and its admins after that. */
async function listRecipientIds(
  {sql}: Transaction,
  {id, status, requesterId}: ClubRow,
): Promise<string[]> {
  if (status === 'pending' || status === 'rejected') {
    return requesterId === null ? [] : [requesterId];
  }
  const admins = await sql<
    {id: string}[]
  >`select id from users where club_id = ${id}`;
  return admins.map(admin => admin.id);
}

/** A repeated action changes nothing and is not logged again. */
export function changeClubStatus(
  context: ServerContext,
  {action, clubId, moderatorId, reason = null}: StatusChange,
): Promise<void> {
  const transition = TRANSITIONS[action];
  return runTransaction(context, async transaction => {
    const club = await lockClub(transaction, clubId);
    const {status, chatChannelId} = club;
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
    const recipientIds = await listRecipientIds(transaction, club);
    await createClubAlerts(transaction, {
      kind: transition.alertKind,
      clubId,
      userIds: recipientIds.filter(userId => userId !== moderatorId),
    });
    await logModeratorAction(transaction, {
      moderatorId,
      action,
      targetId: clubId,
      note: reason,
    });
  });
}
