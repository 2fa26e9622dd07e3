import { beforeEach, expect, jest, test } from '@jest/globals';
import * as healthConnect from 'react-native-health-connect';

import { platformHealth } from '@/services/device-health';

const SPAN = { from: '2026-06-09', to: '2026-06-10' };
const at = (time) => new Date(`2026-06-${time}`).toISOString();
const during = (start, end, fields = {}) => ({ startTime: at(start), endTime: at(end), ...fields });
const grant = (...types) =>
  healthConnect.getGrantedPermissions.mockResolvedValue(
    types.map((recordType) => ({ accessType: 'read', recordType })),
  );

beforeEach(() => {
  jest.clearAllMocks();
});

test('without any permission it reads nothing', async () => {
  grant();
  expect(await platformHealth.read(SPAN)).toBeNull();
  expect(healthConnect.readRecords).not.toHaveBeenCalled();
});

test('it reads the granted types only, from daily aggregates', async () => {
  grant('Steps', 'RestingHeartRate');
  healthConnect.aggregateGroupByPeriod.mockImplementation(async ({ recordType }) => [
    {
      startTime: '2026-06-10T00:00',
      result: recordType === 'Steps' ? { COUNT_TOTAL: 6200 } : { BPM_AVG: 52 },
    },
  ]);
  expect(await platformHealth.read(SPAN)).toEqual({
    steps: new Map([['2026-06-10', 6200]]),
    resting_heart_rate: new Map([['2026-06-10', 52]]),
  });
});

test("sleep follows Health Connect's stage numbers, and a session without stages counts whole", async () => {
  grant('SleepSession');
  const stages = [
    during('09T23:00', '10T02:00', { stage: 4 }),
    during('10T02:00', '10T03:00', { stage: 1 }),
    during('10T03:00', '10T06:00', { stage: 2 }),
  ];
  healthConnect.readRecords.mockResolvedValue({
    records: [during('08T23:00', '09T07:00'), during('09T23:00', '10T06:00', { stages })],
  });
  expect([...(await platformHealth.read(SPAN)).sleep]).toEqual([
    ['2026-06-09', 480],
    ['2026-06-10', 360],
  ]);
});

test('HRV is RMSSD, averaged over every page', async () => {
  grant('HeartRateVariabilityRmssd');
  healthConnect.readRecords.mockImplementation(async (_type, { pageToken }) => ({
    records: [{ time: at('10T03:00'), heartRateVariabilityMillis: pageToken ? 60 : 40 }],
    pageToken: pageToken ? '' : 'next',
  }));
  expect(await platformHealth.read(SPAN)).toEqual({ hrv_rmssd: new Map([['2026-06-10', 50]]) });
});
