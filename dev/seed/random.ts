import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<T>(items: readonly T[]): T;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    drawInteger: (min, max) => uniformInt(generator, min, max),
    drawBoolean: probability => uniformFloat64(generator) < probability,
    drawItem: items => items[uniformInt(generator, 0, items.length - 1)],
  };
}
