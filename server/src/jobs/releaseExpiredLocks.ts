import type {Queryable} from '../database/connect';

const LOCK_TIMEOUT_SECONDS = 50;

/**
 * Requeues the jobs of a killed server, which graphile-worker alone would keep locked for 4 hours.
 * A timeout, unlike a heartbeat, also frees a job that a live server locked just as its connection broke.
 */
export async function releaseExpiredLocks(sql: Queryable): Promise<void> {
  // graphile-worker stamps locks with the database's clock.
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - make_interval(secs => ${LOCK_TIMEOUT_SECONDS})
    having count(*) > 0`;
}
