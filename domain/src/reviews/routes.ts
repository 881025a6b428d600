import type {RouteTable} from '../api/definitions';

export const reviewRoutes = {} satisfies RouteTable;
