import { useEffect, useMemo } from 'react';

import { digestOf, GLANCE, type Digest } from '@/core/body';
import { addDays, monthOf } from '@/core/dates';
import { useCache } from '@/hooks/use-cache';
import { useProfile } from '@/hooks/use-profile';
import { allLoaded, useRecords } from '@/hooks/use-records';
import { useSession } from '@/hooks/use-session';
import { useSettled } from '@/hooks/use-settled';
import { useToday } from '@/hooks/use-today';
import { BODY_DIGEST } from '@/services/journal/digests';
import { asPreferences, PREFERENCES_KEY } from '@/services/journal/meta';

import { ALL_TIME, useExcludedDays } from './use-body-history';

const RENEW_AFTER_MS = 600;

/**
 * The recent months' readings and a digest of all before them. The screen opens with the digest
 * that this device kept, so years of readings cost it nothing. It is renewed just after.
 */
export function useDigestedReadings() {
  const { journal } = useSession();
  const profileId = useProfile().id;
  const excluded = useExcludedDays();
  const before = `${monthOf(addDays(useToday(), -GLANCE.days))}-01`;
  const kept = useCache(
    ({ values }) =>
      asPreferences(values[PREFERENCES_KEY])[profileId]?.[BODY_DIGEST] as Digest | undefined,
  );
  const from = kept && kept.before < before ? kept.before : before;
  const recent = useRecords('measurement', { ...ALL_TIME, from });

  const due = useSettled(true, RENEW_AFTER_MS) ?? !kept;
  const { rows: pastRows, ...past } = useRecords('measurement', {
    ...ALL_TIME,
    to: due ? addDays(before, -1) : ALL_TIME.from,
  });
  const pastIsRead = due && past.status === 'ready';
  const fresh = useMemo(
    () => (pastIsRead ? digestOf(pastRows, before, excluded) : undefined),
    [pastIsRead, pastRows, before, excluded],
  );

  useEffect(() => {
    // If it cannot be kept, the next opening makes it again.
    if (fresh) journal.setPreference(profileId, BODY_DIGEST, fresh).catch(() => undefined);
  }, [journal, profileId, fresh]);

  const digest = fresh ?? kept ?? { before, readings: [], trends: {} };
  return {
    readings: [...digest.readings, ...recent.rows.filter(({ date }) => date >= digest.before)],
    trends: digest.trends,
    read: kept && past.status === 'loading' ? recent : allLoaded(recent, past),
  };
}
