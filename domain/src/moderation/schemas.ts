import * as z from 'zod';
import {personSchema} from '../common/person';
import {idSchema} from '../common/schemas';

export const REPORT_REASONS = ['abuse', 'spam', 'gambling', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATUSES = ['open', 'resolved'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const contentReferenceSchema = z.object({
  kind: z.enum(['message', 'review']),
  contentId: idSchema,
});
export type ContentReference = z.infer<typeof contentReferenceSchema>;

const contextMessageSchema = z.object({
  id: idSchema,
  senderName: z.string(),
  text: z.string(),
});
export type ContextMessage = z.infer<typeof contextMessageSchema>;

/** All reports of one message or review. */
export const reportCaseSchema = contentReferenceSchema.extend({
  status: z.enum(REPORT_STATUSES),
  statusChangedAt: z.string(),
  reportCount: z.int(),
  reasons: z.array(z.enum(REPORT_REASONS)),
  clubId: idSchema,
  clubName: z.string(),
  author: personSchema.extend({isBanned: z.boolean()}),
  text: z.string(),
  stars: z.int().nullable(),
  hidden: z.boolean(),
  messagesBefore: z.array(contextMessageSchema),
  messagesAfter: z.array(contextMessageSchema),
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const moderatedUserSchema = personSchema.extend({
  city: z.string(),
  isModerator: z.boolean(),
  isBanned: z.boolean(),
  /** The club that the user administers. */
  clubId: idSchema.nullable(),
  clubName: z.string().nullable(),
});
export type ModeratedUser = z.infer<typeof moderatedUserSchema>;

const moderatorActionSchema = z.enum([
  'approve_club',
  'reject_club',
  'suspend_club',
  'restore_club',
  'assign_admin',
  'remove_admin',
  'create_season',
  'update_season',
  'correct_results',
  'void_tournament',
  'hide_message',
  'restore_message',
  'hide_review',
  'restore_review',
  'dismiss_reports',
  'ban_user',
  'unban_user',
]);
export type ModeratorAction = z.infer<typeof moderatorActionSchema>;

export const moderationLogEntrySchema = z.object({
  id: z.int(),
  action: moderatorActionSchema,
  moderatorId: idSchema,
  moderatorName: z.string(),
  targetId: idSchema,
  /** The target's name, or its author's. Null when the target no longer exists. */
  targetName: z.string().nullable(),
  /** The current text of a message or review. */
  targetText: z.string().nullable(),
  isTargetHidden: z.boolean(),
  note: z.string().nullable(),
  createdAt: z.string(),
});
export type ModerationLogEntry = z.infer<typeof moderationLogEntrySchema>;
