import { expect, test } from 'vitest';

import { naturalId } from '@/core/records';

test.each([
  [[], 'b60d0961-5682-5ceb-aad5-eb61b01ea373'],
  [['journal', 'alex@example.com'], '9705034b-82b6-5309-aaf0-31f1eb3b3051'],
  [['mood', '2026-04-13', 2], '1c9ffcaf-fff4-5d9f-a6ce-4d368d7bc77c'],
  [['Hüfte 😀', '"'], '462752a7-1ef0-580a-a794-11cfaf5678de'],
  [['\ud83d'], '9ed11360-9baf-5899-aa96-14e46154a9fc'],
])('%j keeps the id that stored records have for it', (key, id) => {
  expect(naturalId(...key)).toBe(id);
});
