import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDateOf, MINUTE_MS, type LocalDate } from '@/core/dates';

/** Calls back on each new minute, and on returning to the app, whose timers may have slept. */
function onClock(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const awaitNextMinute = () => {
    timer = setTimeout(
      () => {
        listener();
        awaitNextMinute();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  awaitNextMinute();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Something read off the clock, such as the hour. The caller renders again when it changes. */
export function useClock<T extends string | number | boolean>(read: (now: number) => T): T {
  return useSyncExternalStore(onClock, () => read(Date.now()));
}

/** The local date, which turns over at midnight while the app is open. */
export const useToday = (): LocalDate => useClock(localDateOf);
