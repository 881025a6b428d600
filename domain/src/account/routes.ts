import type {RouteTable} from '../api/definitions';
import {userSchema} from './schemas';

export const accountRoutes = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: "The caller's account",
    response: userSchema,
  },
} satisfies RouteTable;
