import type {ErrorTable} from '../api/definitions';

export const floorErrors = {} satisfies ErrorTable;
