import { recentTurns, type Turn } from '@/core/chat';
import type { LocalDate } from '@/core/dates';
import { sickDays } from '@/core/events';

import { INSIGHT_TASK, INSTRUCTIONS } from './instructions';
import { windowOf, type CompanionJournal } from './journal';
import {
  dailyFacts,
  eventFacts,
  journalPatternFacts,
  overlayPatternFacts,
  summaryFacts,
  type Scope,
} from './journal-facts';
import { topicsOf, type Topic } from './topics';
import { counted, day, days, listed } from './wording';
import { workoutFacts } from './workout-facts';

export interface Section {
  title: string;
  lines: string[];
  /** Each line is one day's, and begins with its date. */
  byDay?: true;
}

/** All that goes to the AI provider, apart from the person's question and file. */
export interface Briefing {
  today: LocalDate;
  instructions: string[];
  facts: Section[];
  turns: Turn[];
  /** The question, where it is the app that asks. */
  task: string | null;
  /** Units that the facts use and the person may have made up. */
  units: string[];
  /** What the facts call each metric, measurement and habit. */
  names: string[];
}

export interface Disclosure {
  /** Null where the operator has set none. */
  provider: { host: string; model: string } | null;
  briefing: Briefing;
}

/** Bounds the prompt, and the search for patterns, which tries every pair. */
export const MOST_TOPICS = 40;

function mostLogged(topics: Topic[]): Topic[] {
  const kept = [...topics].sort((a, b) => b.values.size - a.values.size).slice(0, MOST_TOPICS);
  return topics.filter((topic) => kept.includes(topic));
}

function factsOf(scope: Scope, own: { workout?: string[]; patterns: string[]; note?: string }) {
  const { today, span } = scope.window;
  const period = listed(
    [
      `Today is ${day(today)}. These facts cover ${days(span)} and nothing earlier.`,
      "Sleep is dated by the day of waking, and today's totals are unfinished.",
      scope.excluded.size > 0 && 'Means and patterns leave out the days of illness.',
      scope.topics.length === 0 && 'Nothing was logged in this time.',
      own.note,
    ],
    ' ',
  );
  const sections: Section[] = [
    { title: 'Period', lines: [period] },
    { title: 'Linked workout', lines: own.workout ?? [] },
    { title: 'Summary', lines: summaryFacts(scope) },
    { title: 'Patterns', lines: own.patterns },
    { title: 'Events', lines: eventFacts(scope) },
    { title: 'Daily values', lines: dailyFacts(scope), byDay: true },
  ];
  return {
    today,
    instructions: INSTRUCTIONS,
    facts: sections.filter(({ lines }) => lines.length > 0),
    units: [...new Set(scope.topics.flatMap(({ unit }) => unit ?? []))],
    names: scope.topics.map(({ name }) => name),
  };
}

/** For a question in the chat. Null if the linked workout is not one of the window's. */
export function chatBriefing(journal: CompanionJournal, workoutId?: string): Briefing | null {
  const window = windowOf(journal);
  const workout = window.workouts.find(({ id }) => id === workoutId);
  if (workoutId && !workout) return null;

  const all = topicsOf(window);
  const scope = { window, topics: mostLogged(all), excluded: sickDays(window.events, window.span) };
  const leftOut = all.length - scope.topics.length;
  const facts = factsOf(scope, {
    workout: workout && workoutFacts(workout, window),
    patterns: journalPatternFacts(scope),
    note: leftOut > 0 ? `Left out for length: ${counted(leftOut, 'seldom logged item')}.` : '',
  });
  return { ...facts, turns: recentTurns(window.messages), task: null };
}

/** For Insight's card: the chart's series and no others, and none of the conversation. */
export function insightBriefing(
  journal: CompanionJournal,
  chart: { series: readonly string[]; includeSickDays: boolean },
): Briefing {
  const window = windowOf(journal);
  const scope = {
    window,
    topics: topicsOf(window).filter(({ id }) => chart.series.includes(id)),
    excluded: sickDays(chart.includeSickDays ? [] : window.events, window.span),
  };
  const facts = factsOf(scope, { patterns: overlayPatternFacts(scope) });
  return { ...facts, turns: [], task: INSIGHT_TASK };
}
