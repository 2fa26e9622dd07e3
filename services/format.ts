import dayjs from 'dayjs';

import { daysBetween, type DateSpan, type LocalDate } from '@/core/dates';
import { formatNumber, parseNumber } from '@/core/units';

import { deviceLocale, i18n } from './i18n';

export const numberText = (value: number, maxDecimals?: number): string =>
  formatNumber(value, deviceLocale.languageTag, maxDecimals);

export const readNumber = (text: string): number | null =>
  parseNumber(text, deviceLocale.languageTag);

/** "7 h 30 min" */
export function durationText(totalMinutes: number): string {
  const rounded = Math.round(totalMinutes);
  const [hours, minutes] = [Math.trunc(rounded / 60), rounded % 60];
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  return i18n.t(minutes === 0 ? 'common.duration.hours' : 'common.duration.both', {
    hours,
    minutes,
  });
}

type DateStyle = 'short' | 'withYear' | 'withWeekday' | 'full' | 'month' | 'weekday' | 'time';

/** A day or an instant, in one of the patterns under `common.dateFormats`. */
export const dateText = (date: LocalDate | number, style: DateStyle = 'short'): string =>
  dayjs(date).format(i18n.t(`common.dateFormats.${style}`));

const sameYear = (a: LocalDate, b: LocalDate) => a.slice(0, 4) === b.slice(0, 4);

/** "Today", "Yesterday", "Mon, 4 Jan", or with its year if that is another. */
export function dayText(date: LocalDate, today: LocalDate): string {
  const age = daysBetween(date, today);
  if (age === 0 || age === 1) return i18n.t(age === 0 ? 'common.today' : 'common.yesterday');
  return dateText(date, sameYear(date, today) ? 'withWeekday' : 'withYear');
}

/** "4 Jan – 7 Jan", with years unless all of it is in this one. */
export function spanText({ from, to }: DateSpan, today: LocalDate): string {
  const end = dateText(to, sameYear(to, today) && sameYear(from, to) ? 'short' : 'withYear');
  const start = dateText(from, sameYear(from, to) ? 'short' : 'withYear');
  return from === to ? end : i18n.t('common.span', { from: start, to: end });
}
