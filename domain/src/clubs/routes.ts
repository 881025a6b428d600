import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {
  cityIdQuerySchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '../common/schemas';
import {
  adminAssignmentSchema,
  CLUB_STATUSES,
  clubDetailSchema,
  clubFieldsSchema,
  clubRequestSchema,
  clubSchema,
  clubSummarySchema,
  moderatedClubSchema,
  statusReasonSchema,
} from './schemas';

export const clubRoutes = {
  listClubs: {
    method: 'GET',
    path: '/clubs',
    summary: 'Verified clubs by city and name, each with its next tournament',
    access: 'token',
    query: pageQuerySchema.extend({cityId: cityIdQuerySchema.optional()}),
    response: createPageSchema(clubSummarySchema),
  },
  getClub: {
    method: 'GET',
    path: '/clubs/:id',
    summary:
      'A club. Unless it is verified, only its requester, its admins and moderators see it',
    params: idParamsSchema,
    response: clubDetailSchema,
  },
  updateClub: {
    method: 'PATCH',
    path: '/clubs/:id',
    summary:
      "Edits a club's details. Its unfinished tournaments follow a change of city",
    access: 'clubStaffOrModerator',
    params: idParamsSchema,
    body: clubFieldsSchema.partial(),
    response: clubSchema,
  },
  listFavouriteClubs: {
    method: 'GET',
    path: '/me/favourites',
    summary: "The caller's favourite clubs by city and name",
    query: pageQuerySchema,
    response: createPageSchema(clubSummarySchema),
  },
  addFavourite: {
    method: 'PUT',
    path: '/clubs/:id/favourite',
    summary:
      'Adds a club to the favourites, which makes the caller a member of its chat',
    access: 'player',
    params: idParamsSchema,
  },
  removeFavourite: {
    method: 'DELETE',
    path: '/clubs/:id/favourite',
    summary: 'Removes a club from the favourites',
    params: idParamsSchema,
  },
  requestClub: {
    method: 'POST',
    path: '/clubs',
    summary: 'Asks the moderators to add a club',
    access: 'player',
    body: clubFieldsSchema,
    response: clubRequestSchema,
  },
  listClubRequests: {
    method: 'GET',
    path: '/me/club-requests',
    summary: 'The clubs that the caller has requested, newest first',
    query: pageQuerySchema,
    response: createPageSchema(clubRequestSchema),
  },
  resubmitClubRequest: {
    method: 'PUT',
    path: '/me/club-requests/:id',
    summary:
      "Corrects the caller's pending or rejected request and submits it for review",
    access: 'player',
    params: idParamsSchema,
    body: clubFieldsSchema,
    response: clubRequestSchema,
  },
  withdrawClubRequest: {
    method: 'DELETE',
    path: '/me/club-requests/:id',
    summary: "Deletes the caller's pending or rejected request",
    params: idParamsSchema,
  },
  listModeratedClubs: {
    method: 'GET',
    path: '/moderation/clubs',
    summary:
      'The clubs of one status or, with q, of any status whose name or city matches, oldest first',
    access: 'moderator',
    query: searchQuerySchema.extend({
      status: z.enum(CLUB_STATUSES).default('pending'),
    }),
    response: createPageSchema(clubRequestSchema),
  },
  getModeratedClub: {
    method: 'GET',
    path: '/moderation/clubs/:id',
    summary: 'A club with its requester and admins',
    access: 'moderator',
    params: idParamsSchema,
    response: moderatedClubSchema,
  },
  approveClub: {
    method: 'POST',
    path: '/clubs/:id/approval',
    summary: 'Verifies a pending or rejected club',
    access: 'moderator',
    params: idParamsSchema,
  },
  rejectClub: {
    method: 'POST',
    path: '/clubs/:id/rejection',
    summary: 'Rejects a pending club, with a reason that its requester sees',
    access: 'moderator',
    params: idParamsSchema,
    body: statusReasonSchema,
  },
  suspendClub: {
    method: 'PUT',
    path: '/clubs/:id/suspension',
    summary: 'Hides a verified club and cancels its future tournaments',
    access: 'moderator',
    params: idParamsSchema,
    body: statusReasonSchema,
  },
  restoreClub: {
    method: 'DELETE',
    path: '/clubs/:id/suspension',
    summary: 'Ends a suspension. Cancelled tournaments stay cancelled',
    access: 'moderator',
    params: idParamsSchema,
  },
  assignClubAdmin: {
    method: 'POST',
    path: '/clubs/:id/admins',
    summary: 'Makes a player an admin of a verified club',
    access: 'moderator',
    params: idParamsSchema,
    body: adminAssignmentSchema,
  },
  removeClubAdmin: {
    method: 'DELETE',
    path: '/clubs/:id/admins/:userId',
    summary: "Removes one of a club's admins",
    access: 'moderator',
    params: idParamsSchema.extend({userId: idSchema}),
  },
} satisfies RouteTable;
