import type {RouteHandlers} from './http/handlers';
import type {Job} from './jobs/job';
import type {FrameHandlers} from './socket/connection';

/** What one area adds to the server. */
export interface ServerModule<Table> {
  routes: RouteHandlers<Table>;
  frames?: FrameHandlers;
  jobs?: Job[];
}
