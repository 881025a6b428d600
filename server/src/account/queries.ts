import type {User} from '@finalka/domain/account/schemas';
import type {Config} from '../config';
import type {Queryable, SqlFragment} from '../database/connect';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {selectPhotoUrl} from './personColumns';

/** True when the joined `users` row has proved a contact in MODERATOR_CONTACTS. */
export function selectIsModerator(sql: Queryable, config: Config): SqlFragment {
  return sql`exists (
    select from contacts
    where contacts.user_id = users.id and contacts.contact = any(${config.MODERATOR_CONTACTS})
  )`;
}

export async function getUser(
  {sql, config}: {sql: Queryable; config: Config},
  userId: string,
): Promise<User> {
  const rows = await sql<User[]>`
    select users.*, cities.name as city, ${selectPhotoUrl(sql)},
      array(select contact from contacts where user_id = users.id order by verified_at) as contacts,
      case
        when ${selectIsModerator(sql, config)} then 'moderator'
        when users.club_id is not null then 'clubAdmin'
        else 'player'
      end as role
    from users
    left join cities on cities.id = users.city_id
    where users.id = ${userId}`;
  return requireRow(rows, 'user_not_found');
}

/**
 * Serialises changes to one account, and throws `unauthorized` once it is deleted.
 * The lock mode lets other transactions insert rows that reference the user.
 */
export async function lockAccount(
  {sql}: Transaction,
  userId: string,
): Promise<Pick<User, 'cityId' | 'clubId'>> {
  const rows = await sql<Pick<User, 'cityId' | 'clubId'>[]>`
    select city_id, club_id from users where id = ${userId} and deleted_at is null for no key update`;
  return requireRow(rows, 'unauthorized');
}

/** Keeps the contact from being removed until the transaction ends. */
export async function findContactOwnerId(
  {sql}: Transaction,
  contact: string,
): Promise<string | undefined> {
  const [owner] = await sql<{userId: string}[]>`
    select user_id from contacts where contact = ${contact} for share`;
  return owner?.userId;
}

export async function insertContact(
  {sql, now}: Transaction,
  userId: string,
  contact: string,
): Promise<void> {
  await sql`insert into contacts (contact, user_id, verified_at) values (${contact}, ${userId}, ${now})`;
}
