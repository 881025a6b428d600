import type {Language} from '@finalka/domain/common/language';
import type {ViewportSize} from '@playwright/test';
import type {Scene} from './types';

const COLOR_SCHEMES = ['light', 'dark'] as const;

const PHONE_VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 640},
];
const VIEWPORTS = {
  phone: PHONE_VIEWPORTS,
  staff: [...PHONE_VIEWPORTS, {width: 1280, height: 800}],
  board: [{width: 1920, height: 1080}],
};

export interface Variant {
  /** For example `ru-dark-390`. */
  name: string;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  viewport: ViewportSize;
}

export function listVariants(
  {layout = 'phone'}: Scene,
  language: Language,
): Variant[] {
  return VIEWPORTS[layout].flatMap(viewport =>
    COLOR_SCHEMES.map(colorScheme => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      colorScheme,
      viewport,
    })),
  );
}

export function getScreenshotPath(
  sceneName: string,
  variantName: string,
): string {
  return `screenshots/${variantName}/${sceneName}.png`;
}
