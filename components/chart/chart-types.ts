import type { HueName, IconName } from '@/constants/theme';
import type { DailySeries, DateSpan, LocalDate } from '@/core/dates';

export type Dash = 'solid' | 'dashed' | 'dotted';

/** What an axis measures. */
export interface Quantity {
  name: string;
  hue: HueName;
  /** A value with its unit. */
  format: (value: number) => string;
  /** A short form for the axis. Without it, a `format` that runs long gives way to the number. */
  formatTick?: (value: number) => string;
  /** The ends of a scale, which the axis shows whatever was logged. */
  bounds?: { min: number; max: number };
  /** The values are minutes, so the axis steps by hours. */
  duration?: boolean;
  /** How many make a larger unit, such as 14 for a stone. A long axis steps by whole ones. */
  largerUnit?: number;
}

export interface ChartLine extends Quantity {
  /** Days outside the chart's span are ignored. */
  values: DailySeries;
  /** A `line` breaks at each blank day, a `trend` bridges them, and `dots` are not joined. */
  mark?: 'line' | 'trend' | 'dots';
  dash?: Dash;
  /** What the readout says of a day, where that is not simply the value drawn. */
  describe?: (date: LocalDate) => { value: string | null; note?: string };
}

export interface ChartBand extends DateSpan {
  label: string;
  hue: HueName;
  icon?: IconName;
  /** A line more for the readout, such as an event's note. */
  detail?: string;
}

/** A button in the readout that acts on the chosen day. */
export interface DayAction {
  label: string;
  onPress: (date: LocalDate) => void;
}

export interface TimeChartProps {
  span: DateSpan;
  lines: readonly ChartLine[];
  /** One axis for all the lines, labelled as the first. Otherwise each has its own. */
  sharedAxis?: boolean;
  /** A dashed rule on the first line's axis. */
  target?: { value: number; label: string };
  bands?: readonly ChartBand[];
  dayAction?: DayAction;
}

export interface SparklineProps {
  values: DailySeries;
  span: DateSpan;
  hue: HueName;
  /** Joins the values across blank days. */
  bridgeGaps?: boolean;
  width?: number;
  height?: number;
}

export interface ScatterChartProps {
  /** What a screen reader says. */
  summary: string;
  points: readonly { x: number; y: number }[];
  x: Quantity;
  y: Quantity;
  /** Dashed rules at the mean of `y`, for the points under an `x` threshold and for the rest. */
  means: { threshold: number; below: number; above: number };
}
