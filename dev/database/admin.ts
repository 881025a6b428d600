import postgres, {type Sql} from 'postgres';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** The PostgreSQL server on which development, tests and benchmarks create their own databases. */
export const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export async function runAsAdmin<Result>(
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  const sql = postgres(ADMIN_DATABASE_URL, {
    max: 1,
    connect_timeout: 5,
    onnotice: () => undefined,
  });
  try {
    return await work(sql);
  } finally {
    await sql.end();
  }
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rows = await runAsAdmin(
    sql => sql`select from pg_database where datname = ${databaseName}`,
  );
  return rows.length > 0;
}

export async function createDatabase(
  databaseName: string,
  templateName: string = 'template0',
): Promise<void> {
  await runAsAdmin(
    sql =>
      sql`create database ${sql(databaseName)} encoding 'UTF8' template ${sql(templateName)}`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAsAdmin(
    sql => sql`drop database if exists ${sql(databaseName)} with (force)`,
  );
}

export async function exitUnlessDatabaseIsReachable(): Promise<void> {
  try {
    await runAsAdmin(sql => sql`select`);
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    console.error(
      `PostgreSQL is not reachable (${message || code}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a user who can create databases.`,
    );
    process.exit(1);
  }
}
