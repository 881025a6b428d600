import type {Browser} from '@playwright/test';
import sharp from 'sharp';
import {openScene} from './openScene';
import {SCREENS} from './scenes/screens';
import {startSceneServer, type SceneServer} from './startSceneServer';
import type {Scene} from './types';

const OUTPUT_PATH = 'docs/screenshots.png';
const SCALE = 1.5;
const WIDTH = 390 * SCALE;
const HEIGHT = 844 * SCALE;
const GAP = 20 * SCALE;

const FRAMES: [Scene, 'light' | 'dark'][] = [
  [SCREENS.schedule, 'light'],
  [SCREENS.tournamentRegistered, 'dark'],
  [SCREENS.pass, 'light'],
  [SCREENS.rating, 'dark'],
  [SCREENS.liveControl, 'light'],
];

function drawRoundedFrame(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="${32 * SCALE}" ${attributes}/></svg>`,
  );
}

async function captureFrame(
  browser: Browser,
  server: SceneServer,
  [scene, colorScheme]: (typeof FRAMES)[number],
): Promise<Buffer> {
  const {page, close} = await openScene(
    browser,
    server,
    {...scene, contextOptions: {colorScheme, deviceScaleFactor: SCALE}},
    'ru',
  );
  const screenshot = await page.screenshot();
  await close();
  return sharp(screenshot)
    .composite([
      // The outline separates a screen from a page of the same colour.
      {
        input: drawRoundedFrame(
          'fill="none" stroke="#80808066" stroke-width="4"',
        ),
      },
      {input: drawRoundedFrame(''), blend: 'dest-in'},
    ])
    .toBuffer();
}

export async function writeReadmeStrip(browser: Browser): Promise<void> {
  const server = await startSceneServer('demo');
  const frames: Buffer[] = [];
  try {
    for (const frame of FRAMES) {
      frames.push(await captureFrame(browser, server, frame));
    }
  } finally {
    await server.close();
  }
  const {size} = await sharp({
    create: {
      width: frames.length * (WIDTH + GAP) - GAP,
      height: HEIGHT,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite(
      frames.map((input, index) => ({
        input,
        left: index * (WIDTH + GAP),
        top: 0,
      })),
    )
    .png({palette: true})
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH} (${Math.round(size / 1000)} KB)`);
}
