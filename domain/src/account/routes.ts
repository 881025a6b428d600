import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {contactProofSchema, contactSchema} from '../auth/schemas';
import {idParamsSchema} from '../common/schemas';
import {
  accountChangesSchema,
  MAX_PHOTO_BASE64_LENGTH,
  profileSetupSchema,
  userSchema,
} from './schemas';

const MAX_PROFILE_BODY_BYTES = MAX_PHOTO_BASE64_LENGTH + 4096;

export const accountRoutes = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: "The caller's account",
    response: userSchema,
  },
  setUpProfile: {
    method: 'POST',
    path: '/me/setup',
    summary:
      'Create the profile, accepting the rules and consenting to data processing',
    body: profileSetupSchema,
    maxBodyBytes: MAX_PROFILE_BODY_BYTES,
    response: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's profile, language or alert toggles",
    access: 'player',
    body: accountChangesSchema,
    maxBodyBytes: MAX_PROFILE_BODY_BYTES,
    response: userSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary:
      "Delete the caller's account. Returns the anonymous record that keeps their results.",
    response: userSchema,
  },
  addContact: {
    method: 'POST',
    path: '/me/contacts',
    summary:
      'Add a second sign-in contact, proved by a code from `POST /auth/code`',
    body: contactProofSchema,
    response: userSchema,
  },
  removeContact: {
    method: 'POST',
    path: '/me/contacts/removal',
    summary: 'Remove one of two sign-in contacts',
    body: z.object({contact: contactSchema}),
    response: userSchema,
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    summary:
      'A profile photo. Its id is random, and its content never changes.',
    access: 'public',
    params: idParamsSchema,
    fileType: 'image/jpeg',
  },
} satisfies RouteTable;
