import type {RouteTable} from '../api/definitions';

export const alertRoutes = {} satisfies RouteTable;
