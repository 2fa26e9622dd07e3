import {
  isHealthDataAvailable,
  isProtectedDataAvailable,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking, Platform } from 'react-native';

import { localDateOf, type LocalDate } from '@/core/dates';
import { sleepByWakingDay, type HealthReadings } from '@/core/device-health';

import { queryBounds, type DeviceHealth } from './device-health';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
/** Unspecified, core, deep and REM sleep. The others are "in bed" and "awake". */
const ASLEEP = [1, 3, 4, 5];

const QUANTITIES = [
  { key: 'steps', type: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  { key: 'heart_rate', type: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  {
    key: 'resting_heart_rate',
    type: 'HKQuantityTypeIdentifierRestingHeartRate',
    unit: 'count/min',
  },
  { key: 'hrv_sdnn', type: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
  { key: 'hrv_rmssd', type: 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD', unit: 'ms' },
] as const;

const FIRST_IOS_WITH_RMSSD = 27;

const knownQuantities = () =>
  QUANTITIES.filter(
    ({ key }) =>
      key !== 'hrv_rmssd' || parseInt(String(Platform.Version), 10) >= FIRST_IOS_WITH_RMSSD,
  );

export const platformHealth: DeviceHealth = {
  kind: 'appleHealth',
  historyDays: 90,
  isAvailable: async () => isHealthDataAvailable(),

  async requestAccess() {
    await requestAuthorization({ toRead: [SLEEP, ...knownQuantities().map(({ type }) => type)] });
  },

  async read(span) {
    if (!isProtectedDataAvailable())
      throw new Error('The health store is closed while the phone is locked');
    // Reading a type that was never asked for crashes, and an iOS update can add one. HealthKit
    // prompts only for those.
    await platformHealth.requestAccess();

    const { start, sleepStart, end: endDate } = queryBounds(span);
    const samples = await queryCategorySamples(SLEEP, {
      limit: 0,
      filter: { date: { startDate: sleepStart, endDate } },
    });
    const readings: HealthReadings = {
      sleep: sleepByWakingDay(
        samples
          .filter(({ value }) => ASLEEP.includes(value))
          .map((sample) => ({ start: sample.startDate.getTime(), end: sample.endDate.getTime() })),
      ),
    };

    for (const { key, type, unit } of knownQuantities()) {
      // Statistics merge phone and watch; adding up samples would count steps twice.
      const days = await queryStatisticsCollectionForQuantity(
        type,
        [key === 'steps' ? 'cumulativeSum' : 'discreteAverage'],
        start,
        { day: 1 },
        { unit, filter: { date: { startDate: start, endDate } } },
      );
      const series = new Map<LocalDate, number>();
      for (const { startDate, sumQuantity, averageQuantity } of days) {
        const total = sumQuantity ?? averageQuantity;
        if (startDate && total) series.set(localDateOf(startDate), total.quantity);
      }
      readings[key] = series;
    }

    // HealthKit hides a refusal: it looks exactly like an empty store.
    return Object.values(readings).some((series) => series.size > 0) ? readings : null;
  },

  openSettings: () => Linking.openURL('x-apple-health://').catch(() => Linking.openSettings()),
};
