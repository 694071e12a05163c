import { v4 as createUuid } from 'uuid';

export interface Random {
  /** From 0 inclusive to 1 exclusive. */
  getFraction: () => number;
  getInteger: (exclusiveMax: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  createId: () => string;
}

/** A linear congruential generator: equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  function getInteger(exclusiveMax: number): number {
    return Math.floor(getFraction() * exclusiveMax);
  }

  return {
    getFraction,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)] as Item,
    createId: () => createUuid({ random: new Uint8Array(16).map(() => getInteger(256)) }),
  };
}
