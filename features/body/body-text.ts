import { daysBetween, type LocalDate } from '@/core/dates';
import {
  FEET_AND_INCHES,
  inUnit,
  roundTo,
  splitAmount,
  STONES_AND_POUNDS,
  type Amount,
  type Compound,
} from '@/core/units';
import { dateText, numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

import type { BodyType } from './body-types';

export interface Figure {
  text: string;
  unit: string;
}

export function compoundOf({ id }: BodyType, unit: string): Compound | null {
  if (unit === 'st') return STONES_AND_POUNDS;
  return id === 'height' && unit === 'in' ? FEET_AND_INCHES : null;
}

/** The decimals of a figure that was converted or computed. */
export const decimalsFor = (value: number): number => (Math.abs(value) < 10 ? 2 : 1);

/** An amount as it is written in a unit. In the unit it was typed in, it keeps its own digits. */
export function figuresOf(type: BodyType, amount: Amount, wanted: string, typed = true): Figure[] {
  const { value, unit } = inUnit(amount, wanted);
  const extra = Number(typed && amount.unit === unit);
  const compound = compoundOf(type, unit);
  if (!compound) return [{ text: numberText(value, decimalsFor(value) + extra), unit }];
  const [major, minor] = splitAmount(value, compound, 1 + extra);
  return [
    { text: numberText(major), unit: compound.major },
    { text: numberText(minor, 2), unit: compound.minor },
  ];
}

const joined = (figures: Figure[]) =>
  figures
    .map(({ text, unit }) =>
      unit
        ? i18n.t(unit === '%' ? 'body.percent' : 'common.withUnit', { value: text, unit })
        : text,
    )
    // "16 st 10 lb" may break after the stones, and nowhere else.
    .map((figure) => (figures.length > 1 ? figure.replace(' ', '\u00a0') : figure))
    .join(' ');

/** A reading or a target. */
export const amountText = (type: BodyType, amount: Amount, unit = type.shownUnit): string =>
  joined(figuresOf(type, amount, unit));

/** A computed value, such as a trend, in the type's `unit`. */
export const valueFigures = (type: BodyType, value: number): Figure[] =>
  figuresOf(type, { value, unit: type.unit }, type.shownUnit, false);

export function valueText(type: BodyType, value: number): string {
  const figures = valueFigures(type, Math.abs(value));
  const text = joined(figures[0]?.text === numberText(0) ? figures.slice(-1) : figures);
  return roundTo(value, 2) < 0 ? i18n.t('body.minus', { text }) : text;
}

/** How a chart names and writes a type's values. */
export function quantityOf(type: BodyType) {
  // "11 st 4" fits an axis where "11 st 4 lb" does not.
  const withoutLastUnit = (value: number) =>
    valueFigures(type, value)
      .flatMap(({ text, unit }) => [text, unit])
      .slice(0, -1)
      .join(' ');
  const compound = compoundOf(type, type.shownUnit);
  return {
    name: type.name,
    hue: type.hue,
    format: (value: number) => valueText(type, value),
    formatTick: compound ? withoutLastUnit : undefined,
    largerUnit: compound?.minorPerMajor,
  };
}

/** The size of a difference, in the type's `unit`. */
export const distanceText = (
  { unit }: BodyType,
  distance: number,
  decimals = distance < 0.1 ? 2 : 1,
): string =>
  joined([
    { text: numberText(distance, decimals), unit: unit === '%' ? i18n.t('body.points') : unit },
  ]);

/** "+0.4 kg", "−1.2 cm" */
export function changeText(type: BodyType, difference: number, decimals?: number): string {
  const text = distanceText(type, Math.abs(difference), decimals);
  if (Math.abs(difference) < 0.005) return text;
  return i18n.t(difference > 0 ? 'body.plus' : 'body.minus', { text });
}

const YEARLESS_DAYS = 183;

/** "4 Jan", with its year once that is no longer obvious. */
export const shortDate = (date: LocalDate, today: LocalDate): string =>
  dateText(date, daysBetween(date, today) > YEARLESS_DAYS ? 'withYear' : 'short');
