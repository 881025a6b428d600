import type {RouteTable} from '../api/definitions';

export const moderationRoutes = {} satisfies RouteTable;
