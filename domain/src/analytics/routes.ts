import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {idParamsSchema} from '../common/schemas';
import {clubAnalyticsSchema, CSV_MEDIA_TYPE, periodUnitSchema} from './schemas';

const exportRoute = {
  method: 'GET',
  access: 'tournamentStaffOrModerator',
  params: idParamsSchema,
  fileType: `${CSV_MEDIA_TYPE}; charset=utf-8`,
} as const;

export const analyticsRoutes = {
  exportRoster: {
    ...exportRoute,
    path: '/tournaments/:id/roster.csv',
    summary: 'The roster and the waiting list as CSV for a Russian Excel',
  },
  exportResults: {
    ...exportRoute,
    path: '/tournaments/:id/results.csv',
    summary:
      "A finished tournament's places and points as CSV for a Russian Excel",
  },
  getClubAnalytics: {
    method: 'GET',
    path: '/clubs/:id/analytics',
    summary:
      'Attendance, no-shows and returning players in the last six weeks or months',
    access: 'clubStaffOrModerator',
    params: idParamsSchema,
    query: z.object({unit: periodUnitSchema.default('week')}),
    response: clubAnalyticsSchema,
  },
} satisfies RouteTable;
