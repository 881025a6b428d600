import {ApiError} from '@finalka/domain/api/errors';
import type {
  Tournament,
  TournamentFields,
  TournamentUpdate,
} from '@finalka/domain/tournaments/schemas';
import {
  getTerminalStatusError,
  hasStarted,
  resolveStatus,
} from '@finalka/domain/tournaments/status';
import {
  getIntervalMs,
  moveStart,
  shiftInstant,
} from '@finalka/domain/tournaments/times';
import {createAlerts} from '../alerts/createAlerts';
import {scheduleStartAlert} from '../alerts/scheduleStartAlert';
import {assertClubNotSuspended} from '../clubs/queries';
import type {Transaction} from '../database/transaction';
import {discardUndoData} from '../floor/discardUndoData';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {findSeasonId} from '../rating/findSeasonId';
import {listRegisteredUserIds} from '../registrations/queries';
import {promoteFromWaitlist} from '../registrations/waitlist';
import {assertNoError} from './assertNoError';
import {scheduleRegistrationClose} from './closeRegistrationJob';
import {lockSeries} from './queries';
import {validateTimes} from './validateTimes';

type Changes = Partial<TournamentFields>;

async function assertStartCanMove(
  {sql, now}: Transaction,
  moved: Tournament,
): Promise<void> {
  const eliminations = await sql`
    select from registrations
    where tournament_id = ${moved.id} and (place is not null or reentry_count > 0)
    limit 1`;
  if (eliminations.length > 0) {
    throw new ApiError('start_locked');
  }
  if (hasStarted(moved, now)) {
    throw new ApiError('start_in_past');
  }
}

async function applyChanges(
  transaction: Transaction,
  tournament: Tournament,
  changes: Changes,
): Promise<void> {
  const {sql, now} = transaction;
  const {id, registeredCount} = tournament;
  const {
    startAt = tournament.startAt,
    lateRegEndAt = moveStart(tournament, startAt).lateRegEndAt,
  } = changes;
  const fields = {...changes, ...validateTimes({startAt, lateRegEndAt})};
  const updated = {...tournament, ...fields};
  updated.status = resolveStatus(updated, now);
  if (updated.capacity < registeredCount) {
    throw new ApiError('capacity_below_registered', {registeredCount});
  }
  const hasMoved = updated.startAt !== tournament.startAt;
  if (hasMoved) {
    await assertStartCanMove(transaction, updated);
    updated.seasonId = await findSeasonId(
      transaction,
      updated.startAt,
      updated.timeZone,
    );
  }

  const columns = {
    ...fields,
    status: updated.status,
    seasonId: updated.seasonId,
    updatedAt: now,
  };
  await sql`update tournaments set ${sql(columns)} where id = ${id}`;
  await scheduleRegistrationClose(transaction, updated);
  if (hasMoved || updated.lateRegEndAt !== tournament.lateRegEndAt) {
    await discardUndoData(transaction, id, 'late_registration');
  }
  if (hasMoved) {
    await scheduleStartAlert(transaction, updated);
    await createAlerts(transaction, {
      kind: 'time_change',
      tournamentId: id,
      userIds: await listRegisteredUserIds(sql, id),
    });
  }
  await promoteFromWaitlist(transaction, updated);
  await publishTournamentChange(sql, id);
}

/** Each following tournament takes the same fields, and moves by the same amount as the edited one. */
export async function updateTournament(
  transaction: Transaction,
  tournamentId: string,
  {scope, ...changes}: TournamentUpdate,
): Promise<void> {
  const {tournament, following} = await lockSeries(
    transaction,
    tournamentId,
    scope,
  );
  assertNoError(getTerminalStatusError(tournament));
  await assertClubNotSuspended(transaction, tournament.clubId);
  await applyChanges(transaction, tournament, changes);
  for (const later of following) {
    const offsetMs = getIntervalMs(tournament.startAt, later.startAt);
    await applyChanges(transaction, later, {
      ...changes,
      startAt: changes.startAt && shiftInstant(changes.startAt, offsetMs),
      lateRegEndAt:
        changes.lateRegEndAt && shiftInstant(changes.lateRegEndAt, offsetMs),
    });
  }
}
