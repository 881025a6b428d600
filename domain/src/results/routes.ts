import type {RouteTable} from '../api/definitions';
import {idParamsSchema, pageQuerySchema} from '../common/schemas';
import {correctionSchema, reasonFormSchema, resultsPageSchema} from './schemas';

export const resultRoutes = {
  listResults: {
    method: 'GET',
    path: '/tournaments/:id/results',
    summary: 'Places and points, the winner first; empty until Finish',
    access: 'token',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: resultsPageSchema,
  },
  correctResults: {
    method: 'PUT',
    path: '/tournaments/:id/results',
    summary:
      'Correct places: the club within 24 hours of Finish, a moderator at any time',
    access: 'tournamentStaffOrModerator',
    params: idParamsSchema,
    body: correctionSchema,
    response: resultsPageSchema,
  },
  voidResults: {
    method: 'POST',
    path: '/tournaments/:id/void',
    summary: 'Remove a finished tournament from standings and statistics',
    access: 'moderator',
    params: idParamsSchema,
    body: reasonFormSchema,
  },
} satisfies RouteTable;
