import { createHash } from 'node:crypto';

export type Choices<Item> = readonly [Item, ...Item[]];

export interface Chance {
  between(low: number, high: number): number;
  oneIn(odds: number): boolean;
  pick<Item>(items: Choices<Item>): Item;
}

/** A repeatable stream. Each concern takes its own, so that lighting a window moves no house. */
export function chanceOf(...seeds: (string | number | boolean)[]): Chance {
  let state = createHash('sha256').update(seeds.join('/')).digest().readUInt32LE();
  const next = (): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  return {
    between: (low, high) => low + next() * (high - low),
    oneIn: odds => next() * odds < 1,
    pick: items => items[Math.floor(next() * items.length)] ?? items[0],
  };
}
