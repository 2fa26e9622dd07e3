import { goalId, type BodyTypeKey } from '@/core/body';
import { addDays, datesIn, dayNumber, daysBetween, type LocalDate } from '@/core/dates';
import { naturalId, put, type Edit } from '@/core/records';
import { roundTo } from '@/core/units';

import type { Story } from './story';

const GOAL = { daysOld: 150, start: 78.4, target: 70 };
const LOSS_PER_DAY = 0.036;
const TAPE_EVERY_DAYS = 14;

/** Each site in cm at 75 kg, and how much it changes with a kilogram. */
const SITES = [
  ['waist', 85, 0.95],
  ['hips', 100, 0.55],
  ['chest', 98, 0.4],
  ['arm_right', 32, 0.12],
] as const;

/** Slow waves over the years, then a steady loss that ends at the goal. */
function underlyingWeight(story: Story, date: LocalDate): number {
  const day = daysBetween(story.plannedOn, date) + GOAL.daysOld;
  return day < 0
    ? GOAL.start + 1.3 * Math.sin(day / 58) + 2.4 * Math.sin(day / 410)
    : Math.max(GOAL.target, GOAL.start - LOSS_PER_DAY * day) + 0.25 * Math.sin(day / 15);
}

function dayReadings(story: Story, date: LocalDate): Edit[] {
  const { profileId } = story;
  const { sick, away, drinksLastNight } = story.day(date);
  const { normal, chance, between } = story.random('body', date);
  const time = `07:${between(10, 45)}`;
  const reading = (type: BodyTypeKey, value: number, unit: string) =>
    put('measurement', {
      id: naturalId(profileId, 'demo', type, date),
      profileId,
      type,
      value: roundTo(value, 1),
      unit,
      date,
      time,
      sortKey: 0,
      source: 'manual',
      externalId: null,
      importId: null,
    });

  const weight = underlyingWeight(story, date);
  const readings = date === story.span.from ? [reading('height', 176, 'cm')] : [];
  if (!away && chance(0.86)) {
    const water = 0.15 * drinksLastNight - 1.3 * Number(sick);
    readings.push(reading('weight', normal(weight + water, 0.3), 'kg'));
    if (chance(0.4)) readings.push(reading('body_fat', normal(weight * 0.6 - 22, 0.25), '%'));
  }
  if (dayNumber(date) % TAPE_EVERY_DAYS === 0) {
    for (const [site, size, perKg] of SITES) {
      readings.push(reading(site, normal(size + perKg * (weight - 75), 0.15), 'cm'));
    }
  }
  return readings;
}

export function demoBody(story: Story): Edit[] {
  const { profileId, span, plannedOn } = story;
  const goal = put('goal', {
    id: goalId(profileId, 'weight'),
    profileId,
    type: 'weight',
    direction: 'lose',
    target: GOAL.target,
    startValue: GOAL.start,
    unit: 'kg',
    startDate: addDays(plannedOn, -GOAL.daysOld),
  });
  // Today is left for the visitor to weigh in.
  const days = datesIn(span).slice(0, -1);
  return [goal, ...days.flatMap((date) => dayReadings(story, date))];
}
