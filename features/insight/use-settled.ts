import { startTransition, useEffect, useState } from 'react';

const QUIET_MS = 250;

/** A value once it has held still for a moment, for work that must not hold up the chart. */
export function useSettled<T>(value: T, quietMs = QUIET_MS): T | undefined {
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(() => value)), quietMs);
    return () => clearTimeout(timer);
  }, [value, quietMs]);
  return settled;
}
