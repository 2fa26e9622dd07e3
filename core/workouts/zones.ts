export const ZONE_COUNT = 5;

/** Seconds in any number of zones, as five: higher zones fold into the fifth. Null if all are empty. */
export function foldZones(seconds: readonly number[]): number[] | null {
  if (!seconds.some((time) => time > 0)) return null;
  const top = seconds.slice(ZONE_COUNT - 1).reduce((total, time) => total + time, 0);
  return [...Array.from({ length: ZONE_COUNT - 1 }, (_, zone) => seconds[zone] ?? 0), top];
}
