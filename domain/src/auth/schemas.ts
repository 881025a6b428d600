import * as z from 'zod';
import {isEmailAddress, MAX_CONTACT_LENGTH, normalizeContact} from './contact';
import {CODE_LENGTH} from './rules';

export const contactSchema = z
  .string()
  .overwrite(text => normalizeContact(text) ?? text)
  .refine(text => normalizeContact(text) !== null, {
    params: {errorCode: 'contact_invalid'},
  })
  .meta({
    description: 'A phone number or an e-mail address',
    maxLength: MAX_CONTACT_LENGTH,
    examples: ['+79123456789'],
  });

const codeSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .refine(code => code.length === CODE_LENGTH && /^\d+$/.test(code), {
    params: {errorCode: 'code_incomplete'},
  })
  .meta({minLength: CODE_LENGTH, maxLength: CODE_LENGTH, examples: ['407315']});

export const codeRequestSchema = z.object({contact: contactSchema});

/** The form's schema when the server sends no SMS. */
export const emailCodeRequestSchema = z.object({
  contact: z
    .string()
    .overwrite(text => normalizeContact(text) ?? '')
    .refine(isEmailAddress, {params: {errorCode: 'email_invalid'}}),
});

export const contactProofSchema = z.object({
  contact: contactSchema,
  code: codeSchema,
});
export type ContactProof = z.infer<typeof contactProofSchema>;

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type TokenPair = z.infer<typeof tokenPairSchema>;
