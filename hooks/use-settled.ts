import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

/** A value once it has held still on a screen that is on show, for work that must not hold it up. */
export function useSettled<T>(value: T, quietMs = 250): T | undefined {
  const shown = useIsFocused();
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => startTransition(() => setSettled(() => value)), quietMs);
    return () => clearTimeout(timer);
  }, [shown, value, quietMs]);
  return settled;
}
