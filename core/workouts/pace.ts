import type { Lap, PaceBand, UnitSystem } from '@/core/schemas';
import { METRES_PER_MILE } from '@/core/units';

import { total } from './arithmetic';

/** The kilometre or the mile, in metres. */
export const paceUnitM = (units: UnitSystem): number =>
  units === 'imperial' ? METRES_PER_MILE : 1000;

/** Whole seconds per kilometre or mile, as a screen shows them. */
export const paceIn = (units: UnitSystem, sPerKm: number): number =>
  Math.round((sPerKm * paceUnitM(units)) / 1000);

export const paceFrom = (units: UnitSystem, seconds: number): number =>
  (seconds * 1000) / paceUnitM(units);

export const paceOf = (durationS: number, distanceM: number | null): number | null =>
  distanceM && durationS ? (durationS / distanceM) * 1000 : null;

/** Some laps taken as one. */
export interface Stretch {
  durationS: number;
  distanceM: number | null;
  paceSPerKm: number | null;
  avgHr: number | null;
}

type Measured = Pick<Lap, 'durationS' | 'distanceM' | 'avgHr'>;

const timeOf = (laps: readonly Measured[]) => total(laps.map((lap) => lap.durationS));

/** Pace is total time over total distance, never a mean of paces. */
export function stretchOf(laps: readonly Measured[]): Stretch {
  const distanceM = total(laps.map((lap) => lap.distanceM ?? 0)) || null;
  const beats = total(laps.map((lap) => (lap.avgHr ?? 0) * lap.durationS));
  return {
    durationS: timeOf(laps),
    distanceM,
    paceSPerKm: paceOf(timeOf(laps.filter((lap) => lap.distanceM !== null)), distanceM),
    avgHr: beats / timeOf(laps.filter((lap) => lap.avgHr !== null)) || null,
  };
}

/**
 * Seconds per kilometre outside a band: above 0 is slow, below is fast. It is judged in the whole
 * seconds that the person sees, so a pace that reads as the band's edge is on target.
 */
export function offTarget(sPerKm: number, band: PaceBand, units: UnitSystem = 'metric'): number {
  const pace = paceIn(units, sPerKm);
  const nearest = Math.min(
    Math.max(pace, paceIn(units, band.fastSPerKm)),
    paceIn(units, band.slowSPerKm),
  );
  return paceFrom(units, pace - nearest);
}

export const isSameBand = (a: PaceBand | null, b: PaceBand | null): boolean =>
  a?.fastSPerKm === b?.fastSPerKm && a?.slowSPerKm === b?.slowSPerKm;

/** 4:05, or 1:04:05 from an hour on. */
export function clockText(seconds: number): string {
  const whole = Math.round(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const padded = (value: number) => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}

const TYPED_PACE = /^(\d{1,2}?)(?:\s*[:.,'’′m ]?\s*([0-5]\d))?\s*(?:["”″s]|'')?$/;

/**
 * Seconds from a pace as people type it: 4:05, 4.05, 4'05", 405 or 4. A lone digit after the mark
 * is refused, since 4.5 could be 4:05, 4:30 or 4:50.
 */
export function parsePace(text: string): number | null {
  const [, minutes, seconds = '0'] = TYPED_PACE.exec(text.trim()) ?? [];
  return minutes === undefined ? null : Number(minutes) * 60 + Number(seconds);
}
