import type {RouteTable} from '../api/definitions';

export const registrationRoutes = {} satisfies RouteTable;
