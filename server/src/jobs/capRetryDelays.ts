import type {Queryable} from '../database/connect';

const MAX_RETRY_DELAY_SECONDS = 30;
/** The last 5 of a job's 25 attempts stay 6 hours apart, which leaves time to deploy a fix. */
const CAPPED_ATTEMPT_COUNT = 20;

/** graphile-worker waits e^attempts seconds after a failure, which soon makes an alert too late to be of use. */
export async function capRetryDelays(sql: Queryable): Promise<void> {
  // graphile-worker schedules retries by the database's clock.
  const latestRunAt = sql`now() + make_interval(secs => ${MAX_RETRY_DELAY_SECONDS})`;
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(
        select id from graphile_worker.jobs
        where attempts between 1 and ${CAPPED_ATTEMPT_COUNT} and run_at > ${latestRunAt}
      ),
      run_at => ${latestRunAt}
    )`;
}
