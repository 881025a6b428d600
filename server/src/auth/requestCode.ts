import {ApiError} from '@finalka/domain/api/errors';
import {isEmailAddress} from '@finalka/domain/auth/contact';
import {CODE_LENGTH, RESEND_DELAY_SECONDS} from '@finalka/domain/auth/rules';
import type {ContactProof} from '@finalka/domain/auth/schemas';
import type {Language} from '@finalka/domain/common/language';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {randomInt} from 'node:crypto';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import {runTransaction, type Transaction} from '../database/transaction';
import {assertContactAllowed} from './assertContactAllowed';
import {hashAddress, hashCode, hashContact} from './codeHashes';
import {
  assertBelowHourlyLimits,
  assertBelowSmsLimits,
  assertContactNotLocked,
} from './codeLimits';
import {getCodeSender} from './codeSenders';
import {lockUnusedCode} from './queries';

interface CodeRequest {
  contact: string;
  ipAddress: string;
  language: Language;
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

async function assertResendDelayElapsed(
  transaction: Transaction,
  contactHash: string,
): Promise<void> {
  const unusedCode = await lockUnusedCode(transaction, contactHash);
  if (!unusedCode) {
    return;
  }
  const resendAfterSeconds =
    RESEND_DELAY_SECONDS -
    differenceInSeconds(transaction.now, unusedCode.createdAt);
  if (resendAfterSeconds > 0) {
    throw new ApiError('code_already_sent', {resendAfterSeconds});
  }
}

/** Stores the code if every limit allows it, and returns its id. */
async function insertCode(
  transaction: Transaction,
  proof: ContactProof,
  ipAddress: string,
): Promise<number> {
  const {sql, now, config} = transaction;
  const row = {
    contactHash: hashContact(config, proof.contact),
    addressHash: hashAddress(config, ipAddress),
    codeHash: hashCode(config, proof),
    isSms: !isEmailAddress(proof.contact),
    createdAt: now,
  };
  // One lock for all requests keeps the counts exact, also across servers.
  await sql`select pg_advisory_xact_lock(hashtext('verification_codes'))`;
  await assertContactNotLocked(transaction, row.contactHash);
  await assertResendDelayElapsed(transaction, row.contactHash);
  await assertBelowHourlyLimits(transaction, row);
  if (row.isSms) {
    await assertBelowSmsLimits(transaction, row);
  }
  const rows = await sql<
    {id: number}[]
  >`insert into verification_codes ${sql(row)} returning id`;
  return requireRow(rows).id;
}

/** Does the same whether or not the contact has an account. */
export async function requestCode(
  context: ServerContext,
  {contact, ipAddress, language}: CodeRequest,
): Promise<void> {
  const {sql, config, log} = context;
  const sendCode = getCodeSender(context, contact, language);
  assertContactAllowed(config, contact);
  const code = generateCode();
  const codeId = await runTransaction(context, transaction =>
    insertCode(transaction, {contact, code}, ipAddress),
  );
  try {
    await sendCode(code);
  } catch (error) {
    log.warn({err: error}, 'Sending a verification code failed');
    // This cancels the resend delay and makes the previous code valid again.
    await sql`update verification_codes set state = 'undelivered' where id = ${codeId} and state = 'sent'`;
    throw new ApiError('code_not_sent');
  }
}
