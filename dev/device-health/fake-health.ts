import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';

import { datesIn, type LocalDate } from '@/core/dates';
import { sleepByWakingDay } from '@/core/device-health';
import { seededRandom } from '@/dev/demo/random';
import type { DeviceHealth } from '@/services/device-health';

const settings = createAsyncStorage('sprigday-dev-health');

/** Holds the function that answers the permission prompt, while one is open. */
export const healthPrompt = createStore<{ answer: ((granted: boolean) => void) | null }>(() => ({
  answer: null,
}));

export const setAccess = (granted: boolean) => settings.setItem('granted', String(granted));

const hasAccess = async () => (await settings.getItem('granted')) === 'true';

const stepsToday = async () => Number((await settings.getItem('steps')) ?? 6200);

/** Lowers today's total, as a store does when it finds steps that it counted twice. */
export const reviseSteps = async () =>
  settings.setItem('steps', String((await stepsToday()) - 300));

async function askForAccess() {
  const granted = await new Promise<boolean>((answer) => healthPrompt.setState({ answer }));
  await setAccess(granted);
  healthPrompt.setState({ answer: null });
}

/** One night as a phone and a watch both record it. */
function overlappingNight(date: LocalDate) {
  const start = dayjs(date).subtract(75, 'minute');
  return [240, seededRandom(`sleep/${date}`).between(380, 500)].map((minutes) => ({
    start: start.valueOf(),
    end: start.add(minutes, 'minute').valueOf(),
  }));
}

export const fakeHealth: DeviceHealth = {
  kind: 'healthConnect',
  historyDays: 29,
  isAvailable: async () => true,
  requestAccess: async () => ((await hasAccess()) ? undefined : askForAccess()),
  openSettings: askForAccess,

  async read(span) {
    if (!(await hasAccess())) return null;
    const dates = datesIn(span);
    const daily = (topic: string, low: number, high: number) =>
      new Map(dates.map((date) => [date, seededRandom(`${topic}/${date}`).between(low, high)]));
    return {
      steps: daily('steps', 4000, 13_000).set(span.to, await stepsToday()),
      sleep: sleepByWakingDay(dates.flatMap(overlappingNight)),
      heart_rate: daily('pulse', 66, 78),
      resting_heart_rate: daily('rest', 52, 58),
      hrv_rmssd: daily('hrv', 48, 68),
    };
  },
};
