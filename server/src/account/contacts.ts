import {MAX_CONTACT_COUNT, type User} from '@finalka/domain/account/schemas';
import {ApiError} from '@finalka/domain/api/errors';
import type {ContactProof} from '@finalka/domain/auth/schemas';
import {redeemCode} from '../auth/redeemCode';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {
  findContactOwnerId,
  getUser,
  insertContact,
  lockAccount,
} from './queries';

/** The code is checked first, so only a contact's holder learns that it has an account. */
export function addContact(
  context: ServerContext,
  userId: string,
  proof: ContactProof,
): Promise<User> {
  return redeemCode(context, proof, async transaction => {
    await lockAccount(transaction, userId);
    const ownerId = await findContactOwnerId(transaction, proof.contact);
    if (ownerId) {
      throw new ApiError(
        ownerId === userId ? 'contact_already_added' : 'contact_taken',
      );
    }
    const {contacts} = await getUser(transaction, userId);
    if (contacts.length >= MAX_CONTACT_COUNT) {
      throw new ApiError('contact_limit_reached');
    }
    await insertContact(transaction, userId, proof.contact);
    return getUser(transaction, userId);
  });
}

export function removeContact(
  context: ServerContext,
  userId: string,
  contact: string,
): Promise<User> {
  return runTransaction(context, async transaction => {
    await lockAccount(transaction, userId);
    await transaction.sql`delete from contacts where user_id = ${userId} and contact = ${contact}`;
    const user = await getUser(transaction, userId);
    if (user.contacts.length === 0) {
      throw new ApiError('last_contact');
    }
    return user;
  });
}
