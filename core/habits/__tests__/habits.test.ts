import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDays, datesIn } from '@/core/dates';
import {
  archived,
  chosenWeekdays,
  EVERY_DAY,
  habitCheck,
  habitSeries,
  isDue,
  nextReminders,
  rescheduled,
  restored,
  startingOn,
  streakOf,
  type HabitDef,
} from '@/core/habits';

/** 1 June 2026 is a Monday. */
const june = (day: number) => addDays('2026-05-31', day);
const MON_WED_FRI = [1, 3, 5];

const habitOn = (weekdays: readonly number[], fields: Partial<HabitDef> = {}): HabitDef => ({
  id: 'walk',
  profileId: 'alex',
  name: 'Walk',
  schedules: [{ from: june(1), weekdays: [...weekdays] }],
  reminderTime: '20:00',
  active: true,
  ...fields,
});
const daily = habitOn(EVERY_DAY);
const ticks = (...days: number[]) => days.map((day) => habitCheck(daily, june(day), true));

describe('streaks', () => {
  test('today stays open until it is over', () => {
    expect(streakOf(daily, ticks(1, 2, 3), june(4))).toEqual({ length: 3, missedOn: null });
    expect(streakOf(daily, ticks(1, 2, 3), june(5))).toEqual({ length: 0, missedOn: june(4) });
  });

  test('a past day shows the streak as it stood then', () => {
    expect(streakOf(daily, ticks(1, 2, 4), june(9), june(2)).length).toBe(2);
    expect(streakOf(daily, ticks(1, 2, 4), june(9), june(3)).length).toBe(0);
  });

  test("an unticked day and another habit's tick do not count", () => {
    const others = [
      habitCheck(daily, june(2), false),
      habitCheck({ ...daily, id: 'read' }, june(2), true),
    ];
    expect(streakOf(daily, [...ticks(1, 3), ...others], june(3)).length).toBe(1);
  });

  test('making a habit daily keeps its streak', () => {
    const madeDaily = rescheduled(habitOn(MON_WED_FRI), EVERY_DAY, june(9));
    expect(streakOf(madeDaily, ticks(1, 3, 5, 8), june(9)).length).toBe(4);
    expect(streakOf(madeDaily, ticks(1, 3, 5, 8, 9), june(9)).length).toBe(5);
  });

  test('days in the archive are not missed', () => {
    const back = restored(archived(daily, june(3)), june(20));
    expect(streakOf(back, ticks(1, 2, 20), june(20)).length).toBe(3);
  });

  test('ten years are counted in full', () => {
    const days = Array.from({ length: 3653 }, (_, index) => index + 1);
    expect(streakOf(daily, ticks(...days), june(3653)).length).toBe(3653);
  });
});

describe('schedules', () => {
  test('a habit archived on its first day comes back with its weekdays', () => {
    const back = restored(archived(habitOn(MON_WED_FRI), june(1)), june(1));
    expect(back).toEqual(habitOn(MON_WED_FRI));
  });

  test('moving the first day keeps the schedule of every day after it', () => {
    const changed = rescheduled(habitOn(MON_WED_FRI), EVERY_DAY, june(9));
    expect(isDue(changed, june(-2))).toBe(false);
    expect(startingOn(changed, june(-6)).schedules).toEqual([
      { from: june(-6), weekdays: MON_WED_FRI },
      { from: june(9), weekdays: EVERY_DAY },
    ]);
    expect(startingOn(changed, june(12)).schedules).toEqual([
      { from: june(12), weekdays: EVERY_DAY },
    ]);
  });

  test('no run of changes alters a day before the change', () => {
    const change = fc.record({ wait: fc.nat(4), weekdays: fc.subarray([...EVERY_DAY]) });
    fc.assert(
      fc.property(fc.array(change), (changes) => {
        let [habit, date] = [daily, june(1)];
        for (const { wait, weekdays } of changes) {
          date = addDays(date, wait);
          const before = habit;
          if (weekdays.length > 0) habit = rescheduled(restored(habit, date), weekdays, date);
          else habit = archived(habit, date);
          for (const day of datesIn({ from: june(0), to: addDays(date, -1) })) {
            expect(isDue(habit, day)).toBe(isDue(before, day));
          }
          expect(chosenWeekdays(habit)).toEqual(habit.active ? weekdays : chosenWeekdays(before));
        }
      }),
      { seed: 1 },
    );
  });
});

test('a series has only due days, and no zero for an open today', () => {
  const span = { from: june(-7), to: june(30) };
  expect([...habitSeries(habitOn(MON_WED_FRI), ticks(1, 2), span, june(5))]).toEqual([
    [june(1), 1],
    [june(3), 0],
  ]);
});

describe('reminders', () => {
  const habit = habitOn(MON_WED_FRI);
  const mondayMorning = { date: june(1), time: '08:00' };
  const dates = (...input: Parameters<typeof nextReminders>) =>
    nextReminders(...input).map(({ date }) => date);

  test("a tick removes that day's reminder, and unticking restores it", () => {
    expect(dates([habit], ticks(1), mondayMorning, 2)).toEqual([june(3), june(5)]);
    expect(dates([habit], [habitCheck(habit, june(1), false)], mondayMorning, 2)).toEqual([
      june(1),
      june(3),
    ]);
  });

  test('a time that has passed, an archived habit and one without a time get none', () => {
    expect(dates([habit], [], { date: june(1), time: '20:00' }, 1)).toEqual([june(3)]);
    const silent = [archived(habit, june(2)), { ...habit, reminderTime: null }];
    expect(dates(silent, [], mondayMorning, 64)).toEqual([]);
  });

  test('the limit keeps the soonest of all habits', () => {
    const early = habitOn(EVERY_DAY, { id: 'read', reminderTime: '09:00' });
    expect(nextReminders([habit, early], [], mondayMorning, 3)).toMatchObject([
      { habit: early, date: june(1) },
      { habit, date: june(1) },
      { habit: early, date: june(2) },
    ]);
  });
});
