import type { HueName, IconName } from '@/constants/theme';
import type { DailySeries, DateSpan, LocalDate } from '@/core/dates';
import type { Source } from '@/core/schemas';

import type { Loadable } from './use-records';

/** Anything with a value per day that Insight can chart. */
export interface Series {
  /** `<group>:<id or key>`. Saved comparisons hold it, so it never changes. */
  id: string;
  group: 'metric' | 'body' | 'habit' | 'training';
  name: string;
  hue: HueName;
  icon: IconName;
  /** Durations are in minutes; a check is 1 for done and 0 for missed. */
  kind: 'number' | 'scale' | 'duration' | 'check';
  /** The ends of a scale. */
  bounds?: { min: number; max: number };
  /** A running total: today's value is not final, so comparisons end yesterday. */
  unfinishedToday: boolean;
  /** Not in use, as a disabled metric is, so it is offered only where it has values. */
  dormant?: boolean;
  /** A value, a mean or a difference, with its unit. */
  format: (value: number) => string;
  /** A short form for a chart's axis, where the bare number would not do. */
  formatTick?: (value: number) => string;
  /** In the unit that `format` shows, oldest first, sick days included. */
  values: DailySeries;
  /** The records behind it that a provider sent, and must be credited for. */
  provided?: readonly { date: LocalDate; source: Source }[];
}

/**
 * The hook through which a feature offers the open profile's series, with values for a span.
 * It gives the same series for any span, so that a chosen one outlasts a period without values.
 */
export type UseSeries = (span: DateSpan) => Loadable & { series: readonly Series[] };
