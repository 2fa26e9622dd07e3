import { hasPremium } from '@/core/account';
import { useAccount, useJournalMeta } from '@/hooks/use-session';
import { useClock } from '@/hooks/use-today';

/** Whether to show what Premium opens. The server decides again on every call. */
export function usePremium(): boolean {
  const account = useAccount();
  const clockOffset = useJournalMeta((meta) => meta.clockOffset);
  return useClock((now) => hasPremium(account, now + clockOffset));
}
