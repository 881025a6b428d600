import * as z from 'zod';
import {idSchema, instantSchema} from '../common/schemas';

export const TOURNAMENT_ALERT_KINDS = [
  'start',
  'time_change',
  'cancelled',
  'final_table',
  'promoted',
  'waitlisted',
  'walk_in',
  'released',
  'seat_change',
  'result_corrected',
] as const;
export type TournamentAlertKind = (typeof TOURNAMENT_ALERT_KINDS)[number];

const CLUB_ALERT_KINDS = [
  'club_approved',
  'club_rejected',
  'club_suspended',
  'club_restored',
  'admin_assigned',
] as const;
export type ClubAlertKind = (typeof CLUB_ALERT_KINDS)[number];

const alertKindSchema = z.enum([
  ...TOURNAMENT_ALERT_KINDS,
  ...CLUB_ALERT_KINDS,
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const alertSchema = z.object({
  id: idSchema,
  kind: alertKindSchema,
  /** Null in an alert about a club. */
  tournamentId: idSchema.nullable(),
  /** The tournament's start when the alert was created. */
  startAt: instantSchema.nullable(),
  /** The link of the screen that a press opens. */
  path: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
  isRead: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .min(16)
    .max(256)
    .regex(/^[\w:.-]+$/),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const deviceReminderSchema = z.object({
  tournamentId: idSchema,
  startAt: instantSchema,
});
export type DeviceReminder = z.infer<typeof deviceReminderSchema>;
