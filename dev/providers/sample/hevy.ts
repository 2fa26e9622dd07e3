import { dayNumber, MINUTE_MS, type LocalDate } from '@/core/dates';
import { naturalId } from '@/core/records';
import { seededRandom } from '@/dev/demo/random';

import { trainingDays } from './life';

const LIFTS = [
  { id: '5A3B0001', title: 'Romanian Deadlift (Barbell)', type: 'weight_reps', kg: 70 },
  { id: '5A3B0002', title: 'Overhead Press (Barbell)', type: 'weight_reps', kg: 32.5 },
  { id: '5A3B0003', title: 'Chin Up (Assisted)', type: 'bodyweight_assisted', kg: 15 },
];

export const HEVY_TEMPLATES = LIFTS.map(({ id, title, type }) => ({ id, title, type }));

export function hevyWorkout(date: LocalDate, fields: object = {}): Record<string, unknown> {
  const dice = seededRandom(`gym/${date}`);
  const after = (minutes: number) =>
    new Date(Date.parse(`${date}T20:30:00`) + minutes * MINUTE_MS).toISOString();
  const addedKg = 2.5 * (Math.floor(dayNumber(date) / 14) % 4);
  return {
    id: naturalId('hevy', date),
    title: 'Evening lift',
    start_time: after(0).replace('.000Z', '+00:00'),
    end_time: after(45).replace('.000Z', '+00:00'),
    created_at: after(46),
    updated_at: after(46),
    exercises: LIFTS.map(({ id, title, kg }, index) => ({
      index,
      title,
      exercise_template_id: id,
      superset_id: null,
      sets: ['warmup', 'normal', 'normal', 'failure'].map((type, place) => ({
        index: place,
        type,
        weight_kg: type === 'warmup' ? 20 : kg + addedKg,
        reps: dice.between(6, 10),
        distance_meters: null,
        duration_seconds: null,
        rpe: null,
      })),
    })),
    ...fields,
  };
}

export const sampleHevy = (days = 84) => ({
  workouts: trainingDays(days, 2).map((date) => hevyWorkout(date)),
  deleted: [],
  measurements: trainingDays(days, 7).map((date) => {
    const dice = seededRandom(`tape/${date}`);
    const tape = (cm: number) => Number(dice.normal(cm, 0.3).toFixed(1));
    return { date, chest_cm: tape(98), left_bicep_cm: tape(33), right_bicep_cm: tape(33.5) };
  }),
});
