import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {after, test} from 'node:test';
import {startTestServer} from '../../../test/support/testServer';
import {systemClock} from '../clock';
import {runTransaction} from '../database/transaction';
import {capRetryDelays} from './capRetryDelays';
import {enqueueJob} from './job';
import {releaseExpiredLocks} from './releaseExpiredLocks';
import {startWorker} from './worker';

const server = await startTestServer({clock: systemClock});
after(() => server.close());

/** Enqueues a serial job and leaves it as a worker does that is killed while running it. */
async function enqueueLockedJob(job, lockAge) {
  await runTransaction(server.context, transaction =>
    enqueueJob(transaction, job, {value: 7}, {key: job.name}),
  );
  const lock = server.sql`locked_by = ${`pool-${job.name}`}, locked_at = now() - ${lockAge}::interval`;
  await server.sql`update graphile_worker._private_jobs set attempts = 1, ${lock} where key = ${job.name}`;
  await server.sql`update graphile_worker._private_job_queues set ${lock} where queue_name = ${job.name}`;
}

test(
  'a job that a killed server locked a minute ago runs again',
  {timeout: 30_000},
  async t => {
    const runs = new EventEmitter();
    const firstRun = once(runs, 'run');
    const job = {
      name: 'abandoned',
      isSerial: true,
      run: async (_context, payload) => runs.emit('run', payload),
    };
    await enqueueLockedJob(job, '1 minute');

    const worker = await startWorker(server.context, [job]);
    t.after(() => worker.stop());

    assert.deepEqual(await firstRun, [{value: 7}]);
  },
);

test('a job that another server has just started keeps its lock', async () => {
  await enqueueLockedJob({name: 'running', isSerial: true}, '1 second');

  await releaseExpiredLocks(server.sql);

  const [job] =
    await server.sql`select locked_by from graphile_worker.jobs where key = 'running'`;
  assert.equal(job.lockedBy, 'pool-running');
});

test(
  'a repeating job that was missed during downtime runs at start-up',
  {timeout: 30_000},
  async t => {
    const runs = new EventEmitter();
    const firstRun = once(runs, 'run');
    const job = {
      name: 'daily',
      schedule: '0 3 * * *',
      run: async (_context, payload) => runs.emit('run', payload),
    };
    await server.sql`
    insert into graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
    values ('daily', now() - interval '3 days', now() - interval '2 days')`;

    const worker = await startWorker(server.context, [job]);
    t.after(() => worker.stop());

    const [payload] = await firstRun;
    assert.equal(payload._cron.backfilled, true);
  },
);

for (const [description, attemptCount, expectedIsDueSoon] of [
  ['a job that failed 8 times is retried within 30 seconds', 8, true],
  ['a job that has not run yet keeps its time', 0, false],
  ['a job that failed 21 times keeps its long delay', 21, false],
]) {
  test(description, async () => {
    const key = `attempted_${attemptCount}`;
    await runTransaction(server.context, transaction =>
      enqueueJob(transaction, {name: key}, {}, {key}),
    );
    await server.sql`
      update graphile_worker._private_jobs
      set attempts = ${attemptCount}, run_at = now() + interval '1 hour' where key = ${key}`;

    await capRetryDelays(server.sql);

    const [{isDueSoon}] = await server.sql`
      select run_at <= now() + interval '30 seconds' as is_due_soon from graphile_worker.jobs where key = ${key}`;
    assert.equal(isDueSoon, expectedIsDueSoon);
  });
}
