import {finishTournament} from '@finalka/domain/floor/finish';
import {assertFloorOpen, countCheckedIn} from '@finalka/domain/floor/roster';
import type {ActionResult} from '@finalka/domain/floor/schemas';
import {clearWaitlist} from '../registrations/waitlist';
import {applyResults} from '../results/applyResults';
import {commitAction, type FloorAction} from './runFloorAction';

export async function commitFinish(action: FloorAction): Promise<ActionResult> {
  const {transaction, floor} = action;
  const {sql} = transaction;
  const {tournament} = floor;
  if (tournament.status === 'finished') {
    return {entry: null, player: null};
  }
  assertFloorOpen(tournament);
  const playerCount = countCheckedIn(floor);
  const result = await commitAction(action, {
    kind: 'finish',
    after: finishTournament(floor),
    details: {playerCount},
  });
  await Promise.all([
    sql`update tournaments set registered_count = ${playerCount} where id = ${tournament.id}`,
    clearWaitlist(transaction, tournament.id),
  ]);
  await applyResults(transaction, tournament.id, {
    isWinnerMarked: floor.players.some(
      ({place, finalTable}) => finalTable && (place ?? 1) === 1,
    ),
  });
  return result;
}
