import { groupBy } from '@/core/collections';

import { clamp } from './geometry';

interface Wish {
  label: string;
  centre: number;
  width: number;
}

/**
 * Lays labels along a row so that none overlaps another or leaves it. Each wording appears once,
 * nudged aside if need be; a repeat appears only where its own place is free.
 */
export function placeLabels<T extends Wish>(
  wishes: readonly T[],
  rowWidth: number,
): (T & { left: number })[] {
  const wanted = wishes
    .map((wish) => {
      const width = Math.min(wish.width, rowWidth);
      return { ...wish, width, left: clamp(wish.centre - width / 2, 0, rowWidth - width) };
    })
    .sort((a, b) => a.centre - b.centre);
  const firsts = [...groupBy(wanted, ({ label }) => label).values()].flatMap((same) =>
    same.slice(0, 1),
  );

  const placed: typeof wanted = [];
  let free = 0;
  let needed = firsts.reduce((sum, { width }) => sum + width, 0);
  for (const wish of firsts) {
    const left = Math.max(free, Math.min(wish.left, rowWidth - needed));
    needed -= wish.width;
    if (left + wish.width > rowWidth + 0.5) continue;
    placed.push({ ...wish, left });
    free = left + wish.width;
  }
  for (const wish of wanted.filter((other) => !firsts.includes(other))) {
    const clear = ({ left, width }: (typeof placed)[number]) =>
      left >= wish.left + wish.width || wish.left >= left + width;
    if (placed.every(clear)) placed.push(wish);
  }
  return placed;
}
