import type { HueName } from '@/constants/theme';
import type { DateSpan } from '@/core/dates';
import type { Series } from '@/hooks/series';

import { isLoggedIn } from './period';

/** Hues that are hard to tell apart as thin lines. */
const LOOKALIKES: readonly (readonly HueName[])[] = [
  ['action', 'done', 'teal'],
  ['teal', 'water', 'slate'],
  ['energy', 'caution', 'cocoa'],
  ['mood', 'error', 'rose'],
];
const SPARE_HUES: readonly HueName[] = ['sleep', 'rose', 'done', 'energy'];

const alike = (a: HueName, b: HueName) =>
  a === b || LOOKALIKES.some((hues) => hues.includes(a) && hues.includes(b));

/** A series keeps its own hue unless an earlier one looks the same. */
export function withDistinctHues(series: readonly Series[]): Series[] {
  const taken: HueName[] = [];
  return series.map((one) => {
    const free = (hue: HueName) => !taken.some((other) => alike(hue, other));
    const hue = [one.hue, ...SPARE_HUES].find(free) ?? one.hue;
    taken.push(hue);
    return hue === one.hue ? one : { ...one, hue };
  });
}

/** In the order of the ids, without any that has since been deleted. */
export const seriesWithIds = (all: readonly Series[], ids: readonly string[]): Series[] =>
  ids.flatMap((id) => all.find((series) => series.id === id) ?? []);

/** What the chart shows: the person's choice, or else the first series that has something to show. */
export function chosenSeries(
  all: readonly Series[],
  ids: readonly string[],
  span: DateSpan,
): Series[] {
  const chosen = seriesWithIds(all, ids);
  if (chosen.length > 0) return withDistinctHues(chosen);
  const first = all.find((series) => isLoggedIn(series, span)) ?? all.find((one) => !one.dormant);
  return first ? [first] : [];
}

export const idsOf = (series: readonly Series[]): string[] => series.map(({ id }) => id);
