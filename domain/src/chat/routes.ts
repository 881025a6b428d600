import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../common/schemas';
import {chatMessageSchema, clubChatSchema, unreadChatSchema} from './schemas';

export const chatRoutes = {
  getClubChat: {
    method: 'GET',
    path: '/clubs/:id/chat',
    summary: "A verified club's chat channel",
    params: idParamsSchema,
    response: clubChatSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/channels/:id/messages',
    summary: "A channel's messages, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(chatMessageSchema),
  },
  markChannelRead: {
    method: 'PUT',
    path: '/channels/:id/read-mark',
    summary: 'Marks the messages up to `sequence` as read',
    access: 'player',
    params: idParamsSchema,
    body: z.object({sequence: z.int32().positive()}),
  },
  listUnreadChats: {
    method: 'GET',
    path: '/me/unread-chats',
    summary: "The caller's club chats that have unread messages",
    query: pageQuerySchema,
    response: createPageSchema(unreadChatSchema),
  },
} satisfies RouteTable;
