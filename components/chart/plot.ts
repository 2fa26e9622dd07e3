import { daysBetween, type DateSpan } from '@/core/dates';

import { axisFor, type Axis } from './axis';
import type { ChartBand, ChartLine, TimeChartProps } from './chart-types';
import { columnWidth, dayAt, samplesOf, type Frame, type Sample } from './geometry';

export interface PlottedLine extends ChartLine {
  samples: Sample[];
  axis: Axis;
}

export interface PlottedBand extends ChartBand {
  firstDay: number;
  lastDay: number;
}

/** A chart's content in days and values, before it has a size. */
export interface Plot {
  span: DateSpan;
  days: number;
  lines: PlottedLine[];
  /** The lines whose axes are labelled. */
  labelled: PlottedLine[];
  bands: PlottedBand[];
  target: TimeChartProps['target'];
}

export function plotOf({ span, lines, sharedAxis, target, bands = [] }: TimeChartProps): Plot {
  const days = daysBetween(span.from, span.to) + 1;
  const sampled = lines.map((line) => ({ ...line, samples: samplesOf(line.values, span) }));

  const plotted = sampled.map((line, index) => {
    const sharing = sharedAxis ? sampled : [line];
    const values = sharing.flatMap(({ samples }) => samples.map(({ value }) => value));
    if (target && (sharedAxis || index === 0)) values.push(target.value);
    return { ...line, axis: axisFor(values, sharing[0] ?? line) };
  });

  return {
    span,
    days,
    target,
    lines: plotted,
    labelled: sharedAxis
      ? plotted.slice(0, 1)
      : plotted.filter(({ samples }, index) => samples.length > 0 || (target && index === 0)),
    bands: bands
      .map((band) => ({
        ...band,
        firstDay: Math.max(0, daysBetween(span.from, band.from)),
        lastDay: Math.min(days - 1, daysBetween(span.from, band.to)),
      }))
      .filter(({ firstDay, lastDay }) => firstDay <= lastDay)
      .sort((a, b) => a.firstDay - b.firstDay),
  };
}

/** Days narrower than this cannot be pointed at one by one. */
const NARROWEST_DAY = 2;
const REACH = 12;

/** The day that a pointer means. Among narrow days that is the nearest with a value or an event. */
export function pointedDay(x: number, { lines, bands }: Plot, frame: Frame): number {
  const day = dayAt(x, frame);
  const width = columnWidth(frame);
  const inBand = bands.some(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay);
  if (width >= NARROWEST_DAY || inBand) return day;

  let nearest = { day, distance: REACH / width };
  for (const { samples } of lines) {
    for (const sample of samples) {
      const distance = Math.abs(sample.day - day);
      if (distance < nearest.distance) nearest = { day: sample.day, distance };
    }
  }
  return nearest.day;
}

/** Where the cursor rests until it is moved: on the latest value. */
export function restingDay({ lines, days }: Plot): number {
  const latest = lines.flatMap(({ samples }) => samples.at(-1)?.day ?? []);
  return latest.length > 0 ? Math.max(...latest) : days - 1;
}
