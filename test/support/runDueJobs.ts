import {jobs} from '../../server/src/modules';

/**
 * Runs the queued jobs that are due by the server's fake clock, which graphile-worker cannot follow.
 * A failing job stays queued, and its error is rethrown.
 */
export async function runDueJobs({sql, clock, context}) {
  for (;;) {
    const [dueJob] = await sql`
      select jobs.id, jobs.task_identifier, private_jobs.payload, jobs.revision
      from graphile_worker.jobs
      join graphile_worker._private_jobs as private_jobs using (id)
      where jobs.run_at <= ${clock.now()}
      order by jobs.run_at, jobs.id
      limit 1`;
    if (!dueJob) {
      return;
    }
    await jobs
      .find(job => job.name === dueJob.taskIdentifier)
      .run(context, dueJob.payload);
    // A job that re-enqueued itself under its own key has a new revision.
    await sql`
      select from graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where id = ${dueJob.id} and revision = ${dueJob.revision}
      ))`;
  }
}
