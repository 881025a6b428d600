import type {RouteTable} from '../api/definitions';

export const playerRoutes = {} satisfies RouteTable;
