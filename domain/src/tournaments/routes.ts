import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {LANGUAGES} from '../common/language';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../common/schemas';
import {
  newTournamentSchema,
  scheduleQuerySchema,
  seriesScopeSchema,
  tournamentDetailSchema,
  tournamentSummarySchema,
  tournamentUpdateSchema,
} from './schemas';

const tournamentPageSchema = createPageSchema(tournamentSummarySchema);

export const tournamentRoutes = {
  listTournaments: {
    method: 'GET',
    path: '/tournaments',
    summary:
      'Live and upcoming tournaments by start. `from` and `to` are inclusive days in club time',
    access: 'token',
    query: scheduleQuerySchema,
    response: tournamentPageSchema,
  },
  listPastClubTournaments: {
    method: 'GET',
    path: '/clubs/:id/past-tournaments',
    summary: "A club's tournaments that have left the schedule, latest first",
    access: 'token',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: tournamentPageSchema,
  },
  getTournament: {
    method: 'GET',
    path: '/tournaments/:id',
    summary:
      "One tournament, with the caller's registration state and waiting list position",
    params: idParamsSchema,
    response: tournamentDetailSchema,
  },
  getTournamentCalendar: {
    method: 'GET',
    path: '/tournaments/:id/calendar.ics',
    summary: 'The tournament as an iCalendar event',
    access: 'public',
    params: idParamsSchema,
    query: z.object({language: z.enum(LANGUAGES).optional()}),
    fileType: 'text/calendar; charset=utf-8',
  },
  createTournament: {
    method: 'POST',
    path: '/tournaments',
    summary:
      "Publish a tournament in the caller's club. With `repeat`, publish a series and return its first",
    access: 'clubAdmin',
    body: newTournamentSchema,
    response: tournamentDetailSchema,
  },
  updateTournament: {
    method: 'PATCH',
    path: '/tournaments/:id',
    summary: 'Edit a tournament. `startAt` alone moves `lateRegEndAt` with it',
    access: 'tournamentStaff',
    params: idParamsSchema,
    body: tournamentUpdateSchema,
    response: tournamentDetailSchema,
  },
  cancelTournament: {
    method: 'POST',
    path: '/tournaments/:id/cancellation',
    summary: 'Cancel a tournament and alert its players',
    access: 'tournamentStaff',
    params: idParamsSchema,
    body: z.object({scope: seriesScopeSchema}),
    response: tournamentDetailSchema,
  },
} satisfies RouteTable;
