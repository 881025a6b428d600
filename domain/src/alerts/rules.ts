import type {User} from '../account/schemas';
import type {ClubStatus} from '../clubs/schemas';
import {DAY_MS, MINUTE_MS} from '../common/duration';
import type {RegistrationState} from '../registrations/schemas';
import type {TournamentStatus} from '../tournaments/schemas';
import {isTerminalStatus} from '../tournaments/status';
import type {AlertKind, ClubAlertKind, TournamentAlertKind} from './schemas';

/** Below Android's limit of 50 pending notifications. */
export const MAX_DEVICE_REMINDER_COUNT = 40;
export const START_ALERT_LEAD_MS = 30 * MINUTE_MS;
const IN_PLAY_ALERT_LIFETIME_MS = 30 * MINUTE_MS;
const DECISION_ALERT_LIFETIME_MS = 7 * DAY_MS;

/** A kind that is absent here is always sent. */
export const TOGGLE_BY_KIND: Partial<
  Record<AlertKind, keyof User & `notify${string}`>
> = {
  start: 'notifyStart',
  time_change: 'notifyTimeChange',
  final_table: 'notifyFinalTable',
};

/** An alert with the present state of its tournament and of its player's registration. */
interface TournamentAlertState {
  kind: TournamentAlertKind;
  tournamentId: string;
  startAt: string;
  createdAt: string;
  currentStartAt: string;
  lateRegEndAt: string;
  tournamentStatus: TournamentStatus;
  /** Null for a player who has only been on the waiting list. */
  registrationState: RegistrationState | null;
  isAtFinalTable: boolean;
}

/** An alert with the present status of its club and the present rights of its recipient. */
interface ClubAlertState {
  kind: ClubAlertKind;
  tournamentId: null;
  startAt: null;
  createdAt: string;
  clubId: string;
  clubStatus: ClubStatus;
  isClubAdmin: boolean;
}

export type AlertState = TournamentAlertState | ClubAlertState;

export function getStartAlertTime(startAt: Date | string): Date {
  return new Date(new Date(startAt).getTime() - START_ALERT_LEAD_MS);
}

function isDecisionInEffect({
  kind,
  clubStatus,
  isClubAdmin,
}: ClubAlertState): boolean {
  switch (kind) {
    case 'club_approved':
    case 'club_restored':
      return clubStatus === 'verified';
    case 'club_rejected':
      return clubStatus === 'rejected';
    case 'club_suspended':
      return clubStatus === 'suspended';
    case 'admin_assigned':
      return clubStatus === 'verified' && isClubAdmin;
  }
}

/** False once the alert is outdated, or too late to act on. */
function isAlertCurrent(alert: AlertState, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(alert.createdAt);
  if (alert.tournamentId === null) {
    return ageMs < DECISION_ALERT_LIFETIME_MS && isDecisionInEffect(alert);
  }
  const isRecent = ageMs < IN_PLAY_ALERT_LIFETIME_MS;
  const canStillArrive = isRecent || now < new Date(alert.lateRegEndAt);
  const hasCurrentStart = alert.startAt === alert.currentStartAt;
  const isParticipating =
    alert.registrationState !== 'cancelled' &&
    !isTerminalStatus(alert.tournamentStatus);

  switch (alert.kind) {
    case 'start':
      return (
        isParticipating && hasCurrentStart && now < new Date(alert.startAt)
      );
    case 'time_change':
      return isParticipating && hasCurrentStart && canStillArrive;
    case 'promoted':
      return isParticipating && canStillArrive;
    case 'cancelled':
      return canStillArrive;
    case 'released':
      return alert.registrationState === 'cancelled' && canStillArrive;
    case 'waitlisted':
      return (
        alert.registrationState === 'cancelled' &&
        !isTerminalStatus(alert.tournamentStatus) &&
        canStillArrive
      );
    case 'final_table':
      return isParticipating && alert.isAtFinalTable && isRecent;
    case 'walk_in':
    case 'seat_change':
      return isParticipating && isRecent;
    case 'result_corrected':
      return ageMs < DECISION_ALERT_LIFETIME_MS;
  }
}

/**
 * Selects the deliverable alerts from one player's `alerts`, which are oldest first:
 * the newest current alert of each kind per tournament or club, with the tournament's present start.
 */
export function selectDeliverableAlerts<State extends AlertState>(
  alerts: readonly State[],
  now: Date,
): State[] {
  const getKey = (alert: AlertState): string =>
    `${alert.tournamentId === null ? alert.clubId : alert.tournamentId}:${alert.kind}`;
  const newestByKey = new Map(alerts.map(alert => [getKey(alert), alert]));
  return alerts
    .filter(
      alert =>
        newestByKey.get(getKey(alert)) === alert && isAlertCurrent(alert, now),
    )
    .map(alert =>
      alert.tournamentId === null
        ? alert
        : {...alert, startAt: alert.currentStartAt},
    );
}
