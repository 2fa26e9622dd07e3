import { heartRateOrNull } from '@/core/workouts';

import type { Message } from './decode';
import { instantIn, sizeIn } from './fields';

/** All that is read of a record. Its position is never looked at. */
export interface Sample {
  at: number;
  /** Seconds on the timer, which stands still in a pause. */
  timerS: number;
  distanceM: number | null;
  bpm: number | null;
}

export const sampleOf = (record: Message<'record'>): Sample => ({
  at: instantIn(record.timestamp) ?? 0,
  timerS: 0,
  distanceM: sizeIn(record.distance),
  bpm: heartRateOrNull(record.heart_rate),
});

const byTime = (a: { at: number }, b: { at: number }) => a.at - b.at;

/** The samples that have a time, in order, with `timerS` filled in. */
export function onTheTimer(all: readonly Sample[], events: readonly Message<'event'>[]): Sample[] {
  const switches = events
    .filter((one) => one.event === 'timer')
    .map((one) => ({ at: instantIn(one.timestamp) ?? 0, runs: one.event_type === 'start' }));
  const samples = all.filter(({ at }) => at > 0).sort(byTime);

  let [timerS, runs, lastAt] = [0, true, 0];
  for (const moment of [...switches, ...samples].sort(byTime)) {
    if (runs && lastAt) timerS += (moment.at - lastAt) / 1000;
    lastAt = moment.at;
    if ('runs' in moment) runs = moment.runs;
    else moment.timerS = timerS;
  }
  return samples;
}

function firstFrom(samples: readonly Sample[], at: number): number {
  let [low, high] = [0, samples.length];
  while (low < high) {
    const probe = (low + high) >> 1;
    if ((samples[probe]?.at ?? at) < at) low = probe + 1;
    else high = probe;
  }
  return low;
}

export const samplesBetween = (samples: readonly Sample[], from: number, until: number): Sample[] =>
  samples.slice(firstFrom(samples, from), firstFrom(samples, until));

/** Samples come at uneven intervals, so each heart rate holds until the next one. */
export function forEachHeartRate(
  samples: readonly Sample[],
  visit: (bpm: number, seconds: number) => void,
): void {
  samples.forEach(({ bpm, timerS }, index) => {
    if (bpm) visit(bpm, (samples[index + 1]?.timerS ?? timerS) - timerS);
  });
}

export function heartRatesOf(samples: readonly Sample[]) {
  let [beats, allS, lowest, highest] = [0, 0, Infinity, 0];
  forEachHeartRate(samples, (bpm, seconds) => {
    beats += bpm * seconds;
    allS += seconds;
    lowest = Math.min(lowest, bpm);
    highest = Math.max(highest, bpm);
  });
  return {
    avgHr: heartRateOrNull(beats / allS),
    minHr: heartRateOrNull(lowest),
    maxHr: heartRateOrNull(highest),
  };
}
