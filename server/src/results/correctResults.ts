import {ApiError} from '@finalka/domain/api/errors';
import {
  applyCorrection,
  canClubCorrect,
  findChangedPlacements,
  type Placement,
} from '@finalka/domain/results/corrections';
import type {Correction, ResultSummary} from '@finalka/domain/results/schemas';
import {createAlerts} from '../alerts/createAlerts';
import {assertClubNotSuspended} from '../clubs/queries';
import type {Transaction} from '../database/transaction';
import type {Actor} from '../http/access';
import {publishTournamentChange} from '../live/publishTournamentChange';
import {logModeratorAction} from '../moderation/logModeratorAction';
import {lockTournament} from '../tournaments/queries';
import {changeResults} from './applyResults';
import {findResultSummary} from './listResults';
import {writePoints} from './recordResults';

async function lockResults(
  transaction: Transaction,
  tournamentId: string,
): Promise<ResultSummary & {clubId: string; placements: Placement[]}> {
  const {sql} = transaction;
  const {clubId} = await lockTournament(transaction, tournamentId);
  const summary = await findResultSummary(sql, tournamentId);
  if (!summary) {
    throw new ApiError('results_not_final');
  }
  const placements = await sql<Placement[]>`
    select user_id, place, final_table from registrations
    where tournament_id = ${tournamentId} and place is not null
    order by place`;
  return {...summary, clubId, placements};
}

async function announceCorrection(
  transaction: Transaction,
  tournamentId: string,
  changed: Placement[],
): Promise<void> {
  await createAlerts(transaction, {
    kind: 'result_corrected',
    tournamentId,
    userIds: changed.map(({userId}) => userId),
  });
  await publishTournamentChange(transaction.sql, tournamentId);
}

/** A correction that changes nothing, such as a retry, is not recorded. */
export async function correctResults(
  transaction: Transaction,
  actor: Actor,
  tournamentId: string,
  {places, reason}: Correction,
): Promise<void> {
  const {sql, now} = transaction;
  const results = await lockResults(transaction, tournamentId);
  if (results.voidedAt) {
    throw new ApiError('results_voided');
  }
  if (!actor.isModerator) {
    await assertClubNotSuspended(transaction, results.clubId);
    if (!canClubCorrect(results.finishedAt, now)) {
      throw new ApiError('correction_window_closed');
    }
  }
  const {placements, isWinnerMarked} = applyCorrection(results, places);
  const changed = findChangedPlacements(results.placements, placements);
  if (changed.length === 0) {
    return;
  }

  await sql`
    update results set corrected_at = ${now}, reason = ${reason}, is_winner_marked = ${isWinnerMarked}
    where tournament_id = ${tournamentId}`;
  // A club's corrections are logged too, so that moderators see every change to the rating.
  await logModeratorAction(transaction, {
    moderatorId: actor.userId,
    action: 'correct_results',
    targetId: tournamentId,
    note: reason,
  });
  await announceCorrection(transaction, tournamentId, changed);
  await changeResults(transaction, tournamentId, async () => {
    await sql`
      update registrations set place = changed.place, final_table = changed."finalTable"
      from json_to_recordset(${JSON.stringify(changed)}::text::json)
        as changed ("userId" uuid, place integer, "finalTable" boolean)
      where tournament_id = ${tournamentId} and user_id = changed."userId"`;
    await writePoints(sql, [tournamentId]);
  });
}

/** The places stay readable, but the tournament no longer counts as played. */
export async function voidResults(
  transaction: Transaction,
  moderatorId: string,
  tournamentId: string,
  reason: string,
): Promise<void> {
  const {sql, now} = transaction;
  const results = await lockResults(transaction, tournamentId);
  if (results.voidedAt) {
    return;
  }
  await sql`update results set voided_at = ${now}, reason = ${reason} where tournament_id = ${tournamentId}`;
  await logModeratorAction(transaction, {
    moderatorId,
    action: 'void_tournament',
    targetId: tournamentId,
    note: reason,
  });
  await announceCorrection(transaction, tournamentId, results.placements);
  await changeResults(
    transaction,
    tournamentId,
    () =>
      sql`update registrations set points = null where tournament_id = ${tournamentId}`,
  );
}
