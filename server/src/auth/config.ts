import {normalizeContact} from '@finalka/domain/auth/contact';
import {isSupportedCountry} from 'libphonenumber-js/mobile';
import * as z from 'zod';
import {listSchema} from '../listSchema';

/** In SMS_COUNTRIES and EMAIL_DOMAINS, lifts the restriction. */
export const WILDCARD = '*';

const limitSchema = z.coerce.number().int().min(0).max(1_000_000_000);

const moderatorContactSchema = z
  .string()
  .transform(normalizeContact)
  .pipe(
    z.string(
      'must list phone numbers or e-mail addresses, separated by commas',
    ),
  );

const countrySchema = z
  .string()
  .toUpperCase()
  .refine(
    country => country === WILDCARD || isSupportedCountry(country),
    'must be * or list two-letter country codes, such as RU,BY',
  );

const domainSchema = z
  .string()
  .toLowerCase()
  .regex(
    /^(\*|[\p{L}\d-]+(\.[\p{L}\d-]+)*)$/u,
    'must be * or list domains, such as ru,example.com',
  );

export const authConfigShape = {
  MODERATOR_CONTACTS: listSchema.pipe(z.array(moderatorContactSchema).min(1)),
  SMS_COUNTRIES: listSchema.pipe(z.array(countrySchema).min(1)).default(['RU']),
  /** A domain also covers its subdomains, so `ru` allows every address in that zone. */
  EMAIL_DOMAINS: listSchema
    .pipe(z.array(domainSchema).min(1))
    .default([WILDCARD]),
  /** Counts only the codes that were not used. */
  CODES_PER_CONTACT_PER_HOUR: limitSchema.default(5),
  CODES_PER_ADDRESS_PER_HOUR: limitSchema.default(600),
  SMS_CODES_PER_CONTACT_PER_DAY: limitSchema.default(10),
  SMS_CODES_PER_ADDRESS_PER_DAY: limitSchema.default(1000),
  SMS_CODES_PER_DAY: limitSchema.default(5000),
  /** Counts wrong codes since the last right one. */
  CODE_FAILURES_PER_CONTACT_PER_DAY: limitSchema.min(1).default(30),
};
