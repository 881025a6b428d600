import type {RouteTable} from '../api/definitions';

export const floorRoutes = {} satisfies RouteTable;
