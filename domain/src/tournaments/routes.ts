import type {RouteTable} from '../api/definitions';

export const tournamentRoutes = {} satisfies RouteTable;
