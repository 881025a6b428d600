import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../common/schemas';
import {
  achievementCodeSchema,
  achievementSchema,
  historyEntrySchema,
  historyFilterSchema,
  playerCardSchema,
} from './schemas';

export const playerRoutes = {
  getPlayer: {
    method: 'GET',
    path: '/players/:id',
    summary:
      "A player's public card: statistics, badges, season standing and recent wins",
    access: 'token',
    params: idParamsSchema,
    response: playerCardSchema,
  },
  listMyHistory: {
    method: 'GET',
    path: '/me/history',
    summary: "The caller's finished tournaments, latest first",
    query: pageQuerySchema.extend({filter: historyFilterSchema.default('all')}),
    response: createPageSchema(historyEntrySchema),
  },
  listMyAchievements: {
    method: 'GET',
    path: '/me/achievements',
    summary: "All achievements, earned or locked, with the caller's progress",
    query: pageQuerySchema,
    response: createPageSchema(achievementSchema),
  },
  markAchievementCelebrated: {
    method: 'PUT',
    path: '/me/achievements/:code/celebration',
    summary: 'Record that the app has celebrated an earned achievement',
    params: z.object({code: achievementCodeSchema}),
  },
} satisfies RouteTable;
