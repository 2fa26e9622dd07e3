import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/core/dates';
import { pinMatches, pinWaitMs, type PinMisses } from '@/core/profiles';
import type { Profile } from '@/core/schemas';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import type { Journal } from '@/services/journal';

type Outcome = 'right' | 'wrong' | 'tooSoon' | 'uncounted';

const MISSES = 'pinMisses';
const RECHECK_MS = 1000;

/** Misses count against one PIN: a new or reset one starts afresh. */
function missesOf(journal: Journal, { id, pinHash }: Profile): PinMisses {
  const stored = journal.preference(id, MISSES) as (PinMisses & { pinHash: string }) | undefined;
  return stored?.pinHash === pinHash ? stored : { count: 0, lastAt: 0 };
}

const minutesToWait = (journal: Journal, profile: Profile, now: number) =>
  Math.ceil(pinWaitMs(missesOf(journal, profile), now) / MINUTE_MS);

async function judge(journal: Journal, profile: Profile, pin: string, now: number) {
  const { id, pinHash } = profile;
  const misses = missesOf(journal, profile);
  if (pinWaitMs(misses, now) > 0) return 'tooSoon';
  // The guess is saved as a miss before it is looked at, so closing the app takes none back.
  await journal.setPreference(id, MISSES, { pinHash, count: misses.count + 1, lastAt: now });
  if (pinHash && !pinMatches(pin, pinHash)) return 'wrong';
  await journal.setPreference(id, MISSES, undefined);
  return 'right';
}

/** Checks guesses at a profile's PIN, ever more slowly. The count survives a restart. */
export function usePinGuess(profile: Profile, onPassed: () => void) {
  const { journal } = useSession();
  const { now } = useServices();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [waitMinutes, setWaitMinutes] = useState(() => minutesToWait(journal, profile, now()));

  useEffect(() => {
    const recheck = () => setWaitMinutes(minutesToWait(journal, profile, now()));
    const timer = waitMinutes > 0 ? setInterval(recheck, RECHECK_MS) : undefined;
    return () => clearInterval(timer);
  }, [journal, profile, now, waitMinutes]);

  const guess = async (pin: string) => {
    setOutcome(null);
    const result = await judge(journal, profile, pin, now()).catch((): Outcome => 'uncounted');
    setOutcome(result);
    setWaitMinutes(minutesToWait(journal, profile, now()));
    if (result === 'right') onPassed();
  };
  return { guess, outcome, waitMinutes };
}
