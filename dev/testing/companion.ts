import { randomUUID } from 'node:crypto';

import type { LocalDate } from '@/core/dates';
import type { Lap } from '@/core/schemas';
import type { WorkoutDraft } from '@/core/workouts';
import { grantPremium } from '@/server/premium';

import type { TestBackend, TestUser } from './test-backend';

/** Gives a user Premium and consent. */
export async function allowCompanion({ context }: TestBackend, user: TestUser): Promise<TestUser> {
  await grantPremium(context, user.account.id);
  await user.api.put('/companion/consent', { granted: true });
  return user;
}

/** For a scripted reply that must wait: pass `after`, and call `release` when it may go. */
export function heldReply() {
  let release = () => {};
  const after = new Promise<void>((resolve) => (release = resolve));
  return { after, release };
}

/** Bytes that begin as a PDF does, filled with a word that a test can look for. */
export const pdfOf = (word: string, size: number): Buffer =>
  Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.alloc(size, word)], size);

/** Kilometre reps at these paces, planned at 4:00 to 4:10, with 200 m jogs. */
export function intervalRun(
  profileId: string,
  date: LocalDate,
  pacesSPerKm: readonly number[],
): WorkoutDraft {
  const lap = (kind: Lap['kind'], durationS: number, distanceM: number, avgHr: number): Lap => ({
    kind,
    startS: 0,
    durationS,
    distanceM,
    avgHr,
    maxHr: avgHr + 8,
    minHr: avgHr - 12,
    target: kind === 'work' ? { fastSPerKm: 240, slowSPerKm: 250 } : null,
  });
  const intervals = [
    lap('warmup', 720, 2000, 130),
    ...pacesSPerKm.flatMap((pace) => [lap('work', pace, 1000, 170), lap('recovery', 90, 200, 145)]),
    lap('cooldown', 375, 1000, 135),
  ];
  return {
    id: randomUUID(),
    profileId,
    source: 'file_import',
    externalId: date,
    sport: 'run',
    title: null,
    date,
    startAt: Date.parse(`${date}T12:00Z`),
    durationS: intervals.reduce((sum, { durationS }) => sum + durationS, 0),
    distanceM: intervals.reduce((sum, { distanceM }) => sum + (distanceM ?? 0), 0),
    avgHr: 152,
    intervals,
    hrZonesS: [300, 600, 400, 900, 200],
    belowZonesS: null,
    hrZoneFloors: [100, 130, 145, 160, 175],
    sets: null,
    deviceName: null,
  };
}
