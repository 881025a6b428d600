import type {ErrorTable} from '../api/definitions';

export const liveErrors = {} satisfies ErrorTable;
