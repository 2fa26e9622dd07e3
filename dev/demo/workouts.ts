import { datesIn, daysBetween, MINUTE_MS, type LocalDate } from '@/core/dates';
import { put, type Edit } from '@/core/records';
import type { GymSet, Lap } from '@/core/schemas';
import { workoutId, type WorkoutDraft } from '@/core/workouts';

import type { Random } from './random';
import type { Story } from './story';

const ZONE_FLOORS = [100, 125, 146, 162, 174];

interface Day {
  dice: Random;
  /** How the night went, in standard deviations. */
  rest: number;
  /** Counts up to 0, the week in which the story was first told. */
  week: number;
}

type Session = Pick<WorkoutDraft, 'sport' | 'title' | 'intervals'> & Partial<WorkoutDraft>;

function lap(distanceM: number, sPerKm: number, bpm: number, plan: Partial<Lap> = {}): Lap {
  const avgHr = Math.round(bpm);
  return {
    startS: 0,
    durationS: Math.round((distanceM * sPerKm) / 100) / 10,
    distanceM: Math.round(distanceM),
    avgHr,
    maxHr: avgHr + (plan.kind === 'recovery' ? 20 : 8),
    minHr: avgHr - (plan.kind ? 14 : 6),
    kind: null,
    target: null,
    ...plan,
  };
}

/** Seconds per kilometre slower than today's form: a year of steady gains. */
const formOf = ({ week }: Day) => Math.min(Math.max(-week, 0), 52) * 0.2;

const REP_SESSIONS = [
  { title: 'Kilometre repeats', reps: 5, metres: 1000, restS: 90, pace: 255 },
  { title: 'Track 400s', reps: 8, metres: 400, restS: 60, pace: 235 },
] as const;

function intervals(day: Day): Session {
  const { dice, rest, week } = day;
  const { title, reps, metres, restS, pace } = REP_SESSIONS[week % 2 === 0 ? 0 : 1];
  const fastSPerKm = pace + 5 * Math.round(formOf(day) / 5);
  const target = { fastSPerKm, slowSPerKm: fastSPerKm + 10 };
  // A short night shows less in the first rep than in the last.
  const fade = 5 - 4 * rest;
  const work = Array.from({ length: reps }, (_, index) => {
    const through = index / (reps - 1);
    const bpm = 163 + 12 * through - rest + dice.normal();
    const jog = dice.normal(450, 20);
    return [
      lap(metres, fastSPerKm + 4 - rest + fade * through + dice.normal(0, 2), bpm, {
        kind: 'work',
        target,
      }),
      lap((restS / jog) * 1000, jog, bpm - 21 + 3 * through + dice.normal(), { kind: 'recovery' }),
    ];
  });
  return {
    sport: 'run',
    title,
    intervals: [
      lap(2000, dice.normal(352, 6), dice.normal(132, 3), { kind: 'warmup' }),
      ...work.flat(),
      lap(dice.between(1200, 1700), dice.normal(368, 6), dice.normal(140, 3), { kind: 'cooldown' }),
    ],
  };
}

const steady =
  (title: string, fewestKm: number, mostKm: number) =>
  (day: Day): Session => {
    const { dice, rest } = day;
    const kilometres = dice.between(fewestKm, mostKm);
    const pace = 332 + formOf(day) - 3.5 * rest + dice.normal(0, 3);
    const split = (index: number) =>
      lap(
        index < kilometres ? 1000 : dice.between(90, 480),
        pace + (index === 0 ? 12 : 0) + dice.normal(0, 4.5),
        (index === 0 ? 131 : 139) + index * (0.75 - 0.15 * rest) + dice.normal(0, 1.3),
      );
    return {
      sport: 'run',
      title,
      intervals: Array.from({ length: kilometres + 1 }, (_, index) => split(index)),
    };
  };

const ride = ({ dice }: Day): Session => ({
  sport: 'ride',
  title: 'Lakeside loop',
  intervals: Array.from({ length: dice.between(6, 9) }, () =>
    lap(dice.between(4600, 5200), dice.normal(140, 12), dice.normal(131, 9)),
  ),
});

