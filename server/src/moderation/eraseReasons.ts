import type {Queryable, SqlFragment} from '../database/connect';
import type {Transaction} from '../database/transaction';

/** The text of `column` with an ellipsis for the user's name. It is unchanged once the name is erased. */
export function selectRedactedText(
  sql: Queryable,
  column: string,
  userId: string,
): SqlFragment {
  return sql`replace(${sql(column)}, (select coalesce(display_name, '') from users where id = ${userId}), '…')`;
}

/** Rows of `target_id, note` for the reasons that the user wrote as an admin or a moderator. */
export function selectAuthoredReasons(
  sql: Queryable,
  userId: string,
): SqlFragment {
  return sql`select target_id, note from moderator_actions where moderator_id = ${userId}`;
}

/** In results and the log, erases the reasons that the user wrote, and their name from the others. */
export async function eraseReasons(
  {sql}: Transaction,
  userId: string,
): Promise<void> {
  const tournamentIds = sql`select tournament_id from registrations where user_id = ${userId}`;
  await sql`update results set reason = null where (tournament_id, reason) in (${selectAuthoredReasons(sql, userId)})`;
  await sql`
    update results set reason = ${selectRedactedText(sql, 'reason', userId)}
    where reason is not null and tournament_id in (${tournamentIds})`;
  await sql`update moderator_actions set note = null where moderator_id = ${userId} or target_id = ${userId}`;
  await sql`
    update moderator_actions set note = ${selectRedactedText(sql, 'note', userId)}
    where note is not null and target_id in (${tournamentIds} union all select club_id from users where id = ${userId})`;
}
