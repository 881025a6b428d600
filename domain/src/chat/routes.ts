import type {RouteTable} from '../api/definitions';

export const chatRoutes = {} satisfies RouteTable;
