import { useEffect, useEffectEvent } from 'react';

import { MINUTE_MS } from '@/core/dates';
import { useServices } from '@/hooks/use-services';

/** Calls back once the app has been in the background for a minute. */
export function useLongAbsence(onAbsence: () => void): void {
  const { presence, now } = useServices();
  const report = useEffectEvent(onAbsence);

  useEffect(() => {
    let leftAt: number | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = presence.onForeground((inForeground) => {
      if (!inForeground && leftAt === null) {
        leftAt = now();
        timer = setTimeout(() => report(), MINUTE_MS);
      } else if (inForeground && leftAt !== null) {
        // A suspended app's timer never fires, and a clock that was turned back proves nothing.
        const away = now() - leftAt;
        if (away >= MINUTE_MS || away < 0) report();
        leftAt = null;
        clearTimeout(timer);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [presence, now]);
}
