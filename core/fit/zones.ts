import { foldZones, ZONE_COUNT, type WorkoutDraft } from '@/core/workouts';

import type { Message, Messages } from './decode';
import { listIn, sizeIn } from './fields';
import { forEachHeartRate, type Sample } from './samples';

type ZoneFields = Pick<WorkoutDraft, 'hrZonesS' | 'belowZonesS' | 'hrZoneFloors'>;

/** Seconds below zone 1, then in each zone. A zone includes its lower limit. */
function sampledTimes(samples: readonly Sample[], floors: readonly number[]): number[] {
  const times = Array<number>(floors.length + 1).fill(0);
  forEachHeartRate(samples, (bpm, seconds) => {
    const zone = floors.filter((floor) => bpm >= floor).length;
    times[zone] = (times[zone] ?? 0) + seconds;
  });
  return times;
}

/**
 * The device's own totals where it wrote any. A file lists upper limits; one with more than five
 * zones begins with the range below zone 1.
 */
export function zoneFieldsOf(
  messages: Messages,
  session: Message<'session'>,
  samples: readonly Sample[],
): ZoneFields {
  const totals = messages.time_in_zone?.find(
    (one) =>
      one.reference_mesg === 'session' &&
      (one.reference_index?.value ?? 0) === (session.message_index?.value ?? 0),
  );
  const fromBelow = (values: unknown[]) => {
    const sizes = values.map(sizeIn);
    while (sizes.at(-1) === null) sizes.pop();
    return [...(sizes.length > ZONE_COUNT ? [] : [0]), ...sizes.map((size) => size ?? 0)];
  };
  const limits = fromBelow(
    listIn(totals?.hr_zone_high_boundary ?? messages.hr_zone?.map((zone) => zone.high_bpm)),
  );
  const floors = limits.length >= ZONE_COUNT ? limits.slice(0, ZONE_COUNT) : null;
  const written = fromBelow(listIn(totals?.time_in_hr_zone ?? session.time_in_hr_zone));
  const [belowS = 0, ...zonesS] =
    floors && !written.some(Boolean) ? sampledTimes(samples, floors) : written;

  return { hrZonesS: foldZones(zonesS), belowZonesS: belowS || null, hrZoneFloors: floors };
}
