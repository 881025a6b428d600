import {ApiError} from '@finalka/domain/api/errors';
import {
  tournamentFieldsSchema,
  type NewTournament,
  type Tournament,
  type TournamentFields,
} from '@finalka/domain/tournaments/schemas';
import {hasStarted} from '@finalka/domain/tournaments/status';
import {listSeriesStarts, moveStart} from '@finalka/domain/tournaments/times';
import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {scheduleStartAlert} from '../alerts/scheduleStartAlert';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {findSeasonId} from '../rating/findSeasonId';
import {scheduleRegistrationClose} from './closeRegistrationJob';
import {validateTimes} from './validateTimes';

type Venue = Pick<Tournament, 'clubId' | 'cityId' | 'timeZone'>;

/** The lock orders a publication against the club's suspension and against its own retry. */
async function lockVenue(
  {sql}: Transaction,
  clubId: string | null,
): Promise<Venue> {
  const rows = await sql<Venue[]>`
    select id as club_id, city_id, (select time_zone from cities where id = clubs.city_id)
    from clubs
    where id = ${clubId} and status = 'verified'
    for no key update`;
  return requireRow(rows, 'forbidden');
}

async function findPublishedId(
  {sql}: Transaction,
  {clubId}: Venue,
  idempotencyKey: string,
  fields: TournamentFields,
): Promise<string | undefined> {
  const [published] = await sql<(TournamentFields & {id: string})[]>`
    select * from tournaments where club_id = ${clubId} and idempotency_key = ${idempotencyKey}`;
  if (
    published &&
    !isDeepStrictEqual(tournamentFieldsSchema.parse(published), fields)
  ) {
    throw new ApiError('tournament_already_published');
  }
  return published?.id;
}

async function insertTournament(
  transaction: Transaction,
  {clubId, cityId, timeZone}: Venue,
  columns: TournamentFields & {
    seriesId: string | null;
    idempotencyKey: string | null;
  },
): Promise<string> {
  const {sql, now} = transaction;
  const row = {
    ...columns,
    id: randomUUID(),
    clubId,
    cityId,
    seasonId: await findSeasonId(transaction, columns.startAt, timeZone),
    updatedAt: now,
  };
  await sql`insert into tournaments ${sql(row)}`;
  await scheduleRegistrationClose(transaction, row);
  await scheduleStartAlert(transaction, row);
  return row.id;
}

/** Publishes one tournament or a series, and returns the id of the first. */
export async function createTournament(
  transaction: Transaction,
  clubId: string | null,
  {
    repeat,
    idempotencyKey,
    startAt,
    lateRegEndAt = startAt,
    ...input
  }: NewTournament,
): Promise<string> {
  const fields = {
    description: '',
    allowsReentry: false,
    ...input,
    ...validateTimes({startAt, lateRegEndAt}),
  };
  const venue = await lockVenue(transaction, clubId);
  const publishedId =
    idempotencyKey &&
    (await findPublishedId(transaction, venue, idempotencyKey, fields));
  if (publishedId) {
    return publishedId;
  }
  if (hasStarted(fields, transaction.now)) {
    throw new ApiError('start_in_past');
  }

  const laterStarts = repeat
    ? listSeriesStarts(fields.startAt, repeat, venue.timeZone).slice(1)
    : [];
  const seriesId = laterStarts.length > 0 ? randomUUID() : null;
  const firstId = await insertTournament(transaction, venue, {
    ...fields,
    seriesId,
    idempotencyKey: idempotencyKey ?? null,
  });
  for (const laterStart of laterStarts) {
    await insertTournament(transaction, venue, {
      ...fields,
      ...validateTimes(moveStart(fields, laterStart)),
      seriesId,
      idempotencyKey: null,
    });
  }
  return firstId;
}
