import type {ErrorTable} from '../api/definitions';

export const ratingErrors = {} satisfies ErrorTable;
