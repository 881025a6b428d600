import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {personSchema} from '../common/person';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '../common/schemas';
import {
  contentReferenceSchema,
  moderatedUserSchema,
  moderationLogEntrySchema,
  REPORT_REASONS,
  REPORT_STATUSES,
  reportCaseSchema,
} from './schemas';

export const moderationRoutes = {
  reportContent: {
    method: 'POST',
    path: '/reports',
    summary: 'Reports a message or a review to the moderators',
    access: 'player',
    body: contentReferenceSchema.extend({
      reason: z.enum(REPORT_REASONS).default('other'),
    }),
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The players whom the caller has blocked, latest first',
    query: pageQuerySchema,
    response: createPageSchema(personSchema),
  },
  blockUser: {
    method: 'PUT',
    path: '/me/blocks/:id',
    summary: "Hides a player's messages and reviews from the caller",
    access: 'player',
    params: idParamsSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: 'Removes a block',
    access: 'player',
    params: idParamsSchema,
  },
  listReportCases: {
    method: 'GET',
    path: '/moderation/reports',
    summary:
      'Reported messages and reviews in context: open ones oldest first, resolved ones newest first',
    access: 'moderator',
    query: pageQuerySchema.extend({
      status: z.enum(REPORT_STATUSES).default('open'),
    }),
    response: createPageSchema(reportCaseSchema),
  },
  dismissReports: {
    method: 'POST',
    path: '/moderation/reports/:id/dismissal',
    summary:
      'Resolves the reports of the message or review `:id` and leaves it as it is',
    access: 'moderator',
    params: idParamsSchema,
  },
  setContentHidden: {
    method: 'PUT',
    path: '/moderation/visibility',
    summary:
      'Hides or restores a message or a review, and resolves its reports',
    access: 'moderator',
    body: contentReferenceSchema.extend({hidden: z.boolean()}),
  },
  searchUsers: {
    method: 'GET',
    path: '/moderation/users',
    summary:
      'Users by id or by the beginnings of the words of their name. Without `q`, the banned users',
    access: 'moderator',
    query: searchQuerySchema,
    response: createPageSchema(moderatedUserSchema),
  },
  banUser: {
    method: 'PUT',
    path: '/moderation/users/:id/ban',
    summary: 'Bans a user from posting messages and reviews',
    access: 'moderator',
    params: idParamsSchema,
  },
  unbanUser: {
    method: 'DELETE',
    path: '/moderation/users/:id/ban',
    summary: 'Lifts a ban',
    access: 'moderator',
    params: idParamsSchema,
  },
  listModerationLog: {
    method: 'GET',
    path: '/moderation/log',
    summary: "All moderators' actions, newest first",
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationLogEntrySchema),
  },
} satisfies RouteTable;
