import * as z from 'zod';
import {userSchema} from '../account/schemas';
import type {RouteTable} from '../api/definitions';
import {idSchema} from '../common/schemas';
import {
  codeRequestSchema,
  contactProofSchema,
  tokenPairSchema,
} from './schemas';

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a one-time code to a phone number or an e-mail address',
    access: 'public',
    body: codeRequestSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a code. A new contact gets a new account.',
    access: 'public',
    body: contactProofSchema,
    response: tokenPairSchema.extend({user: userSchema}),
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair. A 401 ends the session.',
    access: 'public',
    body: z.object({refreshToken: z.string().max(512)}),
    response: tokenPairSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary:
      'End a session. `sessionId` is the refresh token up to its first dot, so a device that signed out offline need not keep its tokens.',
    access: 'public',
    body: z.object({sessionId: idSchema}),
  },
} satisfies RouteTable;
