import type { Turn } from '@/core/chat';
import { groupBy } from '@/core/collections';

import type { Briefing } from './briefing';
import { checkReply, plainText, type CheckedReply } from './check-reply';
import { namedDays } from './named-days';
import { topicFinder } from './named-topics';
import { dateOfLine } from './wording';

export interface Prompt {
  system: string;
  turns: Turn[];
  question: string;
}

const factsText = ({ facts }: Briefing) =>
  facts.map(({ title, lines }) => [`## ${title}`, ...lines].join('\n')).join('\n\n');

export const promptFor = (briefing: Briefing, question = briefing.task ?? ''): Prompt => ({
  system: `${briefing.instructions.join('\n')}\n\n<journal>\n${factsText(briefing)}\n</journal>`,
  turns: briefing.turns,
  question,
});

/** A text file, inside a tag that nothing in it can close. */
export const attachedText = (text: string): string =>
  `<attachment>\n${text.replace(/<\/(?=\s*attachment)/gi, '<\\/')}\n</attachment>`;

/**
 * A file's figures are not the journal's, so they are marked like any other that is not. Ninety
 * days hold nearly every likely figure somewhere, so a day vouches only when it is spoken of.
 */
export function checkAnswer(reply: string, briefing: Briefing, question = ''): CheckedReply {
  const { facts, turns, today, units, names } = briefing;
  const exchange = [...turns.slice(-2).map(({ text }) => text), question, plainText(reply)];
  const isNamed = namedDays(exchange.join('\n\n'), today, units);
  const clauses = facts.flatMap(({ lines, byDay }) =>
    byDay ? lines.flatMap((line) => (isNamed(dateOfLine(line)) ? line.split('; ') : [])) : lines,
  );
  const topicsIn = topicFinder(names);
  const vouching = [...groupBy(clauses, (clause) => topicsIn(clause).join('\n')).values()].map(
    (alike) => ({ text: alike.join('\n'), topics: topicsIn(alike[0] ?? '') }),
  );
  return checkReply(reply, [...vouching, ...turns, { text: question }], units);
}
