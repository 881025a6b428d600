import type {ErrorTable} from '../api/definitions';

export const alertErrors = {} satisfies ErrorTable;
