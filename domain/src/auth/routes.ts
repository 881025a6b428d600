import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {tokenPairSchema} from './schemas';

export const authRoutes = {
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair. A 401 ends the session.',
    access: 'public',
    body: z.object({refreshToken: z.string().max(512)}),
    response: tokenPairSchema,
  },
} satisfies RouteTable;
