import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {createPageSchema, idSchema, pageQuerySchema} from '../common/schemas';
import {MAX_DEVICE_REMINDER_COUNT} from './rules';
import {alertSchema, deviceReminderSchema, deviceTokenSchema} from './schemas';

export const alertRoutes = {
  listAlerts: {
    method: 'GET',
    path: '/me/alerts',
    summary: "The caller's alerts, newest first",
    query: pageQuerySchema,
    response: createPageSchema(alertSchema),
  },
  countUnreadAlerts: {
    method: 'GET',
    path: '/me/alerts/unread',
    summary: "The number of the caller's unread alerts",
    response: z.object({unreadCount: z.int()}),
  },
  markAlertsRead: {
    method: 'POST',
    path: '/me/alerts/read',
    summary: 'Mark an alert and all older ones as read',
    body: z.object({newestAlertId: idSchema}),
  },
  saveDeviceToken: {
    method: 'PUT',
    path: '/me/device-token',
    summary: 'Make this session the only owner of a device token',
    body: deviceTokenSchema,
  },
  deleteDeviceToken: {
    method: 'DELETE',
    path: '/me/device-token',
    summary: "Delete this session's device token and reminders",
  },
  saveDeviceReminders: {
    method: 'PUT',
    path: '/me/device-reminders',
    summary:
      'Replace the list of start reminders that this device has scheduled',
    body: z.object({
      reminders: z.array(deviceReminderSchema).max(MAX_DEVICE_REMINDER_COUNT),
    }),
  },
} satisfies RouteTable;
