import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type {ServerContext} from '../context';
import type {Job} from './job';

const CONCURRENT_JOB_COUNT = 4;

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

export function startWorker(
  context: ServerContext,
  jobs: Job[],
): Promise<Runner> {
  return run({
    ...createWorkerOptions(context),
    concurrency: CONCURRENT_JOB_COUNT,
    taskList: createTaskList(context, jobs),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({name, schedule}) =>
        schedule ? [{task: name, match: schedule}] : [],
      ),
    ),
  });
}
