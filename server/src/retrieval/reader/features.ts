export type Features = Record<string, number | boolean>;

const MOST_COUNTED = 30;

export const sum = <T>(items: T[], valueOf: (item: T) => number) =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const most = <T>(items: T[], valueOf: (item: T) => number) =>
  Math.max(...items.map(valueOf));

/** These two are 1 for an empty list: nothing is lacking where nothing is asked. */
export const least = <T>(items: T[], valueOf: (item: T) => number) =>
  Math.min(1, ...items.map(valueOf));

export const mean = <T>(items: T[], valueOf: (item: T) => number) =>
  items.length > 0 ? sum(items, valueOf) / items.length : 1;

/** Capped, so that a record far longer than those learnt from looks like a long one of them. */
export const roughly = (count: number) =>
  Math.log1p(Math.min(count, MOST_COUNTED));

export const eachOf = <Name extends string>(
  prefix: string,
  names: readonly Name[],
  valueOf: (name: Name) => number | boolean,
): Features =>
  Object.fromEntries(names.map((name) => [`${prefix} ${name}`, valueOf(name)]));
