import { z } from 'zod';

import { fields } from '@/core/schemas';
import {
  dayValue,
  fieldOf,
  figure,
  mapRecord,
  originOf,
  sleepValue,
} from '@/server/connections/mapping';
import type { Finding } from '@/server/connections/provider';

const wellnessSchema = z.object({
  id: fields.localDate,
  sleepSecs: figure,
  hrv: figure,
  hrvSDNN: figure,
  restingHR: figure,
  /** The resting heart rate is an earlier day's, carried over. */
  tempRestingHR: z.boolean().nullish(),
  steps: figure,
});

/** Asking for these alone keeps comments and the like from ever reaching this server. */
export const WELLNESS_FIELDS = Object.keys(wellnessSchema.shape).join(',');

export const mapWellness = (record: unknown): Finding[] =>
  mapRecord(originOf('wellness', fieldOf(record, 'id'), record), wellnessSchema, record, (day) => [
    sleepValue(day.id, day.sleepSecs),
    dayValue('hrv_rmssd', day.id, day.hrv),
    dayValue('hrv_sdnn', day.id, day.hrvSDNN),
    dayValue('resting_heart_rate', day.id, day.tempRestingHR ? null : day.restingHR),
    dayValue('steps', day.id, day.steps),
  ]);
