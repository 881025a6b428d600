import * as z from 'zod';

const limitSchema = z.coerce.number().int().positive();

export const socketConfigShape = {
  SOCKET_MAX_CONNECTIONS: limitSchema.default(20_000),
  SOCKET_FRAMES_PER_MINUTE: limitSchema.default(600),
  CHAT_MESSAGES_PER_MINUTE: limitSchema.default(60),
};
