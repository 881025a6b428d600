import type {ErrorTable} from '../api/definitions';

export const registrationErrors = {} satisfies ErrorTable;
