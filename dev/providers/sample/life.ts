import { datesIn, localDateOf, spanEnding, weekdayOf, type LocalDate } from '@/core/dates';
import { seededRandom } from '@/dev/demo/random';

export interface SampleLap {
  durationS: number;
  distanceM: number;
  avgHr: number;
}

/** A session as a watch saw it, before any provider has put it in its own words. */
export interface Outing {
  id: string;
  /** On this computer's clock, such as 2026-06-10T07:00:00. */
  start: string;
  laps: SampleLap[];
}

/** Each zone's lower limit. */
export const ZONE_FLOORS = [100, 135, 150, 162, 173];

export const lastDays = (days: number): LocalDate[] =>
  datesIn(spanEnding(localDateOf(Date.now()), days));

/** Recent dates on the given weekdays. Today's session is left out, as it may be yet to come. */
export const trainingDays = (days: number, ...weekdays: number[]): LocalDate[] =>
  lastDays(days)
    .slice(0, -1)
    .filter((date) => weekdays.includes(weekdayOf(date)));

export function totalsOf({ laps }: Outing) {
  const sum = (of: (lap: SampleLap) => number) => laps.reduce((total, lap) => total + of(lap), 0);
  const durationS = sum((lap) => lap.durationS);
  const zoneOf = ({ avgHr }: SampleLap) => ZONE_FLOORS.findLastIndex((floor) => avgHr >= floor);
  return {
    durationS,
    distanceM: sum((lap) => lap.distanceM),
    avgHr: Math.round(sum((lap) => lap.avgHr * lap.durationS) / durationS),
    zonesS: ZONE_FLOORS.map((_, zone) => sum((lap) => (zoneOf(lap) === zone ? lap.durationS : 0))),
  };
}

export function sampleDay(date: LocalDate) {
  const dice = seededRandom(`day/${date}`);
  const rest = dice.normal();
  return {
    rest,
    sleepS: Math.round(440 + 35 * rest) * 60,
    hrv: Math.round(dice.normal(58 + 5 * rest, 3)),
    restingHr: Math.round(dice.normal(52 - 1.5 * rest, 1)),
    steps: dice.between(5500, 13_500),
  };
}

export function steadyRun(date: LocalDate, kilometres: number): Outing {
  const dice = seededRandom(`steady/${date}`);
  const laps = Array.from({ length: kilometres }, (_, index) => ({
    durationS: Math.round(dice.normal(338, 4)),
    distanceM: 1000,
    avgHr: Math.round(dice.normal(133 + 5 * Math.sqrt(index), 1)),
  }));
  return { id: date.replaceAll('-', ''), start: `${date}T12:10:00`, laps };
}

export const TRACK_REPS = 5;

export function trackSession(date: LocalDate): Outing {
  const dice = seededRandom(`track/${date}`);
  const { rest } = sampleDay(date);
  const reps = Array.from({ length: TRACK_REPS }, (_, rep) => [
    {
      durationS: Math.round(dice.normal(208 + rep - 2 * rest, 2)),
      distanceM: 800,
      avgHr: 166 + 2 * rep,
    },
    { durationS: 90, distanceM: dice.between(190, 220), avgHr: 144 + 2 * rep },
  ]);
  const easy = (avgHr: number) => ({ durationS: 600, distanceM: dice.between(1620, 1700), avgHr });
  return {
    id: date.replaceAll('-', ''),
    start: `${date}T12:15:00`,
    laps: [easy(128), ...reps.flat(), easy(138)],
  };
}
