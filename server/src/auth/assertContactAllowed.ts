import {ApiError} from '@finalka/domain/api/errors';
import {isEmailAddress} from '@finalka/domain/auth/contact';
import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import type {Config} from '../config';
import {WILDCARD} from './config';

function assertDomainAllowed(address: string, domains: string[]): void {
  const isAllowed = domains.some(
    domain =>
      domain === WILDCARD ||
      address.endsWith(`@${domain}`) ||
      address.endsWith(`.${domain}`),
  );
  if (!isAllowed) {
    throw new ApiError('email_domain_not_allowed', {
      domains: domains.join(', '),
    });
  }
}

function assertNumberAllowed(phoneNumber: string, countries: string[]): void {
  if (countries.includes(WILDCARD)) {
    return;
  }
  // With the library's mobile metadata, only a mobile number is valid.
  const parsedNumber = parsePhoneNumberFromString(phoneNumber);
  if (!parsedNumber?.country || !parsedNumber.isValid()) {
    throw new ApiError('phone_not_mobile');
  }
  if (!countries.includes(parsedNumber.country)) {
    throw new ApiError('phone_country_not_allowed');
  }
}

/** Applies EMAIL_DOMAINS and SMS_COUNTRIES. They never lock out a contact in MODERATOR_CONTACTS. */
export function assertContactAllowed(config: Config, contact: string): void {
  if (config.MODERATOR_CONTACTS.includes(contact)) {
    return;
  }
  if (isEmailAddress(contact)) {
    assertDomainAllowed(contact, config.EMAIL_DOMAINS);
  } else {
    assertNumberAllowed(contact, config.SMS_COUNTRIES);
  }
}
