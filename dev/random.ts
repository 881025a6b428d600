import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {pickItem} from './pickItem';

export interface Random {
  /** An integer from 0 to `bound` - 1. */
  drawInteger(bound: number): number;
  drawItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const drawInteger = (bound: number): number =>
    uniformInt(generator, 0, bound - 1);
  return {
    drawInteger,
    drawItem: items => pickItem(items, drawInteger(items.length)),
  };
}
