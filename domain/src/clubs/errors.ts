import type {ErrorTable} from '../api/definitions';

export const clubErrors = {} satisfies ErrorTable;
