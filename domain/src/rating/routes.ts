import type {RouteTable} from '../api/definitions';

export const ratingRoutes = {} satisfies RouteTable;
