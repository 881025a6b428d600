import type {TransactionSql} from 'postgres';
import type {Config} from '../config';
import type {ServerContext} from '../context';

export interface Transaction {
  sql: TransactionSql;
  /** One reading of the clock for the whole transaction. */
  now: Date;
  config: Config;
}

export function runTransaction<Result>(
  {sql, clock, config}: ServerContext,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return sql.begin(transactionSql =>
    work({sql: transactionSql, now: clock.now(), config}),
  ) as Promise<Result>;
}
