import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {createPageSchema, idParamsSchema} from '../common/schemas';
import {actionIdSchema} from '../floor/schemas';
import {
  boardSchema,
  boardTokenSchema,
  clockCommandSchema,
  liveStateSchema,
  presetCodeSchema,
  presetSchema,
  structureSchema,
} from './schemas';

const staffRoute = {access: 'tournamentStaff', params: idParamsSchema} as const;
const clockRoute = {...staffRoute, path: '/tournaments/:id/clock'};
const boardLinkRoute = {...staffRoute, path: '/tournaments/:id/board-link'};
const presetRoute = {
  access: 'clubAdmin',
  path: '/clock-presets/:code',
  params: z.object({code: presetCodeSchema}),
} as const;

export const liveRoutes = {
  getLiveState: {
    method: 'GET',
    path: '/tournaments/:id/live',
    summary:
      "The clock, the players left, and the caller's seat and secured points",
    access: 'token',
    params: idParamsSchema,
    response: liveStateSchema,
  },
  setClockStructure: {
    ...clockRoute,
    method: 'PUT',
    summary: 'Set up the clock, or edit its structure and keep the time played',
    body: z.object({structure: structureSchema, actionId: actionIdSchema}),
  },
  removeClock: {
    ...clockRoute,
    method: 'DELETE',
    summary: 'Run the tournament without the clock',
  },
  controlClock: {
    ...staffRoute,
    method: 'POST',
    path: '/tournaments/:id/clock/commands',
    summary:
      'Start, pause, step or adjust the clock. A repeated `actionId` changes nothing',
    body: z.object({command: clockCommandSchema, actionId: actionIdSchema}),
  },
  listClockPresets: {
    method: 'GET',
    path: '/clock-presets',
    summary: "The three presets of the caller's club",
    access: 'clubAdmin',
    response: createPageSchema(presetSchema),
  },
  saveClockPreset: {
    ...presetRoute,
    method: 'PUT',
    summary: "Keep the club's own version of a preset",
    body: z.object({structure: structureSchema}),
  },
  resetClockPreset: {
    ...presetRoute,
    method: 'DELETE',
    summary: 'Restore the built-in version of a preset',
  },
  getBoardLink: {
    ...boardLinkRoute,
    method: 'GET',
    summary: "The TV board's token, or null without a link",
    response: z.object({token: z.string().nullable()}),
  },
  createBoardLink: {
    ...boardLinkRoute,
    method: 'PUT',
    summary: "Create the TV board's link, or return the existing one",
    response: z.object({token: z.string()}),
  },
  revokeBoardLink: {
    ...boardLinkRoute,
    method: 'DELETE',
    summary: 'Revoke the link, also on boards that are open',
  },
  getBoard: {
    method: 'GET',
    path: '/boards/:token',
    summary: 'Everything that the TV board shows',
    access: 'public',
    params: z.object({token: boardTokenSchema}),
    response: boardSchema,
  },
} satisfies RouteTable;
