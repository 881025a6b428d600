import {createRange} from '../bench/createRange';
import type {Random} from '../bench/random';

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
