import type * as z from 'zod';
import {accountRoutes} from '../account/routes';
import {alertRoutes} from '../alerts/routes';
import {analyticsRoutes} from '../analytics/routes';
import {authRoutes} from '../auth/routes';
import {chatRoutes} from '../chat/routes';
import {clubRoutes} from '../clubs/routes';
import {floorRoutes} from '../floor/routes';
import {liveRoutes} from '../live/routes';
import {moderationRoutes} from '../moderation/routes';
import {playerRoutes} from '../players/routes';
import {ratingRoutes} from '../rating/routes';
import {registrationRoutes} from '../registrations/routes';
import {resultRoutes} from '../results/routes';
import {reviewRoutes} from '../reviews/routes';
import {tournamentRoutes} from '../tournaments/routes';
import {systemRoutes} from '../system/routes';

export const routes = {
  ...accountRoutes,
  ...alertRoutes,
  ...analyticsRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...clubRoutes,
  ...floorRoutes,
  ...liveRoutes,
  ...moderationRoutes,
  ...playerRoutes,
  ...ratingRoutes,
  ...registrationRoutes,
  ...resultRoutes,
  ...reviewRoutes,
  ...tournamentRoutes,
  ...systemRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type InputPart<Name extends RouteName> = keyof Routes[Name] &
  ('params' | 'query' | 'body');

/** What a client sends. */
export type RouteInput<Name extends RouteName> = {
  [Part in InputPart<Name>]: z.input<Routes[Name][Part]>;
};

/** What a handler receives after validation. */
export type ParsedRouteInput<Name extends RouteName> = {
  [Part in InputPart<Name>]: z.output<Routes[Name][Part]>;
};

export type RouteResponse<
  Name extends RouteName,
  File = string,
  Empty = undefined,
> = Routes[Name] extends {response: infer Schema}
  ? z.output<Schema>
  : Routes[Name] extends {fileType: string}
    ? File
    : Empty;
