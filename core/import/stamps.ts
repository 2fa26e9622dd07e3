import dayjs from 'dayjs';

import { localDateOf, type LocalDate } from '@/core/dates';

import { plainText } from './words';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as a file writes it. */
export interface Stamp {
  /** The date, or for one such as 02/04/2026, what it means in each order that gives a real day. */
  day: LocalDate | Partial<Record<DateOrder, LocalDate>>;
  /** HH:mm:ss */
  time: string | null;
  utc: boolean;
}

export interface Moment {
  date: LocalDate;
  time: string | null;
  /** The date and time as written, which unlike the others is the same in every time zone. */
  written: string;
  /** It is when something began, such as a night's sleep. */
  isStart?: boolean;
}

/** How months begin in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz|maa|mrt)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const LONGEST_STAMP = 64;
const CLOCK = String.raw`(\d{1,2})(?::(\d\d)(?::(\d\d)(?:[.,]\d+)?)?|(?= ?[ap]\.?m)) ?(?:([ap])\.? ?m\.?|uhr)?`;
const TIME = new RegExp(`^${CLOCK}$`);
const TIME_AT_END = new RegExp(
  String.raw`(?:,? (?:at )?|t)${CLOCK} ?(z|utc|gmt)? ?([+-]\d\d(?::?\d\d)?)?$`,
);
/** In English, German, French and Spanish. */
const WEEKDAYS = [
  '(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*',
  'mo|di|mi|do|fr|sa|so|(?:diens|donners|frei|sams|sonn)tag|mittwoch',
  '(?:lun|mar|mer(?:cre)?|jeu|ven(?:dre)?|same?)(?:di)?|dim(?:anche)?',
  'lunes|martes|mie(?:rcoles)?|jue(?:ves)?|vie(?:rnes)?|sab(?:ado)?|dom(?:ingo)?',
];
const WEEKDAY = new RegExp(String.raw`^(?:${WEEKDAYS.join('|')})\.?,? `);
const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const NUMERIC = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME =
  /^(\d{1,2})(?:st|nd|rd|th|\.)?[-/ ]?(?:de |of )?([a-z]{3,10})\.?,?[-/ ]?(?:de )?(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,10})\.?[-/ ](\d{1,2})(?:st|nd|rd|th)?(?:, ?|[-/ ])(\d{4}|\d\d)$/;

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

function realDay(year = '', month = '', day = ''): LocalDate | undefined {
  const fullYear = Number(year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year);
  const check = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  const exists = check.getUTCMonth() === Number(month) - 1 && fullYear > 1900 && fullYear < 2199;
  return exists ? `${fullYear}-${twoDigits(month)}-${twoDigits(day)}` : undefined;
}

const monthNamed = (name = '') => String(MONTHS.findIndex((start) => start.test(name)) + 1);

function parseDay(text: string): Stamp['day'] | undefined {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return realDay(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, first = '', mark, second, last = ''] = NUMERIC.exec(text) ?? [];
  if (mark) {
    const yearMayLead = first.length === 2 && last.length === 2 && mark !== '.';
    const dmy = realDay(last, second, first);
    const mdy = realDay(last, first, second);
    const ymd = yearMayLead ? realDay(first, second, last) : undefined;
    return (dmy ?? mdy ?? ymd) && { dmy, mdy, ymd };
  }

  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return realDay(dayFirst[3], monthNamed(dayFirst[2]), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(text);
  return nameFirst ? realDay(nameFirst[3], monthNamed(nameFirst[1]), nameFirst[2]) : undefined;
}

function clockTime([, hours, minutes = '00', seconds = '00', half]: RegExpExecArray) {
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const exists = Number(hours) < 24 && minutes < '60' && seconds < '60';
  return exists ? `${twoDigits(hour)}:${minutes}:${seconds}` : null;
}

export function parseTime(cell: string): string | null {
  const match = cell.length <= LONGEST_STAMP && TIME.exec(plainText(cell));
  return match ? clockTime(match) : null;
}

export function parseStamp(cell: string): Stamp | null {
  if (cell.length < 6 || cell.length > LONGEST_STAMP) return null;
  const text = plainText(cell);
  const clock = TIME_AT_END.exec(text);
  const date = text.slice(0, clock?.index);
  // "Mar" is a Tuesday in French and Spanish, and a month in English.
  const day = parseDay(date) ?? (WEEKDAY.test(date) && parseDay(date.replace(WEEKDAY, '')));
  const time = clock && clockTime(clock);
  if (!day || (clock && !time)) return null;
  return { day, time, utc: Boolean(clock?.[5] && !clock[6]) };
}

/**
 * A time with an offset is the writer's own clock, so its date stands. One in UTC says nothing of
 * where the writer was, and is read in this device's zone.
 */
export function momentOf({ day, time, utc }: Stamp, order: DateOrder | null): Moment | null {
  const date = typeof day === 'string' ? day : order && day[order];
  if (!date) return null;
  const written = time ? `${date}T${time}` : date;
  if (!utc) return { date, time, written };
  const instant = Date.parse(`${written}Z`);
  return { date: localDateOf(instant), time: dayjs(instant).format('HH:mm:ss'), written };
}
