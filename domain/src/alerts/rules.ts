import type {User} from '../account/schemas';
import {DAY_MS, MINUTE_MS} from '../common/duration';
import type {RegistrationState} from '../registrations/schemas';
import type {TournamentStatus} from '../tournaments/schemas';
import {isTerminalStatus} from '../tournaments/status';
import type {AlertKind} from './schemas';

export const START_ALERT_LEAD_MS = 30 * MINUTE_MS;
const IN_PLAY_ALERT_LIFETIME_MS = 30 * MINUTE_MS;
const CORRECTION_ALERT_LIFETIME_MS = 7 * DAY_MS;

/** A kind that is absent here is always sent. */
export const TOGGLE_BY_KIND: Partial<
  Record<AlertKind, keyof User & `notify${string}`>
> = {
  start: 'notifyStart',
  time_change: 'notifyTimeChange',
  final_table: 'notifyFinalTable',
};

/** An alert with the present state of its tournament and of its player's registration. */
export interface AlertState {
  kind: AlertKind;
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

export function getStartAlertTime(startAt: Date | string): Date {
  return new Date(new Date(startAt).getTime() - START_ALERT_LEAD_MS);
}

/** False once the alert is outdated, or too late to act on. */
function isAlertCurrent(alert: AlertState, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(alert.createdAt);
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
      return ageMs < CORRECTION_ALERT_LIFETIME_MS;
  }
}

/**
 * Selects the deliverable alerts from one player's `alerts`, which are oldest first:
 * the newest current alert of each kind per tournament, with the tournament's present start.
 */
export function selectDeliverableAlerts<State extends AlertState>(
  alerts: readonly State[],
  now: Date,
): State[] {
  const getKey = ({tournamentId, kind}: State): string =>
    `${tournamentId}:${kind}`;
  const newestByKey = new Map(alerts.map(alert => [getKey(alert), alert]));
  return alerts
    .filter(
      alert =>
        newestByKey.get(getKey(alert)) === alert && isAlertCurrent(alert, now),
    )
    .map(alert => ({...alert, startAt: alert.currentStartAt}));
}
