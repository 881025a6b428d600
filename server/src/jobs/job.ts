import type {ServerContext} from '../context';
import type {Transaction} from '../database/transaction';

/**
 * A job can run late or more than once, so `run` reads the current state before it acts.
 * A run that takes over 50 seconds counts as lost and is started again.
 */
export interface Job<Payload = unknown> {
  name: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
  /** A crontab pattern in UTC, for a job that repeats. */
  schedule?: string;
  /** At most one enqueued job of this name runs at a time, across all servers. */
  isSerial?: boolean;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces the pending job that has the same key. */
  key?: string;
}

export async function enqueueJob<Payload>(
  {sql, now}: Transaction,
  job: Job<Payload>,
  payload: Payload,
  {runAt = now, key}: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::text::json,
      run_at => ${runAt}, job_key => ${key ?? null},
      queue_name => ${job.isSerial ? job.name : null}
    )`;
}
