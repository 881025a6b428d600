import type {ErrorTable} from '../api/definitions';

export const accountErrors = {} satisfies ErrorTable;
