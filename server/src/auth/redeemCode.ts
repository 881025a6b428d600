import {ApiError} from '@finalka/domain/api/errors';
import {
  CODE_LIFETIME_MINUTES,
  MAX_TRIES_PER_CODE,
} from '@finalka/domain/auth/rules';
import type {ContactProof} from '@finalka/domain/auth/schemas';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {ServerContext} from '../context';
import {runTransaction, type Transaction} from '../database/transaction';
import {hashCode, hashContact} from './codeHashes';
import {assertContactNotLocked} from './codeLimits';
import {areHashesEqual} from './keyedHash';
import {lockUnusedCode, type VerificationCode} from './queries';

async function lockValidCode(
  transaction: Transaction,
  contactHash: string,
): Promise<VerificationCode> {
  const code = await lockUnusedCode(transaction, contactHash);
  await assertContactNotLocked(transaction, contactHash);
  if (
    !code ||
    differenceInMinutes(transaction.now, code.createdAt) >=
      CODE_LIFETIME_MINUTES
  ) {
    throw new ApiError('code_expired');
  }
  if (code.failureCount >= MAX_TRIES_PER_CODE) {
    throw new ApiError('code_tries_exhausted');
  }
  return code;
}

/** Consumes the code and runs `work` in the same transaction. If `work` throws, the code stays valid. */
export async function redeemCode<Result>(
  context: ServerContext,
  proof: ContactProof,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const outcome = await runTransaction(context, async transaction => {
    const {sql, config} = transaction;
    const contactHash = hashContact(config, proof.contact);
    const code = await lockValidCode(transaction, contactHash);
    if (!areHashesEqual(code.codeHash, hashCode(config, proof))) {
      await sql`update verification_codes set failure_count = failure_count + 1 where id = ${code.id}`;
      const triesLeft = MAX_TRIES_PER_CODE - code.failureCount - 1;
      // Throwing here would roll the failure count back.
      return triesLeft > 0
        ? new ApiError('code_wrong', {triesLeft})
        : new ApiError('code_tries_exhausted');
    }
    await sql`update verification_codes set state = 'used' where id = ${code.id}`;
    await sql`update verification_codes set failure_count = 0 where contact_hash = ${contactHash} and failure_count > 0`;
    return work(transaction);
  });
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}
