import postgres, {
  type ISql,
  type PendingQuery,
  type Row,
  type Sql,
} from 'postgres';

export type Database = Sql;
/** The pool or a transaction. */
export type Queryable = ISql;
export type SqlFragment = PendingQuery<Row[]>;

const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;
const OID = {int8: 20, date: 1082, timestamptz: 1184, numeric: 1700};

function serializeDate(value: Date | string): string {
  return typeof value === 'string' ? value : value.toISOString();
}

/** Rows arrive in the API's form: camelCase names, ISO 8601 text for dates, numbers for counts. */
export function connectDatabase(url: string, poolSize: number): Database {
  return postgres(url, {
    max: poolSize,
    connect_timeout: 5,
    queue_timeout: 10,
    onnotice: () => undefined,
    transform: {...postgres.camel, json: false},
    connection: {
      application_name: 'finalka',
      TimeZone: 'UTC',
      jit: 'off',
      // Releases the locks of a server whose machine froze or lost its network.
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    types: {
      number: {
        to: OID.int8,
        from: [OID.int8, OID.numeric],
        serialize: String,
        parse: Number,
      },
      day: {
        to: OID.date,
        from: [OID.date],
        serialize: serializeDate,
        parse: String,
      },
      instant: {
        to: OID.timestamptz,
        from: [OID.timestamptz],
        serialize: serializeDate,
        parse: (text: string) => new Date(text).toISOString(),
      },
    },
  });
}
