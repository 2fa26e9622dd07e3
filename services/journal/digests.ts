import type { LocalDate } from '@/core/dates';

import type { DocumentTransaction } from './documents';
import { asPreferences, PREFERENCES_KEY } from './meta';
import { parseShardKey } from './shards';

/** The preference that sums up a profile's measurements before some month. */
export const BODY_DIGEST = 'body.digest';

/** Drops each digest that stands for one of the changed shards, so that none is ever stale. */
export async function dropOutdatedDigests(tx: DocumentTransaction, changedKeys: string[]) {
  for (const { type, profileId = '', month } of changedKeys.map(parseShardKey)) {
    if (type !== 'measurement') continue;
    const all = asPreferences((await tx.get([PREFERENCES_KEY]))[0]);
    const { [BODY_DIGEST]: digest, ...others } = all[profileId] ?? {};
    if (digest && `${month}-01` < (digest as { before: LocalDate }).before)
      tx.set(PREFERENCES_KEY, { ...all, [profileId]: others });
  }
}
