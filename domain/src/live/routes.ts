import type {RouteTable} from '../api/definitions';

export const liveRoutes = {} satisfies RouteTable;
