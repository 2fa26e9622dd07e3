import { daysBetween, localDateOf, spanEnding } from '@/core/dates';
import { healthEdits, type HealthLink } from '@/core/device-health';
import type { Journal } from '@/services/journal';

import type { DeviceHealth } from './device-health';

/** Which profile this device's health store feeds. It stays on the device. */
export interface HealthSetup extends HealthLink {
  /** "denied" is off; "failed" is on, and tries again at the next sync. */
  status: 'on' | 'failed' | 'denied';
  lastSyncAt: number | null;
}

export interface HealthParties {
  journal: Journal;
  health: DeviceHealth;
  now: () => number;
}

/** Stores revise recent days, so each sync reads these again. */
const REVISED_DAYS = 29;
const LONGEST_CATCH_UP_DAYS = 366;

export const healthSetupOf = (journal: Journal) =>
  (journal.preference('account', 'deviceHealth') ?? null) as HealthSetup | null;

const saveSetup = (journal: Journal, setup: HealthSetup | null) =>
  journal.setPreference('account', 'deviceHealth', setup);

export const turnOffHealth = (journal: Journal): Promise<void> => saveSetup(journal, null);

async function copyReadings(
  { journal, health, now }: HealthParties,
  setup: HealthSetup,
): Promise<HealthSetup> {
  const today = localDateOf(now());
  const days =
    setup.lastSyncAt === null
      ? health.historyDays
      : Math.min(
          Math.max(daysBetween(localDateOf(setup.lastSyncAt), today) + 2, REVISED_DAYS),
          LONGEST_CATCH_UP_DAYS,
        );
  const span = spanEnding(today, days);
  try {
    const readings = await health.read(span);
    if (!readings) return { ...setup, status: 'denied' };
    await journal.write(async (read) =>
      healthEdits(setup, span, readings, await read('entry', setup.profileId, span)),
    );
    return { ...setup, status: 'on', lastSyncAt: now() };
  } catch {
    return { ...setup, status: 'failed' };
  }
}

export async function turnOnHealth(parties: HealthParties, link: HealthLink): Promise<void> {
  await parties.health.requestAccess();
  await saveSetup(
    parties.journal,
    await copyReadings(parties, { ...link, status: 'on', lastSyncAt: null }),
  );
}

/** Reads the store into the profile that it was turned on for, whichever profile is open. */
export async function syncHealth(parties: HealthParties): Promise<void> {
  const { journal } = parties;
  const setup = healthSetupOf(journal);
  if (!setup || setup.status === 'denied') return;
  const profiles = await journal.read('profile', setup.profileId);
  if (!profiles.some(({ id }) => id === setup.profileId)) return turnOffHealth(journal);

  const next = await copyReadings(parties, setup);
  // The person may have turned it off while the store was being read.
  if (healthSetupOf(journal)?.id === setup.id) await saveSetup(journal, next);
}
