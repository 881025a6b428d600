import type {RouteTable} from '../api/definitions';

export const analyticsRoutes = {} satisfies RouteTable;
