import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod';
import {logProgress} from '../logProgress';
import {exitUnlessDatabaseIsReachable} from '../database/admin';
import {parseOptions, seedSchema} from '../parseOptions';
import {auditRun} from './auditRun';
import {startCluster} from './cluster';
import {closeChatClients, runNights} from './runNights';

const SERVER_LOG_PATH = '.cache/faults.log';
const MAX_PRINTED_PROBLEM_COUNT = 10;

const optionsSchema = z.object({
  seed: seedSchema,
  nights: z.coerce.number().int().min(1).max(200).default(50),
  faults: z.coerce.number().int().min(0).max(200).default(100),
});

const {seed, nights, faults} = parseOptions(
  {
    seed: {type: 'string'},
    nights: {type: 'string'},
    faults: {type: 'string'},
  },
  optionsSchema,
  'npm run faults -- [--seed N] [--nights N] [--faults N]',
);
await exitUnlessDatabaseIsReachable();
logProgress('Starting two servers');
const cluster = await startCluster();
try {
  const run = await runNights(cluster, {
    seed,
    nightCount: nights,
    faultCount: faults,
    onProgress: logProgress,
  });
  logProgress('Auditing');
  const findings = await auditRun(run);
  closeChatClients(run);

  console.log(
    `Seed ${seed}: ${nights} nights, ${faults} faults, ${run.network.retryCount} retried requests`,
  );
  console.table(
    Object.fromEntries(
      findings.map(({name, expectedCount, problems}) => [
        name,
        {expected: expectedCount, problems: problems.length},
      ]),
    ),
  );
  for (const {name, problems} of findings) {
    for (const problem of problems.slice(0, MAX_PRINTED_PROBLEM_COUNT)) {
      console.log(`${name}: ${problem}`);
      process.exitCode = 1;
    }
  }
} finally {
  await mkdir(path.dirname(SERVER_LOG_PATH), {recursive: true});
  await writeFile(
    SERVER_LOG_PATH,
    cluster.servers.map(server => server.getLog()),
  );
  logProgress(`The servers' logs are in ${SERVER_LOG_PATH}`);
  await cluster.stop();
}
