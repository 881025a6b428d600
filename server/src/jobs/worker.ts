import {DAY_MS, SECOND_MS} from '@finalka/domain/common/duration';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type {ServerContext} from '../context';
import {capRetryDelays} from './capRetryDelays';
import type {Job} from './job';
import {releaseExpiredLocks} from './releaseExpiredLocks';

const CONCURRENT_JOB_COUNT = 4;
const RECOVERY_INTERVAL_MS = 10 * SECOND_MS;

export function createWorkerOptions({
  config,
  log,
}: Pick<ServerContext, 'config' | 'log'>): RunnerOptions {
  return {
    connectionString: config.DATABASE_URL,
    maxPoolSize: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) =>
        log[level === 'error' ? 'error' : 'debug'](message),
    ),
  };
}

function createTaskList(context: ServerContext, jobs: Job[]): TaskList {
  return Object.fromEntries(
    jobs.map(job => [
      job.name,
      (payload: unknown) => job.run(context, payload),
    ]),
  );
}

function startRunner(context: ServerContext, jobs: Job[]): Promise<Runner> {
  return run({
    ...createWorkerOptions(context),
    concurrency: CONCURRENT_JOB_COUNT,
    // Only batched results are retried. Otherwise a broken connection is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({name, schedule}) =>
        // The runs that were missed during downtime are merged into one by the key.
        schedule
          ? [
              {
                task: name,
                match: schedule,
                options: {backfillPeriod: DAY_MS, jobKey: `cron:${name}`},
              },
            ]
          : [],
      ),
    ),
  });
}

export async function startWorker(
  context: ServerContext,
  jobs: Job[],
): Promise<{stop(): Promise<void>}> {
  let runner: Runner | null = null;

  async function recoverJobs(): Promise<void> {
    await releaseExpiredLocks(context.sql);
    await capRetryDelays(context.sql);
    if (!runner) {
      runner = await startRunner(context, jobs);
      // The runner stops itself after a long database outage.
      runner.events.once('stop', () => {
        runner = null;
      });
    }
  }

  let recovery = recoverJobs();
  await recovery;
  const timer = setInterval(() => {
    recovery = recovery
      .then(recoverJobs)
      .catch(error => context.log.error({err: error}, 'Job recovery failed'));
  }, RECOVERY_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await recovery;
      await runner?.stop();
    },
  };
}
