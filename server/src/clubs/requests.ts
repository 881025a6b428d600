import {ApiError} from '@finalka/domain/api/errors';
import {
  clubFieldsSchema,
  MAX_PENDING_REQUESTS,
  type ClubFields,
  type ClubRequest,
  type ClubStatus,
} from '@finalka/domain/clubs/schemas';
import {isDeepStrictEqual} from 'node:util';
import {lockAccount} from '../account/queries';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import type {Actor} from '../http/access';
import {addRatingSummary, getClub, selectClubs, type ClubRow} from './queries';

/** The account's lock keeps the list valid until the transaction ends. */
async function lockPendingRequests(
  transaction: Transaction,
  userId: string,
): Promise<ClubRow[]> {
  const {sql} = transaction;
  await lockAccount(transaction, userId);
  return sql<ClubRow[]>`
    ${selectClubs(sql)} where requester_id = ${userId} and status = 'pending'`;
}

function assertBelowRequestLimit(
  actor: Actor,
  pendingRequests: ClubRow[],
): void {
  if (!actor.isModerator && pendingRequests.length >= MAX_PENDING_REQUESTS) {
    throw new ApiError('too_many_club_requests', {max: MAX_PENDING_REQUESTS});
  }
}

async function lockUnapprovedRequest(
  {sql}: Transaction,
  userId: string,
  clubId: string,
): Promise<void> {
  const rows = await sql<{status: ClubStatus}[]>`
    select status from clubs where id = ${clubId} and requester_id = ${userId} for no key update`;
  const {status} = requireRow(rows, 'club_request_not_found');
  if (status !== 'pending' && status !== 'rejected') {
    throw new ApiError('club_already_approved');
  }
}

/** A retry after a lost response returns the first request. */
export async function requestClub(
  transaction: Transaction,
  actor: Actor,
  fields: ClubFields,
): Promise<ClubRequest> {
  const {sql, now} = transaction;
  const pendingRequests = await lockPendingRequests(transaction, actor.userId);
  const duplicate = pendingRequests.find(request =>
    isDeepStrictEqual(clubFieldsSchema.parse(request), fields),
  );
  if (duplicate) {
    return addRatingSummary(duplicate);
  }
  assertBelowRequestLimit(actor, pendingRequests);
  const rows = await sql<{id: string}[]>`
    insert into clubs ${sql({...fields, requesterId: actor.userId, createdAt: now})} returning id`;
  return getClub(sql, requireRow(rows).id);
}

export async function resubmitClubRequest(
  transaction: Transaction,
  actor: Actor,
  clubId: string,
  fields: ClubFields,
): Promise<ClubRequest> {
  const {sql} = transaction;
  const pendingRequests = await lockPendingRequests(transaction, actor.userId);
  await lockUnapprovedRequest(transaction, actor.userId, clubId);
  assertBelowRequestLimit(
    actor,
    pendingRequests.filter(({id}) => id !== clubId),
  );
  await sql`update clubs set ${sql(fields)}, status = 'pending', status_reason = null where id = ${clubId}`;
  return getClub(sql, clubId);
}

export async function withdrawClubRequest(
  transaction: Transaction,
  userId: string,
  clubId: string,
): Promise<void> {
  await lockUnapprovedRequest(transaction, userId, clubId);
  await transaction.sql`delete from clubs where id = ${clubId}`;
}
