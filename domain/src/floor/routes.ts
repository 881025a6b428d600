import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {
  coerceInteger,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '../common/schemas';
import {MAX_PLAYER_COUNT} from '../tournaments/schemas';
import {
  actionIdSchema,
  actionResultSchema,
  floorSchema,
  logEntrySchema,
  MAX_TABLE_COUNT,
  MAX_TABLE_SIZE,
  MIN_TABLE_SIZE,
  passSummarySchema,
  placeSchema,
  walkInCandidateSchema,
  walkInCodeSchema,
} from './schemas';

const staffRoute = {access: 'tournamentStaff', params: idParamsSchema} as const;
const actionRoute = {...staffRoute, response: actionResultSchema};
const actionBodySchema = z.object({actionId: actionIdSchema});
const playerBodySchema = actionBodySchema.extend({userId: idSchema});
const tableNumberSchema = z.int().min(1).max(MAX_TABLE_COUNT);

export const floorRoutes = {
  getFloor: {
    ...staffRoute,
    method: 'GET',
    path: '/tournaments/:id/floor',
    summary: 'The roster with places and seats, and the open tables',
    response: floorSchema,
  },
  checkIn: {
    method: 'POST',
    path: '/check-ins',
    summary:
      'Check in by pass token. A repeated `scanId` gets the first result',
    access: 'clubAdmin',
    // The longest text that a QR code can hold.
    body: z.object({
      token: z.string().trim().max(7089),
      scanId: actionIdSchema,
    }),
    response: passSummarySchema,
  },
  checkInByName: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/check-ins',
    summary: 'Check in a registered player without a pass',
    body: playerBodySchema,
  },
  checkOutPlayer: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/check-outs',
    summary: 'Undo a check-in and keep the registration',
    body: playerBodySchema,
  },
  createWalkInCode: {
    method: 'POST',
    path: '/me/walk-in-code',
    summary:
      "A short-lived, single-use code that lets a club's staff enter the caller",
    access: 'player',
    response: z.object({code: z.string(), expiresAt: instantSchema}),
  },
  listWalkInCandidates: {
    ...staffRoute,
    method: 'GET',
    path: '/tournaments/:id/walk-in-candidates',
    summary: "The waiting list in order, then the club's past players by name",
    query: searchQuerySchema,
    response: createPageSchema(walkInCandidateSchema),
  },
  admitWalkIn: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/walk-ins',
    summary:
      'Register and check in a player by their code, or a candidate by `userId`',
    body: actionBodySchema
      .extend({code: walkInCodeSchema.optional(), userId: idSchema.optional()})
      .refine(
        ({code, userId}) => (code === undefined) !== (userId === undefined),
        {
          params: {errorCode: 'walk_in_player_required'},
        },
      ),
  },
  releaseAbsentPlayer: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/releases',
    summary: 'Cancel the registration of a player who has not arrived',
    body: playerBodySchema,
  },
  setLateRegistration: {
    ...actionRoute,
    method: 'PUT',
    path: '/tournaments/:id/late-registration',
    summary:
      'Move the end of late registration. Null closes it now, or at the start if that is later',
    body: actionBodySchema.extend({lateRegEndAt: instantSchema.nullable()}),
  },
  startTournament: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/start',
    summary: 'Set the tournament running',
    body: actionBodySchema,
  },
  setFinalTable: {
    ...actionRoute,
    method: 'PUT',
    path: '/tournaments/:id/final-table',
    summary: 'Replace the set of final-table players',
    body: actionBodySchema.extend({
      userIds: z.array(idSchema).max(MAX_PLAYER_COUNT),
    }),
  },
  drawFinalTable: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/final-table/draw',
    summary:
      'Mark the remaining players for the final table and redraw their seats at one table',
    body: actionBodySchema,
  },
  eliminatePlayer: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/eliminations',
    summary:
      'Give a player `place`, or the worst free place. Two placed players can swap',
    body: playerBodySchema.extend({
      place: placeSchema.nullish(),
      swapWithUserId: idSchema.nullish(),
    }),
  },
  reinstatePlayer: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/reinstatements',
    summary: 'Return a player who was eliminated by mistake',
    body: playerBodySchema,
  },
  reenterPlayer: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/reentries',
    summary: "Record an eliminated player's re-entry",
    body: playerBodySchema,
  },
  setTables: {
    ...actionRoute,
    method: 'PUT',
    path: '/tournaments/:id/tables',
    summary:
      'Set the open tables and seat everyone in play. A `tableCount` of 0 turns seating off',
    body: actionBodySchema.extend({
      tableCount: z.int().min(0).max(MAX_TABLE_COUNT),
      tableSize: z.int().min(MIN_TABLE_SIZE).max(MAX_TABLE_SIZE),
    }),
  },
  movePlayer: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/moves',
    summary:
      'Move a player to `seatNumber`, or to a random free seat of the table. Two players can swap',
    body: playerBodySchema.extend({
      tableNumber: tableNumberSchema,
      seatNumber: z.int().min(1).max(MAX_TABLE_SIZE).nullish(),
      swapWithUserId: idSchema.nullish(),
    }),
  },
  breakTable: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/table-breaks',
    summary: 'Close a table and draw seats for its players at the others',
    body: actionBodySchema.extend({tableNumber: tableNumberSchema}),
  },
  finishTournament: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/finish',
    summary: 'Finish the tournament and award its points, once',
    body: actionBodySchema,
  },
  listFloorLog: {
    method: 'GET',
    path: '/tournaments/:id/log',
    summary: 'Floor and clock actions, newest first',
    access: 'tournamentStaffOrModerator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(logEntrySchema),
  },
  undoFloorAction: {
    ...actionRoute,
    method: 'POST',
    path: '/tournaments/:id/log/:entryId/undo',
    summary: 'Undo a logged action, once',
    params: idParamsSchema.extend({
      entryId: coerceInteger(1, Number.MAX_SAFE_INTEGER),
    }),
  },
} satisfies RouteTable;
