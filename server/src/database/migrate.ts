import {runMigrations} from 'graphile-worker';
import Postgrator from 'postgrator';
import type {ServerContext} from '../context';
import {createWorkerOptions} from '../jobs/worker';
import {MIGRATIONS_DIRECTORY} from '../paths';
import type {Queryable} from './connect';

export function createMigrator(sql: Queryable): Postgrator {
  return new Postgrator({
    driver: 'pg',
    migrationPattern: `${MIGRATIONS_DIRECTORY}/*.sql`,
    schemaTable: 'schema_migrations',
    newline: 'LF',
    execQuery: async query => ({
      rows: await sql.unsafe(query).transform(false),
    }),
  });
}

/** Applies pending migrations in one transaction. Concurrent server starts are serialized. */
export async function migrateDatabase(
  context: Pick<ServerContext, 'sql' | 'config' | 'log'>,
): Promise<void> {
  await context.sql.begin(async sql => {
    await sql`select pg_advisory_xact_lock(hashtext('migrations'))`;
    await runMigrations(createWorkerOptions(context));
    await createMigrator(sql).migrate();
  });
}
