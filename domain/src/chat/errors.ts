import type {ErrorTable} from '../api/definitions';

export const chatErrors = {} satisfies ErrorTable;
