import type {
  ParsedRouteInput,
  RouteName,
  RouteResponse,
  Routes,
} from '@finalka/domain/api/routes';
import type {Language} from '@finalka/domain/common/language';
import type {FastifyReply} from 'fastify';
import type {Caller} from '../auth/accessTokens';
import type {ServerContext} from '../context';
import type {Actor} from './access';

type ActorOf<Route> = Route extends {access: 'public'}
  ? null
  : Route extends {access: 'token'}
    ? Caller
    : Actor;

export type RouteRequest<Name extends RouteName> = ParsedRouteInput<Name> & {
  actor: ActorOf<Routes[Name]>;
  language: Language;
  /** For response headers, and for the client's address in `reply.request.ip`. */
  reply: FastifyReply;
};

/** A `Buffer` is a response body that is already encoded. */
type RouteHandler<Name extends RouteName> = (
  context: ServerContext,
  request: RouteRequest<Name>,
) => Promise<RouteResponse<Name, string, unknown> | Buffer>;

/** One handler for each route of a table. */
export type RouteHandlers<Table> = {
  [Name in keyof Table & RouteName]: RouteHandler<Name>;
};
