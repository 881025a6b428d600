import type {RouteTable} from '../api/definitions';

export const clubRoutes = {} satisfies RouteTable;