function gym(day: Day): Session {
  const { dice, rest } = day;
  const set = (
    exercise: string,
    weightKg: number | null,
    reps: number,
    warmup = false,
  ): GymSet => ({
    exercise,
    warmup,
    assisted: false,
    reps,
    weightKg,
    durationS: null,
    distanceM: null,
  });
  const lastSetReps = (reps: number) => reps + Math.max(-2, Math.min(1, Math.round(rest)));
  const lift = (name: string, kgToday: number, reps: number) => {
    const plates = (share: number) =>
      2.5 * Math.floor((kgToday * share * (1 - formOf(day) / 40)) / 2.5);
    return [
      set(name, plates(0.55), 8, true),
      ...[reps, reps, lastSetReps(reps)].map((done) => set(name, plates(1), done)),
    ];
  };
  const pullUps = 9 - Math.round(formOf(day) / 3);
  const durationS = dice.between(2700, 3400);
  return {
    sport: 'strength',
    title: 'Full body',
    intervals: [],
    durationS,
    avgHr: dice.between(108, 118),
    belowZonesS: Math.round(durationS * 0.22),
    hrZonesS: [0.52, 0.22, 0.04, 0, 0].map((share) => Math.round(durationS * share)),
    sets: [
      ...lift('Squat', 90, 5),
      ...lift('Bench press', 63.5, 6),
      ...lift('Romanian deadlift', 82, 8),
      ...[pullUps, pullUps - 1, lastSetReps(pullUps - 2)].map((reps) => set('Pull-up', null, reps)),
    ],
  };
}

const easyRun = steady('Easy run', 6, 8);
const longRun = steady('Long run', 14, 17);

/** A training week. It opens the day before the story was first told, so its reps are fresh then. */
const WEEK: readonly (((day: Day) => Session) | null)[] = [
  intervals,
  null,
  easyRun,
  longRun,
  ride,
  gym,
  easyRun,
];

/** What a watch would add up from the laps. */
function totalsOf(laps: readonly Lap[]) {
  let [elapsedS, distanceM, beats] = [0, 0, 0];
  const hrZonesS = ZONE_FLOORS.map(() => 0);
  const intervals = laps.map((one) => {
    const startS = Math.round(elapsedS);
    elapsedS += one.durationS;
    distanceM += one.distanceM ?? 0;
    beats += (one.avgHr ?? 0) * one.durationS;
    for (const [bpm, share] of [
      [one.minHr, 0.15],
      [one.avgHr, 0.6],
      [one.maxHr, 0.25],
    ] as const) {
      const zone = Math.max(0, ZONE_FLOORS.filter((floor) => (bpm ?? 0) >= floor).length - 1);
      hrZonesS[zone] = (hrZonesS[zone] ?? 0) + one.durationS * share;
    }
    return { ...one, startS };
  });
  return {
    intervals,
    durationS: Math.round(elapsedS),
    distanceM: distanceM || null,
    avgHr: Math.round(beats / elapsedS) || null,
    hrZonesS: hrZonesS.map(Math.round),
  };
}

function workoutOn(story: Story, date: LocalDate): WorkoutDraft | null {
  const { sick, away, rest } = story.day(date);
  const days = daysBetween(story.plannedOn, date) + 1;
  const week = Math.floor(days / 7);
  const planned = WEEK[days - week * 7];
  if (!planned || sick || (away && planned !== easyRun)) return null;

  const dice = story.random('workout', date);
  const { intervals: laps, ...session } = planned({ dice, rest, week });
  return {
    id: workoutId(story.profileId, 'file_import', date),
    profileId: story.profileId,
    source: 'file_import',
    externalId: date,
    date,
    startAt: Date.parse(date) + dice.between(11 * 60, 12 * 60) * MINUTE_MS,
    hrZoneFloors: ZONE_FLOORS,
    belowZonesS: null,
    sets: null,
    deviceName: 'Garmin Forerunner 265',
    ...totalsOf(laps),
    ...session,
  };
}

export const demoWorkouts = (story: Story): Edit[] =>
  datesIn(story.span).flatMap((date) => {
    const workout = workoutOn(story, date);
    return workout ? [put('workout', workout)] : [];
  });
