import type { MetricDef } from '@/core/metrics';

import type { DayEditor } from './use-metric-day';

/** What each one-tap control of a metric's card is given. */
export interface ControlProps {
  metric: MetricDef;
  /** The day's value in the stored unit; undefined while the day is blank. */
  value: number | undefined;
  editor: DayEditor;
}
