import type {ErrorTable} from '../api/definitions';

export const reviewErrors = {} satisfies ErrorTable;
