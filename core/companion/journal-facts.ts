import { WINDOW_DAYS } from '@/core/chat';
import { groupBy } from '@/core/collections';
import { addDays, datesIn, spanEnding, type DailySeries, type LocalDate } from '@/core/dates';
import { startingOn, streakOf, habitStart } from '@/core/habits';
import { emotionsOf } from '@/core/metrics';
import { MIN_PAIRED_DAYS, readPairs, strongestPatterns, type Pattern } from '@/core/patterns';
import { lastFinishedDay, meanOf, seriesWithin, WEEK_DAYS, weekOverWeek } from '@/core/trends';

import type { JournalWindow } from './journal';
import type { Topic } from './topics';
import { counted, day, days, difference, listed, percent, quoted } from './wording';

const MOST_PATTERNS = 12;

/** The topics to describe, and the days that averages and patterns leave out. */
export interface Scope {
  window: JournalWindow;
  topics: readonly Topic[];
  excluded: ReadonlySet<LocalDate>;
}

const lastCounted = ({ unfinishedToday }: Topic, { window: { today } }: Scope) =>
  lastFinishedDay(today, today, unfinishedToday);

const countedDays = (topic: Topic, scope: Scope): DailySeries =>
  seriesWithin(
    topic.values,
    { from: scope.window.span.from, to: lastCounted(topic, scope) },
    scope.excluded,
  );

function weekText(topic: Topic, scope: Scope): string {
  const change = weekOverWeek(topic.values, lastCounted(topic, scope), scope.excluded);
  if (!change) return 'Too few days to compare the last two weeks.';
  const { current, previous, changePct, steady } = change;
  const size = difference(current - previous, topic.format, ['higher', 'lower', 'a slight change']);
  const verdict = steady ? 'steady' : listed([size, changePct && percent(Math.abs(changePct))]);
  const weeks = `Last week ${topic.format(current)}, the week before ${topic.format(previous)}`;
  return topic.group === 'habit' ? `${weeks}.` : `${weeks} (${verdict}).`;
}

function habitText(topic: Topic, values: number[], { window }: Scope): string {
  const { habits, checks, span, today } = window;
  const done = values.filter(Boolean).length;
  const share = `done on ${done} of ${counted(values.length, 'scheduled day')} (${percent((100 * done) / values.length)}).`;
  const habit = habits.find(({ id }) => topic.id.endsWith(id));
  if (!habit?.active) return share;
  const beganEarlier = habitStart(habit) < span.from;
  const streak = streakOf(beganEarlier ? startingOn(habit, span.from) : habit, checks, today);
  return `${share} Streak ${beganEarlier && !streak.missedOn ? 'at least ' : ''}${streak.length}.`;
}

function trainingText({ values, format }: Topic, { window: { today } }: Scope): string {
  const sum = (series: DailySeries) => [...series.values()].reduce((a, b) => a + b, 0);
  const weeks = Array.from({ length: Math.floor(WINDOW_DAYS / WEEK_DAYS) }, (_, back) => {
    const week = seriesWithin(values, spanEnding(addDays(today, -back * WEEK_DAYS), WEEK_DAYS));
    return week.size > 0 ? format(sum(week)) : 'none';
  });
  return `${format(sum(values))} in all, on ${counted(values.size, 'day')}. Totals for each 7 days, going back from today: ${weeks.join('; ')}.`;
}

function summaryText(topic: Topic, scope: Scope): string {
  if (topic.group === 'training') return trainingText(topic, scope);
  const values = [...countedDays(topic, scope).values()];
  const mean = meanOf(values);
  if (mean === null) return 'no finished day counts yet.';
  const { format } = topic;
  const overall =
    topic.group === 'habit'
      ? habitText(topic, values, scope)
      : `mean ${format(mean)} over ${counted(values.length, 'day')}, lowest ${format(Math.min(...values))}, highest ${format(Math.max(...values))}.`;
  return `${overall} ${weekText(topic, scope)}`;
}

export const summaryFacts = (scope: Scope): string[] =>
  scope.topics.map((topic) => `${topic.name}: ${summaryText(topic, scope)}`);

