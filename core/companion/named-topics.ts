import { literal } from './figures';

/** As an answer writes a name: "HRV (RMSSD)" as hrv, and the person's own without its quotes. */
const spoken = (name: string) =>
  (/"(.*)"/.exec(name)?.[1] ?? name.replace(/ \(.*/, '')).toLowerCase();

/** Finds the topics that a fact speaks of. "Sleep quality" is no mention of sleep. */
export function topicFinder(names: readonly string[]): (fact: string) => string[] {
  if (names.length === 0) return () => [];
  const longestFirst = [...names].sort((a, b) => b.length - a.length);
  const pattern = new RegExp(longestFirst.map(literal).join('|'), 'giu');
  return (fact) => Array.from(fact.matchAll(pattern), ([name]) => spoken(name));
}

const LINKING_WORDS =
  'was|were|is|are|has|been|averaged?|averaging|mean|rating|score|level|stood|reached|' +
  '(?:rose|fell|dropped) to|of|at|on|an?|about|around|roughly|only|just|today|yesterday';
const LINK = new RegExp(`(?:[ :]+(?:${LINKING_WORDS}))*[ :]+$`);
const LONGEST_LEAD = 120;

/** The topic whose name leads straight to the figure at `at`, as in "your energy averaged 3.8/5". */
export function topicBefore(text: string, at: number, topics: readonly string[]): string | null {
  const lead = text
    .slice(Math.max(0, at - LONGEST_LEAD), at)
    .toLowerCase()
    .replace(LINK, '')
    .replace(/["”]$/, '');
  const named = topics.filter(
    (topic) => lead.endsWith(topic) && !/\p{L}$/u.test(lead.slice(0, -topic.length)),
  );
  return named.sort((a, b) => b.length - a.length)[0] ?? null;
}
