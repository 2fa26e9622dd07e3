import type { WorkoutDraft } from '@/core/training';

import { total } from './arithmetic';

export const ZONE_COUNT = 5;

/** Seconds in any number of zones, as five: higher zones fold into the fifth. Null if all are empty. */
export function foldZones(seconds: readonly number[]): number[] | null {
  if (!seconds.some((time) => time > 0)) return null;
  const lower = Array.from({ length: ZONE_COUNT - 1 }, (_, zone) => seconds[zone] ?? 0);
  return [...lower, total(seconds.slice(ZONE_COUNT - 1))];
}

export interface ZoneTime {
  /** 1 to 5, or 0 for the time below zone 1. */
  zone: number;
  seconds: number;
  /** Of all the time with a heart rate, from 0 to 1. */
  share: number;
  /** Both limits belong to the zone. Null where it is open, or the source gave none. */
  fromBpm: number | null;
  toBpm: number | null;
}

export type Zones = ZoneTime[];

export function zonesOf({ hrZonesS, belowZonesS, hrZoneFloors }: WorkoutDraft): Zones | null {
  const times = [belowZonesS ?? 0, ...(hrZonesS ?? Array<number>(ZONE_COUNT).fill(0))];
  const allS = total(times);
  if (allS === 0) return null;
  return times
    .map((seconds, zone) => {
      const nextFloor = hrZoneFloors?.[zone];
      return {
        zone,
        seconds,
        share: seconds / allS,
        fromBpm: hrZoneFloors?.[zone - 1] || null,
        toBpm: nextFloor ? nextFloor - 1 : null,
      };
    })
    .filter(({ zone, seconds }) => zone > 0 || seconds > 0);
}
