import type {ErrorTable} from '../api/definitions';

export const authErrors = {} satisfies ErrorTable;
