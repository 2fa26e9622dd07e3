import { z } from 'zod';

import { amount, id, localDate, profileRecord, requiredText, source, text } from './fields';

interface Scaled {
  kind: string;
  scaleMin: number | null;
  scaleMax: number | null;
}

export const hasOrderedScale = ({ kind, scaleMin, scaleMax }: Scaled): boolean =>
  kind !== 'scale' || (scaleMin !== null && scaleMax !== null && scaleMin < scaleMax);
export const SCALE_ORDER_ISSUE = { path: ['scaleMax'], error: 'scaleOrder' };

export const metricSchema = profileRecord
  .extend({
    key: requiredText(60),
    name: requiredText(40),
    kind: z.enum(['number', 'scale', 'duration']),
    unit: text(16).nullable(),
    scaleMin: z.int().min(-100).max(100).nullable(),
    scaleMax: z.int().min(-100).max(100).nullable(),
    aggregation: z.enum(['sum', 'avg', 'last']),
    builtIn: z.boolean(),
    enabled: z.boolean(),
  })
  .refine(hasOrderedScale, SCALE_ORDER_ISSUE);
export type Metric = z.infer<typeof metricSchema>;

export const entrySchema = profileRecord.extend({
  metricId: id,
  date: localDate,
  /** In the metric's unit; minutes for a duration. Null in a row that holds only emotions. */
  value: amount.nullable(),
  emotions: z.array(requiredText(30)).max(30).nullable(),
  /** Orders one source's rows within a day: the moment of logging, or the place in a file. */
  sortKey: z.int().min(0),
  source,
  externalId: text(200).nullable(),
  importId: id.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

export const hasOrderedDates = (event: { startDate: string; endDate: string }): boolean =>
  event.startDate <= event.endDate;
export const DATE_ORDER_ISSUE = { path: ['endDate'], error: 'dateOrder' };

export const eventSchema = profileRecord
  .extend({
    type: z.enum(['illness', 'travel', 'other']),
    startDate: localDate,
    endDate: localDate,
    note: text(1000).nullable(),
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);
export type JournalEvent = z.infer<typeof eventSchema>;
