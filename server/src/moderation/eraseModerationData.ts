import type {Transaction} from '../database/transaction';

export async function eraseModerationData(
  {sql}: Transaction,
  userId: string,
): Promise<void> {
  await sql`delete from blocks where user_id = ${userId} or blocked_user_id = ${userId}`;
  await sql`delete from report_cases where author_id = ${userId}`;
  await sql`
    with erased as (delete from reports where reporter_id = ${userId} returning case_id)
    delete from report_cases
    where id in (select case_id from erased)
      and not exists (select from reports where case_id = report_cases.id and reporter_id <> ${userId})`;
}
