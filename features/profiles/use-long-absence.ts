import { useEffect, useRef } from 'react';

import { MINUTE_MS } from '@/core/dates';
import { useServices } from '@/hooks/use-services';

/** Calls back once the app has been in the background for a minute. */
export function useLongAbsence(onAbsence: () => void): void {
  const { presence, now } = useServices();
  const leftAt = useRef<number | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = presence.onForeground((inForeground) => {
      if (!inForeground && leftAt.current === null) {
        leftAt.current = now();
        timer = setTimeout(onAbsence, MINUTE_MS);
      } else if (inForeground && leftAt.current !== null) {
        // A suspended app's timer never fires, and a clock that was turned back proves nothing.
        const away = now() - leftAt.current;
        if (away >= MINUTE_MS || away < 0) onAbsence();
        leftAt.current = null;
        clearTimeout(timer);
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [presence, now, onAbsence]);
}
