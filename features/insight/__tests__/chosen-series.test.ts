import { expect, test } from 'vitest';

import { chosenSeries, idsOf, withDistinctHues } from '../chosen-series';

const SPAN = { from: '2026-05-01', to: '2026-05-28' };
const HUES = 'action done water sleep energy mood plum teal rose cocoa slate caution error'.split(
  ' ',
);

const series = (id: string, hue = 'slate', dates: string[] = []) => ({
  id,
  hue,
  values: new Map(dates.map((date) => [date, 1])),
});

test('any three series end up in three hues, and the first keeps its own', () => {
  for (const own of HUES.flatMap((a) => HUES.flatMap((b) => HUES.map((c) => [a, b, c])))) {
    const hues = withDistinctHues(own.map((hue) => series(hue, hue))).map(({ hue }) => hue);
    expect(new Set(hues).size).toBe(3);
    expect(hues[0]).toBe(own[0]);
  }
});

test('a deleted series drops out, and without a choice the first logged one is shown', () => {
  const all = [
    series('sleep', 'sleep', ['2026-04-30']),
    series('headache', 'plum', ['2026-04-30', '2026-05-28']),
  ];
  expect(idsOf(chosenSeries(all, ['gone', 'sleep'], SPAN))).toEqual(['sleep']);
  expect(idsOf(chosenSeries(all, ['gone'], SPAN))).toEqual(['headache']);
});
