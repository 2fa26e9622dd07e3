import { useEffect, useMemo, useState } from 'react';

import { digestOf, GLANCE, type Digest, type Reading } from '@/core/body';
import { addDays, daysBetween, monthOf } from '@/core/dates';
import { useProfile } from '@/hooks/use-profile';
import { allLoaded, useRecordMonths, useRecords } from '@/hooks/use-records';
import { useSession } from '@/hooks/use-session';
import { useSettled } from '@/hooks/use-settled';
import { useToday } from '@/hooks/use-today';

import { ALL_TIME, useExcludedDays } from './use-body-history';

const KEPT_DIGEST = 'body.digest';
const READ_PAST_AFTER_MS = 600;
const SETTLING_DAYS = 56;

/** After eight weeks, what came before makes up under 0.3% of a trend. */
function settlesWeightTrend(readings: readonly Reading[]): boolean {
  const dates = readings.flatMap(({ type, date }) => (type === 'weight' ? date : [])).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  return Boolean(first && last && daysBetween(first, last) >= SETTLING_DAYS);
}

/**
 * The recent months' readings and a digest of all before them. The screen opens with the digest
 * that this device kept last time, so years of readings cost it nothing; they are read just after.
 */
export function useDigestedReadings() {
  const { journal } = useSession();
  const profileId = useProfile().id;
  const excluded = useExcludedDays();
  const opened = useSettled(true, READ_PAST_AFTER_MS);
  const firstRecentMonth = monthOf(addDays(useToday(), -GLANCE.days));
  const before = `${firstRecentMonth}-01`;
  const hasPast = useRecordMonths('measurement').some((month) => month < firstRecentMonth);

  const [kept] = useState(() => journal.preference(profileId, KEPT_DIGEST) as Digest | undefined);
  const from = kept && kept.before < before ? kept.before : before;
  const recent = useRecords('measurement', { ...ALL_TIME, from });
  const pastCanWait = hasPast && (kept !== undefined || settlesWeightTrend(recent.rows));

  const due = opened ?? (!kept && recent.status === 'ready');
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
    if (fresh) journal.setPreference(profileId, KEPT_DIGEST, fresh).catch(() => undefined);
  }, [journal, profileId, fresh]);

  const digest = fresh ?? kept ?? { before, readings: [], trends: {} };
  return {
    readings: [...digest.readings, ...recent.rows.filter(({ date }) => date >= digest.before)],
    trends: digest.trends,
    read: pastCanWait && past.status === 'loading' ? recent : allLoaded(recent, past),
  };
}
