import type {Page} from '@playwright/test';
import axe, {type Result, type RunOptions} from 'axe-core';
import type {OpenedScene} from './openScene';

async function findSeriousViolations(
  page: Page,
  options: RunOptions,
): Promise<string[]> {
  const violations = await page.evaluate<Result[]>(
    `axe.run(${JSON.stringify({resultTypes: ['violations'], preload: false, ...options})}).then(({violations}) => violations)`,
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) => `${id}: ${failureSummary}\n${html}`,
      ),
    );
}

/** Lists the scene's console and network problems, and its serious or critical axe violations in both themes. */
export async function auditScene({
  page,
  problems,
  waitUntilIdle,
}: OpenedScene): Promise<string[]> {
  await page.evaluate(axe.source);
  const lightViolations = await findSeriousViolations(page, {});
  await page.emulateMedia({colorScheme: 'dark'});
  await waitUntilIdle();
  // The theme changes only colours.
  const darkViolations = await findSeriousViolations(page, {
    runOnly: ['color-contrast'],
  });
  return [...problems, ...lightViolations, ...darkViolations];
}
