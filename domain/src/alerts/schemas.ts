import * as z from 'zod';
import {idSchema, instantSchema} from '../common/schemas';

/** Below Android's limit of 50 pending notifications. */
export const MAX_DEVICE_REMINDER_COUNT = 40;

export const alertKindSchema = z.enum([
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
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

export const alertSchema = z.object({
  id: idSchema,
  kind: alertKindSchema,
  tournamentId: idSchema,
  /** The tournament's start when the alert was created. */
  startAt: instantSchema,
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
