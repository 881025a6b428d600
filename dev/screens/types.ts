import type {BrowserContextOptions, Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {SceneIds, SceneUser} from './seedScenes';

export type Dataset = 'demo' | 'longest' | 'empty';

export type Step = (page: Page, t: TFunction) => Promise<unknown>;

export interface Scene {
  /** Null is a signed-out visitor. */
  user: SceneUser | null;
  path: string | ((ids: SceneIds) => string);
  steps?: Step[];
  /** Scrolls again before each screenshot, because the window size changes. */
  isScrolledToEnd?: boolean;
  /** The default is `demo`. */
  dataset?: Dataset;
  /** Leaves every API request pending, or answers each with status 502. */
  apiFault?: 'pending' | 'failing';
  /** The default is `phone`. A `staff` scene is also captured in a wide window. */
  layout?: 'phone' | 'staff' | 'board';
  /** Chromium's report of a refusal that the scene provokes. */
  expectedConsoleMessage?: RegExp;
  contextOptions?: BrowserContextOptions;
}

export type SceneTable = Record<string, Scene>;
