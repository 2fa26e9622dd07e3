import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { SignedIn } from '@/core/account';
import { chunks } from '@/core/collections';
import { addDays, dateOfDayNumber, DAY_MS, dayNumber, type LocalDate } from '@/core/dates';
import { newProfile } from '@/core/profiles';
import { put } from '@/core/records';
import { checkChange, MAX_PUSH_ROWS, stamped } from '@/core/sync';
import { signInByEmail } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { setPremium } from '@/server/premium';
import { selectRecords } from '@/server/sync';
import { pushChanges } from '@/server/sync/write-records';

import { demoRecords } from './records';
import { createStory } from './story';

/** Signs in to the demo account, after filling its journal up to today. */
export async function signInToDemo(
  context: ServerContext,
  today: LocalDate,
  email = 'demo@sprigday.example',
): Promise<SignedIn> {
  const signedIn = await signInByEmail(context, email);
  const accountId = signedIn.account.id;
  const [existing] = await selectRecords(
    context.db,
    'profile',
    sql`account_id = ${accountId} order by created_at`,
  );
  const profile =
    existing ??
    newProfile({
      id: randomUUID(),
      name: 'Robin',
      birthYear: 1990,
      unitSystem: 'metric',
      createdAt: (dayNumber(today) - 364) * DAY_MS,
    });

  const from = dateOfDayNumber(profile.createdAt / DAY_MS);
  const story = createStory(profile.id, { from, to: today }, 'demo', addDays(from, 364));
  // Stamps from 1970 that rise by the day: a later telling wins, and any real edit wins over both.
  const stamp = { updatedAt: dayNumber(today), mutationId: profile.id };
  const changes = [put('profile', profile), ...demoRecords(story)].map((edit) =>
    checkChange(stamped(edit, stamp, undefined)),
  );
  for (const batch of chunks(changes, MAX_PUSH_ROWS))
    await pushChanges(context.db, accountId, batch);

  // Consent is left as it is, so that the demo is asked for it like anyone else.
  const premium = {
    premiumStatus: 'active',
    premiumPeriod: 'yearly',
    premiumExpiresAt: context.now() + 365 * DAY_MS,
  } as const;
  await setPremium(context, accountId, premium);
  return { ...signedIn, account: { ...signedIn.account, ...premium } };
}
