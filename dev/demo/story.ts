import { addDays, isWithin, weekdayOf, type DateSpan, type LocalDate } from '@/core/dates';

import { seededRandom } from './random';

/** The invented life behind a generated journal. A date's facts depend on the seed alone. */
export function createStory(
  profileId: string,
  span: DateSpan,
  seed: string | number,
  plannedOn = span.to,
) {
  const illness = { from: addDays(plannedOn, -19), to: addDays(plannedOn, -16) };
  const trip = { from: addDays(plannedOn, -52), to: addDays(plannedOn, -44) };
  const random = (topic: string, date: LocalDate) => seededRandom(`${seed}/${topic}/${date}`);

  function drinksOn(date: LocalDate) {
    const dice = random('drinks', date);
    const likely = [5, 6].includes(weekdayOf(date)) || isWithin(date, trip);
    return !isWithin(date, illness) && dice.chance(likely ? 0.6 : 0.18) ? dice.between(1, 3) : 0;
  }

  return {
    profileId,
    /** The days to generate. The last is today. */
    span,
    /** The day the story was first told. Count from it to place something that must not move. */
    plannedOn,
    illness,
    trip,
    /** Dice for one topic on one day. */
    random,
    day: (date: LocalDate) => ({
      sick: isWithin(date, illness),
      away: isWithin(date, trip),
      weekend: weekdayOf(date) >= 6,
      /** How the night went, in standard deviations from the usual. */
      rest: random('rest', date).normal(),
      drinks: drinksOn(date),
      drinksLastNight: drinksOn(addDays(date, -1)),
    }),
  };
}

export type Story = ReturnType<typeof createStory>;
