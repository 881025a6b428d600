import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {personSchema} from '../common/person';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../common/schemas';
import {tournamentSummarySchema} from '../tournaments/schemas';
import {passSchema} from './pass';
import {registrationSchema} from './schemas';

const waitlistPositionSchema = z.object({position: z.int().nullable()});

export const registrationRoutes = {
  getRegistration: {
    method: 'GET',
    path: '/tournaments/:id/registration',
    summary: "The caller's registration",
    params: idParamsSchema,
    response: registrationSchema,
  },
  register: {
    method: 'PUT',
    path: '/tournaments/:id/registration',
    summary: 'Register the caller. Repeating it changes nothing',
    access: 'player',
    params: idParamsSchema,
    response: registrationSchema,
  },
  cancelRegistration: {
    method: 'DELETE',
    path: '/tournaments/:id/registration',
    summary: "Cancel the caller's registration before the start",
    access: 'player',
    params: idParamsSchema,
    response: registrationSchema,
  },
  joinWaitlist: {
    method: 'PUT',
    path: '/tournaments/:id/waitlist',
    summary: 'Join the waiting list of a full tournament',
    access: 'player',
    params: idParamsSchema,
    response: waitlistPositionSchema,
  },
  leaveWaitlist: {
    method: 'DELETE',
    path: '/tournaments/:id/waitlist',
    summary: 'Leave the waiting list',
    access: 'player',
    params: idParamsSchema,
    response: waitlistPositionSchema,
  },
  listParticipants: {
    method: 'GET',
    path: '/tournaments/:id/participants',
    summary: 'Registered and checked-in players, in order of registration',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(personSchema),
  },
  listMyPasses: {
    method: 'GET',
    path: '/me/passes',
    summary:
      "The caller's registrations for live and upcoming tournaments, by start",
    query: pageQuerySchema,
    response: createPageSchema(passSchema),
  },
  listMyWaitlists: {
    method: 'GET',
    path: '/me/waitlists',
    summary:
      'The live and upcoming tournaments whose waiting list the caller is on, by start',
    query: pageQuerySchema,
    response: createPageSchema(tournamentSummarySchema),
  },
} satisfies RouteTable;
