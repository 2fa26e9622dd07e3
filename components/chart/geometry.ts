import { groupBy } from '@/core/collections';
import { dayNumber, isWithin, type DailySeries, type DateSpan } from '@/core/dates';

import { shareOf, type Axis } from './axis';

export const PLOT_HEIGHT = 204;

export interface Point {
  x: number;
  y: number;
}

/** A logged value, so many days after the first day of a span. */
export interface Sample {
  day: number;
  value: number;
}

/** A drawing area with one column for each day. Values stay `inset` from its top and bottom. */
export interface Frame {
  width: number;
  height: number;
  inset: number;
  days: number;
}

/** Room at each side for half a dot. */
const EDGE = 4;

export const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(max, value));

/** Quarters are exact in binary, so that no later arithmetic makes a path's numbers long. */
const quarters = (value: number) => Math.round(value * 4) / 4;

export const columnWidth = ({ width, days }: Frame): number => (width - 2 * EDGE) / days;

export const xOf = (day: number, frame: Frame): number =>
  quarters(EDGE + (day + 0.5) * columnWidth(frame));

export const dayAt = (x: number, frame: Frame): number =>
  clamp(Math.floor((x - EDGE) / columnWidth(frame)), 0, frame.days - 1);

export const yOf = (
  value: number,
  axis: Axis,
  { height, inset }: Pick<Frame, 'height' | 'inset'>,
): number => quarters(height - inset - shareOf(value, axis) * (height - 2 * inset));

export function samplesOf(values: DailySeries, span: DateSpan): Sample[] {
  const first = dayNumber(span.from);
  const samples: Sample[] = [];
  values.forEach((value, date) => {
    if (isWithin(date, span)) samples.push({ day: dayNumber(date) - first, value });
  });
  return samples.sort((a, b) => a.day - b.day);
}

/** The stretches of consecutive days. */
function unbroken(samples: readonly Sample[]): Sample[][] {
  const runs: Sample[][] = [];
  for (const sample of samples) {
    const run = runs.at(-1);
    if (run?.at(-1)?.day === sample.day - 1) run.push(sample);
    else runs.push([sample]);
  }
  return runs;
}

/** Keeps the ends, and the highest and lowest point of each pixel column: years look the same. */
function thinned(run: Point[], frame: Frame): Point[] {
  if (columnWidth(frame) >= 1 / 2) return run;
  return [...groupBy(run, ({ x }) => Math.round(x)).values()].flatMap((column) => {
    if (column.length <= 2) return column;
    const top = column.reduce((a, b) => (b.y < a.y ? b : a));
    const bottom = column.reduce((a, b) => (b.y > a.y ? b : a));
    return column.filter((point) => [top, bottom, run[0], run.at(-1)].includes(point));
  });
}

/** The strokes that join the samples, and the lone values that no stroke reaches. */
export function strokesOf(
  samples: readonly Sample[],
  axis: Axis,
  frame: Frame,
  bridgeGaps: boolean,
): { strokes: Point[][]; lone: Point[] } {
  const runs = (bridgeGaps ? [samples] : unbroken(samples)).map((run) =>
    thinned(pointsOf(run, axis, frame), frame),
  );
  return {
    strokes: runs.filter((run) => run.length > 1),
    lone: runs.filter((run) => run.length === 1).flat(),
  };
}

export const pointsOf = (samples: readonly Sample[], axis: Axis, frame: Frame): Point[] =>
  samples.map(({ day, value }) => ({ x: xOf(day, frame), y: yOf(value, axis, frame) }));

export const strokePath = (points: readonly Point[]): string =>
  `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

export const areaPath = (points: readonly Point[], floor: number): string =>
  `${strokePath(points)}V${floor}H${points[0]?.x ?? 0}Z`;

/** Any number of dots as one path: each is a stroke of almost no length with round ends. */
export const dotsPath = (points: readonly Point[]): string =>
  points.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
