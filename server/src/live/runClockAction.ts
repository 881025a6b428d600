import {assertFloorOpen} from '@finalka/domain/floor/roster';
import type {ClockLogKind} from '@finalka/domain/floor/schemas';
import type {TournamentClock} from '@finalka/domain/live/schemas';
import {isDeepStrictEqual} from 'node:util';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {appendLogEntry, isActionRecorded} from '../floor/actionLog';
import {lockTournament} from '../tournaments/queries';
import {findClock, saveClock} from './clockStore';

interface ClockAction {
  tournamentId: string;
  actorId: string;
  kind: ClockLogKind;
  actionId?: string | null;
}

/** Applies `changeClock` under the tournament's lock, once per `actionId`. An action with no effect is not logged. */
export function runClockAction(
  context: ServerContext,
  action: ClockAction,
  changeClock: (
    clock: TournamentClock | null,
    now: Date,
  ) => TournamentClock | null,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const tournament = await lockTournament(transaction, action.tournamentId);
    if (await isActionRecorded(transaction, tournament.id, action.actionId)) {
      return;
    }
    assertFloorOpen(tournament);
    const previousClock = await findClock(transaction, tournament.id);
    const clock = changeClock(previousClock, transaction.now);
    if (!isDeepStrictEqual(clock, previousClock)) {
      await saveClock(transaction, tournament.id, clock);
      await appendLogEntry(transaction, {
        ...action,
        scope: 'clock',
        undoData: {previousClock},
      });
    }
  });
}
