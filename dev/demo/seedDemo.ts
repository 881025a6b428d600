import type {ServerContext} from '../../server/src/context';
import {seedAlerts} from './seedAlerts';
import {seedCommunity} from './seedCommunity';
import {seedHistory} from './seedHistory';
import {seedModeration} from './seedModeration';
import {seedPeople} from './seedPeople';
import {seedSchedule} from './seedSchedule';
import {seedSeasons} from './seedSeasons';

export async function isDemoSeeded({sql}: ServerContext): Promise<boolean> {
  const rows = await sql`select from users limit 1`;
  return rows.length > 0;
}

async function eraseAllData({sql}: ServerContext): Promise<void> {
  const tables = await sql<{tablename: string}[]>`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not in ('cities', 'schema_migrations')`;
  await sql`truncate ${sql(tables.map(({tablename}) => tablename))}`;
  await sql`select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`;
}

/** Replaces all data with a demo dated from now. */
export async function seedDemo(context: ServerContext): Promise<void> {
  await eraseAllData(context);
  const people = await seedPeople(context);
  await seedSeasons(context, people.moderator);
  await seedHistory(context, people);
  await seedAlerts(context, people);
  await seedSchedule(context, people);
  await seedCommunity(context, people);
  await seedModeration(context, people);
  await context.sql`update user_achievements set is_celebrated = true`;
  await context.sql`update alerts set is_acknowledged = true, copy_due_at = null`;
  await context.sql`analyze`;
}
