import type {ErrorTable} from '../api/definitions';

export const tournamentErrors = {} satisfies ErrorTable;
