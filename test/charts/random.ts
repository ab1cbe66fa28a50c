import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

export type Random = {
  getFloat(min: number, max: number): number;
  /** Both bounds are included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
};

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const getFloat = (min: number, max: number) => min + (max - min) * uniformFloat64(generator);
  const getInteger = (min: number, max: number) => Math.floor(getFloat(min, max + 1));
  return {
    getFloat,
    getInteger,
    getBoolean: (probability) => getFloat(0, 1) < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
}
