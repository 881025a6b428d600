import {createRange} from '../createRange';
import type {Random} from '../random';

/** Draws `sampleSize` of `items` without replacement. */
export function drawSample<Item>(
  random: Random,
  items: readonly Item[],
  sampleSize: number,
): Item[] {
  const remainingItems = [...items];
  return createRange(sampleSize).flatMap(() =>
    remainingItems.splice(random.drawInteger(remainingItems.length), 1),
  );
}
