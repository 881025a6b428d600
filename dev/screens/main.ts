import {LANGUAGES, type Language} from '@finalka/domain/common/language';
import {chromium, type Browser} from '@playwright/test';
import {parseArgs} from 'node:util';
import {createLaunchOptions} from '../chromium';
import {exitUnlessDatabaseIsReachable} from '../database/admin';
import {auditScene} from './auditScene';
import {BROWSER_ARGUMENTS, openScene} from './openScene';
import {SCREENS} from './scenes/screens';
import {SHEETS} from './scenes/sheets';
import {STATES} from './scenes/states';
import {startSceneServer, type SceneServer} from './startSceneServer';
import {scrollToEnd} from './steps';
import type {Dataset, Scene, SceneTable} from './types';
import {getScreenshotPath, listVariants, type Variant} from './variants';
import {writeReadmeStrip} from './writeReadmeStrip';

const SCENES: SceneTable = {...SCREENS, ...SHEETS, ...STATES};
const WORKER_COUNT = 3;

/** One page load. The theme and the window size then change in place. */
interface Visit {
  sceneName: string;
  scene: Scene;
  language: Language;
  variants: Variant[];
}

const {values: options} = parseArgs({
  options: {
    scene: {type: 'string', default: ''},
    variant: {type: 'string', default: ''},
    'skip-audit': {type: 'boolean', default: false},
    readme: {type: 'boolean', default: false},
  },
});

function listVisits(scenePattern: RegExp, variantPattern: RegExp): Visit[] {
  return Object.entries(SCENES)
    .filter(([sceneName]) => scenePattern.test(sceneName))
    .flatMap(([sceneName, scene]) =>
      LANGUAGES.map(language => ({
        sceneName,
        scene,
        language,
        variants: listVariants(scene, language).filter(({name}) =>
          variantPattern.test(name),
        ),
      })),
    )
    .filter(({variants}) => variants.length > 0);
}

function reportFailure({sceneName, language}: Visit, message: string): void {
  console.error(`${sceneName} (${language}): ${message}`);
  process.exitCode = 1;
}

async function captureVisit(
  browser: Browser,
  server: SceneServer,
  visit: Visit,
): Promise<void> {
  const openedScene = await openScene(
    browser,
    server,
    visit.scene,
    visit.language,
  );
  const {page, waitUntilIdle, close} = openedScene;
  try {
    const problems = options['skip-audit'] ? [] : await auditScene(openedScene);
    problems.forEach(problem => reportFailure(visit, problem));
    for (const {name, colorScheme, viewport} of visit.variants) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({colorScheme});
      await waitUntilIdle();
      if (visit.scene.isScrolledToEnd) {
        await scrollToEnd(page);
        await waitUntilIdle();
      }
      await page.screenshot({path: getScreenshotPath(visit.sceneName, name)});
    }
  } finally {
    await close();
  }
}

async function captureDataset(
  browser: Browser,
  dataset: Dataset,
  visits: Visit[],
): Promise<void> {
  const server = await startSceneServer(dataset);
  // The workers share one iterator, so each visit is taken once.
  const queue = visits.values();
  await Promise.all(
    Array.from({length: WORKER_COUNT}, async () => {
      for (const visit of queue) {
        await captureVisit(browser, server, visit).catch((error: Error) =>
          reportFailure(visit, error.message),
        );
      }
    }),
  );
  await server.close();
}

async function captureScenes(browser: Browser): Promise<void> {
  const allVisits = listVisits(
    new RegExp(options.scene),
    new RegExp(options.variant),
  );
  if (allVisits.length === 0) {
    console.error(
      `Nothing matches --scene "${options.scene}" and --variant "${options.variant}". Variants are named like ru-dark-390. Scenes: ${Object.keys(SCENES).join(', ')}`,
    );
    process.exitCode = 1;
  }
  for (const dataset of ['demo', 'longest', 'empty'] as const) {
    const visits = allVisits.filter(
      ({scene}) => (scene.dataset ?? 'demo') === dataset,
    );
    if (visits.length > 0) {
      console.log(
        `Writing ${visits.flatMap(({variants}) => variants).length} screenshots of the ${dataset} dataset to screenshots/`,
      );
      await captureDataset(browser, dataset, visits);
    }
  }
}

await exitUnlessDatabaseIsReachable();
const browser = await chromium.launch(createLaunchOptions(BROWSER_ARGUMENTS));
await (options.readme ? writeReadmeStrip(browser) : captureScenes(browser));
await browser.close();
