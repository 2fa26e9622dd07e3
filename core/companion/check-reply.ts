import { groupBy } from '@/core/collections';

import { findFigures, type Figure, type Passage, type Quantity } from './figures';
import { topicBefore } from './named-topics';

export interface CheckedReply {
  text: string;
  unverified: Passage[];
}

/** A text that was sent. Figures that an earlier reply made up do not vouch for a later one. */
interface SentText {
  text: string;
  unverified?: readonly Passage[];
  /** The topics that it speaks of. With none, its figures can be anything's. */
  topics?: readonly string[];
}

const MAX_REPLY_LENGTH = 20_000;
const MOST_ROUNDING = 0.05;

/** Models write Markdown whatever they are told, and it could part a number from its unit. */
export const plainText = (reply: string) =>
  reply
    .slice(0, MAX_REPLY_LENGTH)
    .replace(/[\0\ud800-\udfff]|\*\*|^#{1,6} /gmu, '')
    .replace(/^( {0,8})[*-] /gm, '$1• ')
    .trim();

function sentQuantities(
  { text, unverified = [] }: SentText,
  ownUnits: readonly string[],
): Quantity[] {
  return findFigures(text, ownUnits)
    .filter((figure) => !unverified.some(({ at }) => at === figure.at))
    .flatMap(({ readings }) => readings)
    .flatMap((reading) =>
      // A runner drops the "/km", so "4:38" and "4 s slow" are fair ways to quote a pace.
      reading.seconds === undefined
        ? reading
        : [reading, { ...reading, dimension: 'time', value: reading.seconds }],
    );
}

/** 6 h 48 min may be called 7 hours, but 1.5 litres may not be called 2. */
const roundsTo = (fact: Quantity, { value, step }: Quantity) =>
  Math.abs(fact.value - value) <= Math.min(step * 0.500001, fact.value * MOST_ROUNDING);

/** Marks each figure of a reply that is not one that was sent, converted or rounded. */
export function checkReply(
  reply: string,
  sent: readonly SentText[],
  ownUnits: readonly string[] = [],
): CheckedReply {
  const text = plainText(reply);
  const known = groupBy(
    sent.flatMap(({ topics = [], ...source }) =>
      sentQuantities(source, ownUnits).map((quantity) => ({ ...quantity, topics })),
    ),
    ({ dimension }) => dimension,
  );
  const allTopics = [...new Set(sent.flatMap(({ topics = [] }) => topics))];

  /** A figure that is given as energy is not vouched for by the same figure for mood. */
  function factsFor(topic: string | null, dimension: string) {
    const facts = known.get(dimension) ?? [];
    // "Heart rate" may be short for the resting one.
    const isMeant = (name: string) => topic !== null && name.includes(topic);
    // In "mood after good sleep was 4/5", sleep has no such figure and so is not meant.
    const hasSuch = facts.some(({ topics }) => topics.length > 0 && topics.every(isMeant));
    return facts.filter(({ topics }) => !hasSuch || topics.length === 0 || topics.some(isMeant));
  }

  function wasSent({ at, readings }: Figure) {
    const topic = topicBefore(text, at, allTopics);
    return readings.some((quoted) =>
      factsFor(topic, quoted.dimension).some((fact) => roundsTo(fact, quoted)),
    );
  }

  const strays = findFigures(text, ownUnits).filter((figure) => !wasSent(figure));
  // Both ends of a range share one passage.
  const passages = new Map(strays.map((figure) => [figure.at, figure.text]));
  return { text, unverified: [...passages].map(([at, passage]) => ({ at, text: passage })) };
}
