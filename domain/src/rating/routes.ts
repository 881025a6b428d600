import type {RouteTable} from '../api/definitions';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../common/schemas';
import {
  clubLeadersSchema,
  seasonFieldsSchema,
  seasonFormSchema,
  seasonSchema,
  seasonSummarySchema,
  standingSchema,
  standingsPageSchema,
  standingsQuerySchema,
} from './schemas';

export const ratingRoutes = {
  listSeasons: {
    method: 'GET',
    path: '/seasons',
    summary: 'Seasons, latest first',
    access: 'token',
    query: pageQuerySchema,
    response: createPageSchema(seasonSchema),
  },
  getSeason: {
    method: 'GET',
    path: '/seasons/:id',
    summary: 'One season',
    access: 'token',
    params: idParamsSchema,
    response: seasonSchema,
  },
  createSeason: {
    method: 'POST',
    path: '/seasons',
    summary: 'Create a season, which adopts the tournaments within its dates',
    access: 'moderator',
    body: seasonFormSchema,
    response: seasonSchema,
  },
  updateSeason: {
    method: 'PATCH',
    path: '/seasons/:id',
    summary: 'Edit a season; its tournaments and standings follow the dates',
    access: 'moderator',
    params: idParamsSchema,
    body: seasonFieldsSchema.partial(),
    response: seasonSchema,
  },
  listStandings: {
    method: 'GET',
    path: '/seasons/:id/standings',
    summary: "A page of the season's leaderboard, national or by home city",
    access: 'token',
    params: idParamsSchema,
    query: standingsQuerySchema,
    response: standingsPageSchema,
  },
  getMyStanding: {
    method: 'GET',
    path: '/seasons/:id/standings/me',
    summary:
      "The caller's standing, with `cityRank` when `cityId` is their home city",
    access: 'token',
    params: idParamsSchema,
    query: standingsQuerySchema.pick({cityId: true}),
    response: standingSchema,
  },
  getSeasonSummary: {
    method: 'GET',
    path: '/seasons/:id/summary',
    summary: "The caller's standing, season chart and gap to the top 100",
    access: 'token',
    params: idParamsSchema,
    response: seasonSummarySchema,
  },
  listClubLeaders: {
    method: 'GET',
    path: '/clubs/:id/leaders',
    summary:
      'Players by the points won at this club in the latest season that has started',
    access: 'token',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: clubLeadersSchema,
  },
} satisfies RouteTable;