function patternText({ lagDays, evidence }: Pattern, a: Topic, b: Topic): string {
  const { threshold, higher, lower } = evidence;
  const [high, low] =
    a.group === 'habit' ? ['done', 'missed'] : [`${a.format(threshold)} or more`, 'less'];
  const when = lagDays === 1 ? 'the day after' : 'on days when';
  return `${b.name} averaged ${b.format(higher.mean)} ${when} ${a.name} was ${high} (${counted(higher.days, 'day')}), and ${b.format(lower.mean)} ${when} it was ${low} (${counted(lower.days, 'day')}).`;
}

const seriesById = (scope: Scope) =>
  Object.fromEntries(scope.topics.map((topic) => [topic.id, countedDays(topic, scope)]));

function ofPair(
  { topics }: Scope,
  pair: { a: string; b: string },
  describe: (a: Topic, b: Topic) => string | string[],
) {
  const [a, b] = [pair.a, pair.b].map((id) => topics.find((topic) => topic.id === id));
  return a && b ? [describe(a, b)].flat() : [];
}

/** Training time goes with distance, and waist with weight, for everyone. */
const isObvious = (a: Topic, b: Topic) =>
  a.group === b.group && ['training', 'body'].includes(a.group);

export function journalPatternFacts(scope: Scope): string[] {
  const lines: string[] = [];
  for (const pattern of strongestPatterns(seriesById(scope))) {
    lines.push(
      ...ofPair(scope, pattern, (a, b) => (isObvious(a, b) ? [] : [patternText(pattern, a, b)])),
    );
    if (lines.length === MOST_PATTERNS) break;
  }
  return lines.length > 0
    ? lines
    : [`No clear day-to-day pattern. One needs at least ${MIN_PAIRED_DAYS} days with both logged.`];
}

/** Every pair of a chart, by the same test as the chart's own readings. */
export const overlayPatternFacts = (scope: Scope): string[] =>
  readPairs(seriesById(scope)).flatMap((reading) =>
    ofPair(scope, reading, (a, b) => {
      if (reading.state === 'found') return reading.patterns.map((one) => patternText(one, a, b));
      const pair = `${a.name} and ${b.name}`;
      if (reading.state === 'tooSteady') return `${pair}: one varies too little to compare.`;
      return reading.state === 'tooFewDays'
        ? `${pair}: not enough days with both yet (${reading.days} of ${MIN_PAIRED_DAYS}).`
        : `${pair}: no clear day-to-day pattern in ${counted(reading.days, 'day')}.`;
    }),
  );

const EVENT_NAMES = { illness: 'Ill', travel: 'Travelling', other: 'Another event' };

export const eventFacts = ({ window: { events } }: Scope): string[] =>
  [...events]
    .sort((a, b) => b.startDate.localeCompare(a.startDate))
    .map(({ type, startDate: from, endDate: to }) => `${EVENT_NAMES[type]}: ${days({ from, to })}`);

export function dailyFacts({ window: { span, entries, workouts }, topics }: Scope): string[] {
  const withTraining = topics.some(({ group }) => group === 'training');
  const training = groupBy(withTraining ? workouts : [], ({ date }) => date);
  const withMood = topics.some(({ id }) => id === 'metric:mood');
  const feelings = groupBy(
    entries.filter(({ emotions }) => withMood && emotions?.length),
    ({ date }) => date,
  );
  const valueText = ({ name, group, format }: Topic, value: number | undefined) =>
    value !== undefined &&
    `${name} ${group === 'habit' ? (value ? 'done' : 'missed') : format(value)}`;

  return datesIn(span)
    .reverse()
    .flatMap((date) => {
      const felt = listed(emotionsOf(feelings.get(date) ?? []).map(quoted));
      const values = topics.map((topic) => valueText(topic, topic.values.get(date)));
      const sports = listed([...new Set(training.get(date)?.map(({ sport }) => sport))]);
      const line = listed([...values, sports && `Sports ${sports}`, felt && `Felt ${felt}`], '; ');
      return line ? `${day(date)}: ${line}` : [];
    });
}
