import { useEffect, useState } from 'react';

import { digestOf, GLANCE, type Digest } from '@/core/body';
import { addDays, monthOf } from '@/core/dates';
import { useProfile } from '@/hooks/use-profile';
import { useRecordMonths, useRecords } from '@/hooks/use-records';
import { useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';

import { ALL_TIME, useExcludedDays } from './use-body-history';

const PREFERENCE = 'body.past';
const CHECK_AFTER_MS = 600;

/**
 * What the Body tab needs of the months before the recent ones. It opens with the digest that this
 * device kept last time, so that years of readings cost it nothing, and reads them again just after.
 */
export function usePastDigest() {
  const { journal } = useSession();
  const profileId = useProfile().id;
  const excluded = useExcludedDays();
  const firstRecentMonth = monthOf(addDays(useToday(), -GLANCE.days));
  const before = `${firstRecentMonth}-01`;
  const hasPast = useRecordMonths('measurement').some((month) => month < firstRecentMonth);

  const [kept] = useState(() => journal.preference(profileId, PREFERENCE) as Digest | undefined);
  const [due, setDue] = useState(!kept || !hasPast);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), CHECK_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const span = { from: ALL_TIME.from, to: due ? addDays(before, -1) : ALL_TIME.from };
  const { rows, status, retry } = useRecords('measurement', span);
  const fresh = due && status === 'ready' ? digestOf(rows, before, excluded) : undefined;

  useEffect(() => {
    // If it cannot be kept, the next opening is slower and nothing else.
    if (fresh) journal.setPreference(profileId, PREFERENCE, fresh).catch(() => undefined);
  }, [journal, profileId, fresh]);

  const past = fresh ?? kept;
  return {
    past,
    before: past?.before ?? before,
    status: past && status === 'loading' ? 'ready' : status,
    retry,
  } as const;
}
