import { heartRateOrNull } from '@/core/workouts';

import { instantIn, sizeIn, type Messages } from './decode';

/** All that is read of a record. Its position is never looked at. */
export interface Sample {
  at: number;
  /** Seconds on the timer, which stands still in a pause. */
  timerS: number;
  distanceM: number | null;
  bpm: number | null;
}

const byTime = (a: { at: number }, b: { at: number }) => a.at - b.at;

export function samplesOf({ record = [], event = [] }: Messages): Sample[] {
  const switches = event
    .filter((one) => one.event === 'timer')
    .map((one) => ({ at: instantIn(one.timestamp) ?? 0, runs: one.event_type === 'start' }));
  const samples = record
    .map((one): Sample => ({
      at: instantIn(one.timestamp) ?? 0,
      timerS: 0,
      distanceM: sizeIn(one.distance),
      bpm: heartRateOrNull(one.heart_rate),
    }))
    .filter(({ at }) => at > 0)
    .sort(byTime);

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
export const heldHeartRates = (samples: readonly Sample[]): { bpm: number; seconds: number }[] =>
  samples.flatMap(({ bpm, timerS }, index) =>
    bpm ? [{ bpm, seconds: (samples[index + 1]?.timerS ?? timerS) - timerS }] : [],
  );

export function heartRatesOf(samples: readonly Sample[]) {
  let [beats, allS, lowest, highest] = [0, 0, Infinity, 0];
  for (const { bpm, seconds } of heldHeartRates(samples)) {
    beats += bpm * seconds;
    allS += seconds;
    lowest = Math.min(lowest, bpm);
    highest = Math.max(highest, bpm);
  }
  return {
    avgHr: heartRateOrNull(beats / allS),
    minHr: heartRateOrNull(lowest),
    maxHr: heartRateOrNull(highest),
  };
}
