import type { Turn } from '@/core/chat';

import type { Briefing } from './briefing';
import { checkReply, type CheckedReply } from './check-reply';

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

/** A file's figures are not the journal's, so they are marked like any other that is not. */
export const checkAnswer = (reply: string, briefing: Briefing, question = ''): CheckedReply =>
  checkReply(
    reply,
    [{ text: factsText(briefing) }, ...briefing.turns, { text: question }],
    briefing.units,
  );
