import { expect, test } from 'vitest';

import { eventSpanWithin, latestFirst, sickDays } from '@/core/events';
import type { JournalEvent } from '@/core/schemas';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const event = (type: JournalEvent['type'], startDate: string, endDate = startDate) => ({
  type,
  startDate,
  endDate,
});

test('only illness makes sick days, both ends included and overlaps counted once', () => {
  const events = [
    event('illness', '2026-06-03', '2026-06-04'),
    event('illness', '2026-06-04', '2026-06-05'),
    event('travel', '2026-06-10'),
    event('other', '2026-06-11'),
  ];
  expect([...sickDays(events, JUNE)]).toEqual(['2026-06-03', '2026-06-04', '2026-06-05']);
});

test('an event is cut to the span asked for', () => {
  expect(sickDays([event('illness', '1900-01-01', '2199-12-31')], JUNE).size).toBe(30);
  expect(eventSpanWithin(event('travel', '2026-05-20', '2026-06-01'), JUNE)).toEqual({
    from: '2026-06-01',
    to: '2026-06-01',
  });
  expect(eventSpanWithin(event('travel', '2026-07-01'), JUNE)).toBeNull();
});

test('events are listed from the latest start', () => {
  const [may, july] = [event('other', '2026-05-01'), event('other', '2026-07-01')];
  expect(latestFirst([may, july])).toEqual([july, may]);
});
