import type {ErrorTable} from '../api/definitions';

export const resultErrors = {} satisfies ErrorTable;
