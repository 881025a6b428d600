import type {RouteDefinition} from '@finalka/domain/api/definitions';
import {
  routes,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@finalka/domain/api/routes';
import type {ServerContext} from '../../server/src/context';
import type {Actor} from '../../server/src/http/access';
import {routeHandlers} from '../../server/src/modules';

export interface DemoUser {
  id: string;
  clubId: string | null;
}

type Handler<Name extends RouteName> = (
  context: ServerContext,
  request: object,
) => Promise<RouteResponse<Name>>;

/** Runs a route's real handler as `user`, so that the demo obeys every rule. */
export function callHandler<Name extends RouteName>(
  context: ServerContext,
  user: DemoUser,
  name: Name,
  input: RouteInput<Name> & {body?: unknown},
): Promise<RouteResponse<Name>> {
  const route: RouteDefinition = routes[name];
  const actor: Actor = {
    userId: user.id,
    clubId: user.clubId,
    assignedClubId: user.clubId,
    sessionId: user.id,
    hasProfile: true,
    isModerator: false,
  };
  const handler = routeHandlers[name] as unknown as Handler<Name>;
  return handler(context, {
    ...input,
    body: route.body?.parse(input.body),
    actor,
    language: 'ru',
  });
}

/** The same server with its clock set `durationMs` back. */
export function rewindClock(
  context: ServerContext,
  durationMs: number,
): ServerContext {
  return {
    ...context,
    clock: {now: () => new Date(context.clock.now().getTime() - durationMs)},
  };
}
