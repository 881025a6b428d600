import type {AccountChanges, User} from '@finalka/domain/account/schemas';
import {ApiError} from '@finalka/domain/api/errors';
import {DELETED_PLAYER_NAME} from '@finalka/domain/common/person';
import {normalizeSearchText} from '@finalka/domain/common/searchText';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {maskProfanity} from '../moderation/maskProfanity';
import {updateStandingCity} from '../rating/updateStandingCity';
import {encodePhoto} from './encodePhoto';
import {replacePhoto} from './photos';
import {getUser, lockAccount} from './queries';

const RESERVED_NAMES =
  Object.values(DELETED_PLAYER_NAME).map(normalizeSearchText);

interface Acceptances {
  acceptsRules?: boolean;
  consentsToData?: boolean;
}

function assertNameAllowed(displayName: string): void {
  if (
    RESERVED_NAMES.includes(normalizeSearchText(displayName)) ||
    maskProfanity(displayName) !== displayName
  ) {
    throw new ApiError('name_not_allowed');
  }
}

/** Changes the fields that are present. An acceptance keeps the time at which it was first given. */
export async function updateAccount(
  context: ServerContext,
  userId: string,
  {
    photo,
    acceptsRules,
    consentsToData,
    ...columns
  }: AccountChanges & Acceptances,
): Promise<User> {
  const city =
    columns.cityId === undefined ? null : context.cities.get(columns.cityId);
  if (columns.displayName !== undefined) {
    assertNameAllowed(columns.displayName);
  }
  const jpeg = typeof photo === 'string' ? await encodePhoto(photo) : photo;

  return runTransaction(context, async transaction => {
    const {sql, now} = transaction;
    const account = await lockAccount(transaction, userId);
    if (Object.keys(columns).length > 0) {
      await sql`update users set ${sql(columns)} where id = ${userId}`;
    }
    if (acceptsRules && consentsToData) {
      await sql`
        update users set rules_accepted_at = ${now}, data_consent_at = ${now}
        where id = ${userId} and rules_accepted_at is null`;
    }
    if (jpeg !== undefined) {
      await replacePhoto(transaction, userId, jpeg);
    }
    if (city && account.cityId !== null && city.id !== account.cityId) {
      await updateStandingCity(transaction, userId, city.id);
    }
    return getUser(transaction, userId);
  });
}
