import {SECOND_MS} from '@finalka/domain/common/duration';
import {setTimeout} from 'node:timers/promises';
import {CHECKS} from './checks';
import type {CheckResult} from './compareRecords';
import type {Run} from './runNights';

/** A killed server's job stays locked for up to a minute. */
const RECOVERY_TIMEOUT_MS = 100 * SECOND_MS;

type Finding = CheckResult & {name: string};

/** Runs every check. A failing check is repeated until the recovery timeout, while the servers catch up. */
export async function auditRun(run: Run): Promise<Finding[]> {
  const deadlineMs = Date.now() + RECOVERY_TIMEOUT_MS;
  const findings: Finding[] = [];
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    let result = await runCheck(run);
    while (result.problems.length > 0 && Date.now() < deadlineMs) {
      await setTimeout(SECOND_MS);
      result = await runCheck(run);
    }
    findings.push({name, ...result});
  }
  return findings;
}
