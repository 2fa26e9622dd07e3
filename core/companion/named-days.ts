import { addDays, weekdayOf, type LocalDate } from '@/core/dates';
import { WEEK_DAYS } from '@/core/trends';

import { findFigures } from './figures';

const WEEKDAYS = 'Mon Tue(?:s)? Wed(?:nes)? Thu(?:rs)? Fri Sat(?:ur)? Sun'
  .split(' ')
  .map((name) => new RegExp(`\\b${name}(?:day)?\\b`));

// "May" alone keeps its capital, to tell it from the verb.
const MONTHS = (
  'Jan(?:uary)? Feb(?:ruary)? Mar(?:ch)? Apr(?:il)? May June? July? Aug(?:ust)? ' +
  'Sep(?:t|tember)? Oct(?:ober)? Nov(?:ember)? Dec(?:ember)?'
)
  .split(' ')
  .map((name) => {
    const ordinal = String.raw`\b(\d\d?)(?:st|nd|rd|th)?\b`;
    const date = String.raw`(?:${ordinal}\.?\s(?:of )?)?\b${name}\b(?:\.?\s${ordinal})?`;
    return new RegExp(date, name === 'May' ? 'g' : 'gi');
  });

const ISO_DATE = /\d{4}-\d\d-\d\d/g;
/** "14 days" and "zone 2" name no day of a month. */
const COUNT = /\d+[ -](?:day|night|week|session|rep|set|time)s?\b|\b(?:zone|rep|set|split) \d+/gi;

function withoutFigures(text: string, ownUnits: readonly string[]): string {
  const letters = text.split('');
  for (const figure of findFigures(text, ownUnits)) {
    letters.fill('#', figure.at, figure.at + figure.text.length);
  }
  return letters.join('');
}

/** The days that a text may speak of: the last week, which goes without saying, and those it names. */
export function namedDays(
  text: string,
  today: LocalDate,
  ownUnits: readonly string[] = [],
): (date: LocalDate) => boolean {
  let rest = withoutFigures(text.replace(ISO_DATE, '#'), ownUnits);
  // For each month its named days, with 0 for the month as a whole.
  const inMonths = MONTHS.map((pattern) => {
    const days = [...rest.matchAll(pattern)].map((match) => Number(match[1] ?? match[2] ?? 0));
    rest = rest.replace(pattern, '#');
    return days;
  });
  // "The 5th", "5. Dezember" and "5 de enero" all have the number, so it stands for any month.
  const inAnyMonth =
    rest
      .replace(COUNT, '#')
      .match(/(?<!\d)\d\d?(?!\d)/g)
      ?.map(Number) ?? [];

  return (date) => {
    const day = Number(date.slice(8));
    const inMonth = inMonths[Number(date.slice(5, 7)) - 1] ?? [];
    const weeksBack = WEEKDAYS[weekdayOf(date) - 1]?.test(text) ? 2 : 1;
    return (
      date >= addDays(today, -weeksBack * WEEK_DAYS) ||
      text.includes(date) ||
      inMonth.includes(0) ||
      inMonth.includes(day) ||
      inAnyMonth.includes(day)
    );
  };
}
