// Binary searches over lists that are sorted by offset, which keep the cost of
// a fix independent of the route's length.

import type { Interval } from '../services/api.generated';

/** The index of the first item past `offsetM`, or `items.length`. */
export function findIndexAfter<Item>(
  items: readonly Item[],
  offsetM: number,
  getOffsetM: (item: Item) => number
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getOffsetM(items[middle]!) > offsetM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The interval that contains `offsetM`, or else the first one after it. */
export function findNextInterval<Item extends Interval>(
  intervals: readonly Item[],
  offsetM: number
): Item | null {
  const index = findIndexAfter(intervals, offsetM, ({ endM }) => endM);
  return intervals[index] ?? null;
}

export function findInterval<Item extends Interval>(
  intervals: readonly Item[],
  offsetM: number
): Item | null {
  const interval = findNextInterval(intervals, offsetM);
  return interval && interval.startM <= offsetM ? interval : null;
}
