import type {Routes} from '@finalka/domain/api/routes';
import {accountModule} from './account/module';
import {alertModule} from './alerts/module';
import {analyticsModule} from './analytics/module';
import {authModule} from './auth/module';
import {chatModule} from './chat/module';
import {clubModule} from './clubs/module';
import {floorModule} from './floor/module';
import {liveModule} from './live/module';
import {moderationModule} from './moderation/module';
import {playerModule} from './players/module';
import {ratingModule} from './rating/module';
import {registrationModule} from './registrations/module';
import {resultModule} from './results/module';
import {reviewModule} from './reviews/module';
import {systemModule} from './system/module';
import {tournamentModule} from './tournaments/module';
import type {RouteHandlers} from './http/handlers';
import type {Job} from './jobs/job';
import type {FrameHandlers} from './socket/connection';

const modules = [
  accountModule,
  alertModule,
  analyticsModule,
  authModule,
  chatModule,
  clubModule,
  floorModule,
  liveModule,
  moderationModule,
  playerModule,
  ratingModule,
  registrationModule,
  resultModule,
  reviewModule,
  systemModule,
  tournamentModule,
];

export const routeHandlers: RouteHandlers<Routes> = {
  ...accountModule.routes,
  ...alertModule.routes,
  ...analyticsModule.routes,
  ...authModule.routes,
  ...chatModule.routes,
  ...clubModule.routes,
  ...floorModule.routes,
  ...liveModule.routes,
  ...moderationModule.routes,
  ...playerModule.routes,
  ...ratingModule.routes,
  ...registrationModule.routes,
  ...resultModule.routes,
  ...reviewModule.routes,
  ...systemModule.routes,
  ...tournamentModule.routes,
};

export const frameHandlers: FrameHandlers = Object.assign(
  {},
  ...modules.map(module => module.frames),
);

export const jobs: Job[] = modules.flatMap(module => module.jobs ?? []);
