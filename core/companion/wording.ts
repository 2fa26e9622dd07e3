import { weekdayOf, type DateSpan, type LocalDate } from '@/core/dates';
import type { UnitSystem } from '@/core/schemas';
import { defaultUnit, inUnit, roundTo } from '@/core/units';
import { clockText, paceIn, paceUnitM } from '@/core/workouts';

// Every figure is written with its unit, which is how the check of a reply finds it again.

/** The person's own words, on one line and unable to close a tag, so that they stay data. */
export const quoted = (text: string): string => JSON.stringify(text).replaceAll('</', '<\\/');

/** Joins the parts that are there. */
export const listed = (parts: readonly unknown[], separator = ', '): string =>
  parts.filter(Boolean).join(separator);

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const day = (date: LocalDate): string => `${WEEKDAYS[weekdayOf(date) - 1]} ${date}`;

/** The date of a line that begins with a `day`. */
export const dateOfLine = (line: string): LocalDate => line.slice(4, 14);

export const days = ({ from, to }: DateSpan): string => (from === to ? from : `${from} to ${to}`);

export const number = (value: number): string =>
  String(roundTo(value, Math.abs(value) < 1 ? 2 : Math.abs(value) < 1000 ? 1 : 0));

export const percent = (value: number, decimals = 0): string => `${roundTo(value, decimals)}%`;

export const bpm = (value: number): string => `${Math.round(value)} bpm`;

function twoUnits(total: number, large: string, small: string): string {
  const whole = Math.round(total);
  const [larger, smaller] = [Math.trunc(whole / 60), whole % 60];
  return listed(
    [larger && `${larger} ${large}`, (smaller || !larger) && `${smaller} ${small}`],
    ' ',
  );
}

export const minutes = (total: number): string => twoUnits(total, 'h', 'min');

export const seconds = (total: number): string =>
  total < 3600 ? twoUnits(total, 'min', 's') : minutes(total / 60);

/** "3 bpm higher", or the third word alone where there is no difference to show. */
export function difference(
  value: number,
  format: (size: number) => string,
  [more, less, same]: readonly [string, string, string],
): string {
  const size = format(Math.abs(value));
  return size === format(0) ? same : `${size} ${value > 0 ? more : less}`;
}

/** Distances, paces and weights as a profile reads them. */
export function measuresIn(units: UnitSystem) {
  const long = units === 'imperial' ? 'mi' : 'km';
  return {
    distance: (metres: number) =>
      metres < paceUnitM(units) - 0.5
        ? `${Math.round(metres)} m`
        : `${roundTo(metres / paceUnitM(units), 2)} ${long}`,
    pace: (sPerKm: number) => `${clockText(paceIn(units, sPerKm))}/${long}`,
    paceGap: (sPerKm: number) => `${paceIn(units, sPerKm)} s/${long}`,
    speed: (sPerKm: number) =>
      `${roundTo(3_600_000 / (sPerKm * paceUnitM(units)), 1)} ${long === 'mi' ? 'mph' : 'km/h'}`,
    weight(kg: number) {
      const { value, unit } = inUnit({ value: kg, unit: 'kg' }, defaultUnit('mass', units));
      return `${number(value)} ${unit}`;
    },
  };
}

export type Measures = ReturnType<typeof measuresIn>;
