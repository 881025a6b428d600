import {API_PREFIX} from '@finalka/domain/api/definitions';
import {expect, type Locator, type Page} from '@playwright/test';
import type {Step} from './types';

const PRESSABLE_ROLES = ['button', 'tab', 'switch', 'radio'] as const;
const SCROLL_DISTANCE_PX = 100_000;

async function getTopLayer(page: Page): Promise<Locator> {
  const sheets = page.getByRole('dialog');
  return (await sheets.count()) > 0 ? sheets.last() : page.locator('body');
}

/** Matches a name that starts with `text`, with any value in place of each `{{placeholder}}`. */
function createNamePattern(text: string): RegExp {
  const literalParts = text
    .split(/{{.+?}}/)
    .map(part =>
      part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s'),
    );
  return new RegExp(`^${literalParts.join('.+')}`);
}

/** Presses the first control that is named by a translation key or by a pattern of demo text. */
export function press(label: string | RegExp): Step {
  return async (page, t) => {
    const name = label instanceof RegExp ? label : createNamePattern(t(label));
    const layer = await getTopLayer(page);
    await PRESSABLE_ROLES.map(role => layer.getByRole(role, {name}))
      .reduce((union, locator) => union.or(locator))
      .first()
      .click();
  };
}

export function fill(labelKey: string, text: string): Step {
  return async (page, t) => {
    const layer = await getTopLayer(page);
    await layer
      .getByLabel(t(labelKey))
      .and(page.locator('input, textarea'))
      .fill(text);
  };
}

export const waitForSheet: Step = async page => {
  const heading = page.getByRole('dialog').last().getByRole('heading').first();
  await heading.waitFor();
  await expect(heading).toBeInViewport();
};

export async function scrollToEnd(page: Page): Promise<void> {
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, SCROLL_DISTANCE_PX);
}

export const goOffline: Step = page => page.context().setOffline(true);

export const waitForSheetsToClose: Step = page =>
  expect(page.getByRole('dialog')).toHaveCount(0);

/** Reloads the page with changes to the first item of a list route, for a state that must not reach the shared database. */
export function reloadWithFirstItem(path: string, changes: object): Step {
  return async page => {
    await page.route(`**${API_PREFIX}${path}*`, async route => {
      const list = await (await route.fetch()).json();
      Object.assign(list.items[0], changes);
      await route.fulfill({json: list});
    });
    await page.reload();
  };
}

/** From the next page load, a banner that closes itself after 5 seconds or more stays open. */
export const disableLongTimers: Step = page =>
  page.addInitScript(`{
    const startTimer = setTimeout;
    window.setTimeout = (callback, delayMs, ...rest) => delayMs >= 5000 ? 0 : startTimer(callback, delayMs, ...rest);
  }`);
