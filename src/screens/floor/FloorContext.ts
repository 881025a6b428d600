import type {Floor} from '@finalka/domain/floor/schemas';
import type {FloorActions, FloorCommand} from '../../hooks/useFloorActions';
import {createRequiredContext} from '../../utils/createRequiredContext';

export type FloorSheet =
  | {
      name:
        | 'menu'
        | 'boardLink'
        | 'byName'
        | 'waitlist'
        | 'byCode'
        | 'newcomer'
        | 'tables'
        | 'finalTable'
        | 'balance'
        | 'finish';
    }
  | {name: 'player' | 'move'; userId: string}
  /** Breaks `tableNumber`, or draws the final table when it is null. `userIds` are the players who will move. */
  | {name: 'reseat'; tableNumber: number | null; userIds: string[]};

interface FloorContextValue extends FloorActions {
  floor: Floor;
  /** The server's time, never before the tournament's last change: a closed door shows as closed at once. */
  now: Date;
  /** The one open sheet. */
  sheet: FloorSheet | null;
  openSheet: (sheet: FloorSheet) => void;
  /** Closes this render's `sheet` only, so a slow command cannot close a sheet that was opened since. */
  closeSheet: () => void;
  openTournamentForm: () => void;
  /** Closes the sheet at once. A failure shows as a toast. */
  closeAndRun: (command: FloorCommand) => void;
}

export const [FloorContext, useFloorContext] =
  createRequiredContext<FloorContextValue>('FloorContext');
