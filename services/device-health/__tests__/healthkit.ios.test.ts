import { beforeEach, expect, jest, test } from '@jest/globals';
import * as healthKit from '@kingstinct/react-native-healthkit';

import { platformHealth } from '@/services/device-health';

const SPAN = { from: '2026-06-09', to: '2026-06-10' };
const at = (time) => new Date(`2026-06-${time}`);
const sample = (value, start, end) => ({ value, startDate: at(start), endDate: at(end) });

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isProtectedDataAvailable.mockReturnValue(true);
  healthKit.queryCategorySamples.mockResolvedValue([]);
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
});

test('steps come from the merged statistic, and a day without one is absent', async () => {
  healthKit.queryStatisticsCollectionForQuantity.mockImplementation(
    async (type, [statistic], anchor, _interval, { unit }) =>
      type.endsWith('StepCount') && statistic === 'cumulativeSum' && unit === 'count'
        ? [
            { startDate: anchor },
            { startDate: at('10T00:00'), sumQuantity: { quantity: 6200, unit } },
          ]
        : [],
  );
  expect([...(await platformHealth.read(SPAN)).steps]).toEqual([['2026-06-10', 6200]]);
});

test('time in bed and awake is not sleep', async () => {
  healthKit.queryCategorySamples.mockResolvedValue([
    sample(0, '09T22:00', '10T07:00'),
    sample(3, '09T23:00', '10T02:00'),
    sample(2, '10T02:00', '10T02:30'),
    sample(5, '10T02:30', '10T06:00'),
  ]);
  expect([...(await platformHealth.read(SPAN)).sleep]).toEqual([['2026-06-10', 390]]);
});

test('it reads only what it asked for, and asks to write nothing', async () => {
  await platformHealth.read(SPAN);
  const queried = [
    ...healthKit.queryCategorySamples.mock.calls,
    ...healthKit.queryStatisticsCollectionForQuantity.mock.calls,
  ];
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: queried.map(([type]) => type),
  });
});

test('an empty store counts as no access, but a locked phone does not', async () => {
  expect(await platformHealth.read(SPAN)).toBeNull();
  healthKit.isProtectedDataAvailable.mockReturnValue(false);
  await expect(platformHealth.read(SPAN)).rejects.toThrow('locked');
});
