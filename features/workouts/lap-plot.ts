import type { UnitSystem } from '@/core/schemas';
import { paceFrom, paceIn, type Segment } from '@/core/workouts';

export type Band = { low: number; high: number } | null;

/** Heights are shares of the plot, from 0 at its foot. */
export interface LapPlot {
  bars: {
    mark: 'easy' | 'work' | 'hit' | 'miss';
    /** Its width, in relation to the others. */
    weight: number;
    height: number;
    band: Band;
    /** Counts the reps or splits. */
    number: number | null;
  }[];
  /** The target, if every rep or split has the same one. */
  sharedBand: Band;
  ticks: { sPerKm: number; height: number }[];
}

/** The foot of the plot holds all that is slower than the axis, so the rest can tell reps apart. */
const FOOT = 0.26;
const TICK_STEPS_S = [5, 10, 15, 20, 30, 60, 120, 300];

export const isEffort = ({ kind }: Segment): boolean => kind === 'work' || kind === 'split';

/** Null if no rep or split has a pace. */
export function plotLaps(segments: readonly Segment[], units: UnitSystem): LapPlot | null {
  const efforts = segments.filter(isEffort);
  if (!efforts.some((effort) => effort.paceSPerKm)) return null;
  const paces = efforts
    .flatMap(({ paceSPerKm, target }) => [paceSPerKm, target?.fastSPerKm, target?.slowSPerKm])
    .flatMap((pace) => (pace ? [paceIn(units, pace)] : []));

  const [fastest, slowest] = [Math.min(...paces) - 2, Math.max(...paces) + 2];
  const step =
    TICK_STEPS_S.find((size) => size * 3 >= slowest - fastest) ??
    Math.ceil((slowest - fastest) / 3);
  const top = Math.max(0, Math.floor(fastest / step) * step);
  const bottom = Math.max(Math.ceil(slowest / step) * step, top + 3 * step);
  const [topSPerKm, bottomSPerKm] = [paceFrom(units, top), paceFrom(units, bottom)];
  const heightOf = (sPerKm: number) =>
    sPerKm <= bottomSPerKm
      ? FOOT + ((1 - FOOT) * (bottomSPerKm - sPerKm)) / (bottomSPerKm - topSPerKm)
      : (FOOT * bottomSPerKm) / sPerKm;

  const bandOf = ({ target }: Segment): Band =>
    target && { low: heightOf(target.slowSPerKm), high: heightOf(target.fastSPerKm) };
  const [first = null, ...others] = efforts.map(bandOf);
  const shared = others.every((band) => band?.low === first?.low && band?.high === first?.high);

  const longestS = Math.max(...efforts.map((effort) => effort.durationS));
  return {
    bars: segments.map((segment) => {
      const { paceSPerKm, offTargetSPerKm, durationS } = segment;
      const judged = offTargetSPerKm === 0 ? 'hit' : 'miss';
      return {
        mark: !isEffort(segment) ? 'easy' : offTargetSPerKm === null ? 'work' : judged,
        // The root keeps a 200 m rep visible beside a mile.
        weight: Math.sqrt(Math.min(durationS, longestS)) * (isEffort(segment) ? 1 : 0.6),
        height: paceSPerKm ? heightOf(paceSPerKm) : 0,
        band: bandOf(segment),
        number: efforts.indexOf(segment) + 1 || null,
      };
    }),
    sharedBand: shared ? first : null,
    ticks: Array.from({ length: (bottom - top) / step + 1 }, (_, index) => {
      const sPerKm = paceFrom(units, top + index * step);
      return { sPerKm, height: heightOf(sPerKm) };
    }),
  };
}
