import type {ErrorTable} from '../api/definitions';

export const moderationErrors = {} satisfies ErrorTable;
