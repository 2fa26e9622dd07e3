import { useStore } from 'zustand';

import { DAY_MS } from '@/core/dates';
import { useAccount, useSession } from '@/hooks/use-session';
import { useClock } from '@/hooks/use-today';
import { passkeysSupported } from '@/services/passkeys/support';

const ANSWERED = ['account', 'passkeyOfferAnswered'] as const;

/** A passkey is offered during an account's first day, until it is taken or declined. */
export function useOffer() {
  const { journal } = useSession();
  const { createdAt } = useAccount();
  const isNew = useClock((now) => now - createdAt < DAY_MS);
  const answered = useStore(journal.documents.cache, () => journal.preference(...ANSWERED));
  return {
    stands: isNew && !answered && passkeysSupported(),
    // Unsaved, the offer only stays until the day is over.
    withdraw: () => journal.setPreference(...ANSWERED, true).catch(() => undefined),
  };
}
