import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';
import { mean } from 'simple-statistics';

import { groupBy } from '@/core/collections';
import { localDateOf, type DailySeries } from '@/core/dates';
import { sleepByWakingDay, type HealthReadings } from '@/core/device-health';

import { queryBounds, type DeviceHealth } from './device-health';

type Bounds = ReturnType<typeof queryBounds>;

const between = (start: Date, end: Date) =>
  ({ operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() }) as const;

async function allRecords<T extends 'SleepSession' | 'HeartRateVariabilityRmssd'>(
  recordType: T,
  start: Date,
  end: Date,
) {
  const records: RecordResult<T>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter: between(start, end),
      ...(pageToken && { pageToken }),
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Only aggregates leave out what two apps both recorded. */
async function dailyAggregate(
  recordType: 'Steps' | 'HeartRate' | 'RestingHeartRate',
  { start, end }: Bounds,
): Promise<DailySeries> {
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: between(start, end),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // A bucket's times are local and carry no zone, so its first ten characters are its date.
  return new Map(
    days.map(({ startTime, result }) => [
      startTime.slice(0, 10),
      'COUNT_TOTAL' in result
        ? Number(result.COUNT_TOTAL)
        : 'BPM_AVG' in result
          ? Number(result.BPM_AVG)
          : 0,
    ]),
  );
}

async function dailyHrv({ start, end }: Bounds): Promise<DailySeries> {
  const days = groupBy(await allRecords('HeartRateVariabilityRmssd', start, end), ({ time }) =>
    localDateOf(new Date(time)),
  );
  return new Map(
    [...days].map(([date, records]) => [
      date,
      mean(records.map((record) => record.heartRateVariabilityMillis)),
    ]),
  );
}

async function nightlySleep({ sleepStart, end }: Bounds): Promise<DailySeries> {
  const { UNKNOWN, SLEEPING, LIGHT, DEEP, REM } = SleepStageType;
  const asleep: number[] = [SLEEPING, LIGHT, DEEP, REM];
  const spans = (await allRecords('SleepSession', sleepStart, end)).flatMap(
    ({ stages = [], startTime, endTime }) =>
      stages.every(({ stage }) => stage === UNKNOWN)
        ? [{ startTime, endTime }]
        : stages.filter(({ stage }) => asleep.includes(stage)),
  );
  return sleepByWakingDay(
    spans.map((span) => ({ start: Date.parse(span.startTime), end: Date.parse(span.endTime) })),
  );
}

const SOURCES = [
  { key: 'steps', recordType: 'Steps', read: (bounds: Bounds) => dailyAggregate('Steps', bounds) },
  {
    key: 'heart_rate',
    recordType: 'HeartRate',
    read: (bounds: Bounds) => dailyAggregate('HeartRate', bounds),
  },
  {
    key: 'resting_heart_rate',
    recordType: 'RestingHeartRate',
    read: (bounds: Bounds) => dailyAggregate('RestingHeartRate', bounds),
  },
  { key: 'hrv_rmssd', recordType: 'HeartRateVariabilityRmssd', read: dailyHrv },
  { key: 'sleep', recordType: 'SleepSession', read: nightlySleep },
] as const;

export const platformHealth: DeviceHealth = {
  kind: 'healthConnect',
  // Without a further permission, reads reach 30 days before the first grant.
  historyDays: 29,
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestAccess() {
    await initialize();
    await requestPermission(SOURCES.map(({ recordType }) => ({ accessType: 'read', recordType })));
  },

  async read(span) {
    await initialize();
    const permissions = await getGrantedPermissions();
    const granted = SOURCES.filter((source) =>
      permissions.some(
        ({ accessType, recordType }) => accessType === 'read' && recordType === source.recordType,
      ),
    );
    if (granted.length === 0) return null;

    const readings: HealthReadings = {};
    for (const { key, read } of granted) readings[key] = await read(queryBounds(span));
    return readings;
  },

  openSettings: async () => openHealthConnectSettings(),
};
