import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { loggedDays } from '@/dev/testing/records';

import { readingProviders } from '../that-day';

test('a provider is credited for the readings that count, and for no others', () => {
  const profileId = randomUUID();
  const entries = [
    ...loggedDays(profileId, 'sleep', '2026-06-10', [450]),
    ...loggedDays(profileId, 'sleep', '2026-06-10', [440], 'training_platform'),
    ...loggedDays(profileId, 'steps', '2026-06-10', [9000], 'training_platform'),
    ...loggedDays(profileId, 'hrv_rmssd', '2026-06-10', [58, 61], 'activity_platform'),
  ].map(({ row }) => row as never);
  expect(readingProviders(profileId, entries)).toEqual(['activity_platform']);
});
