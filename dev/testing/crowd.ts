import { addDays } from '@/core/dates';
import { createApi } from '@/services/api';

import { loggedDays } from './records';
import type { TestUser } from './test-backend';
import { openTestDevice } from './test-device';

const ROUNDS = 3;
const ROWS_A_ROUND = 5;

/**
 * Several devices of each user log and sync at once, spread over the servers. Returns how long
 * each sync took, and how many rows the devices lack or have too many in the end.
 */
export async function syncCrowd(users: TestUser[], devicesEach: number, serverUrls: string[]) {
  const devices = await Promise.all(
    users.flatMap(({ token, profileId }) =>
      Array.from({ length: devicesEach }, async (_, place) => {
        const api = createApi({ serverUrl: serverUrls[place % serverUrls.length] ?? '', token });
        return { ...(await openTestDevice(api)), profileId, place };
      }),
    ),
  );

  const syncTimes: number[] = [];
  await Promise.all(
    devices.map(async ({ write, sync, profileId, place }) => {
      for (let round = 0; round < ROUNDS; round++) {
        const lastDate = addDays('2024-01-01', (place * ROUNDS + round) * ROWS_A_ROUND);
        await write(loggedDays(profileId, 'steps', lastDate, Array(ROWS_A_ROUND).fill(1)));
        const start = performance.now();
        await sync();
        syncTimes.push(performance.now() - start);
      }
    }),
  );

  const errors = await Promise.all(
    devices.map(async ({ sync, read, profileId }) => {
      await sync();
      return Math.abs(
        (await read('entry', profileId)).length - devicesEach * ROUNDS * ROWS_A_ROUND,
      );
    }),
  );
  return { syncTimes, wrongRows: errors.reduce((sum, count) => sum + count) };
}
