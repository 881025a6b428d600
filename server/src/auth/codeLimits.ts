import {ApiError} from '@finalka/domain/api/errors';
import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';

export interface CodeRequester {
  contactHash: string;
  addressHash: string;
}

/** The wrong tries for a contact in the last day, across all codes. A right code resets it. */
async function countConsecutiveFailures(
  {sql, now}: Transaction,
  contactHash: string,
): Promise<number> {
  const rows = await sql<{failureCount: number}[]>`
    select coalesce(sum(failure_count), 0) as failure_count
    from verification_codes
    where contact_hash = ${contactHash} and created_at > ${new Date(now.getTime() - DAY_MS)}`;
  return requireRow(rows).failureCount;
}

export async function assertContactNotLocked(
  transaction: Transaction,
  contactHash: string,
): Promise<void> {
  const failureCount = await countConsecutiveFailures(transaction, contactHash);
  if (failureCount >= transaction.config.CODE_FAILURES_PER_CONTACT_PER_DAY) {
    throw new ApiError('contact_locked');
  }
}

/** An undelivered code counts against the address alone, so an outage does not lock a contact out. */
export async function assertBelowHourlyLimits(
  {sql, now, config}: Transaction,
  {contactHash, addressHash}: CodeRequester,
): Promise<void> {
  const {contactCount, addressCount} = requireRow(
    await sql<{contactCount: number; addressCount: number}[]>`
      select count(*) filter (where contact_hash = ${contactHash} and state = 'sent') as contact_count,
        count(*) filter (where address_hash = ${addressHash}) as address_count
      from verification_codes
      where (contact_hash = ${contactHash} or address_hash = ${addressHash})
        and created_at > ${new Date(now.getTime() - HOUR_MS)}`,
  );
  if (
    contactCount >= config.CODES_PER_CONTACT_PER_HOUR ||
    addressCount >= config.CODES_PER_ADDRESS_PER_HOUR
  ) {
    throw new ApiError('code_limit_reached');
  }
}

export async function assertBelowSmsLimits(
  {sql, now, config}: Transaction,
  {contactHash, addressHash}: CodeRequester,
): Promise<void> {
  const {contactCount, addressCount, totalCount} = requireRow(
    await sql<
      {contactCount: number; addressCount: number; totalCount: number}[]
    >`
      select count(*) filter (where contact_hash = ${contactHash}) as contact_count,
        count(*) filter (where address_hash = ${addressHash}) as address_count,
        count(*) as total_count
      from verification_codes
      where is_sms and state <> 'undelivered' and created_at > ${new Date(now.getTime() - DAY_MS)}`,
  );
  if (
    contactCount >= config.SMS_CODES_PER_CONTACT_PER_DAY ||
    addressCount >= config.SMS_CODES_PER_ADDRESS_PER_DAY ||
    totalCount >= config.SMS_CODES_PER_DAY
  ) {
    throw new ApiError('sms_limit_reached');
  }
}
