import type {RouteTable} from '../api/definitions';

export const resultRoutes = {} satisfies RouteTable;
