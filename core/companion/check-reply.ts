import { groupBy } from '@/core/collections';

import { findFigures, type Figure, type Passage, type Quantity } from './figures';

export interface CheckedReply {
  text: string;
  unverified: Passage[];
}

/** A text that was sent. Figures that an earlier reply made up do not vouch for a later one. */
export interface SentText {
  text: string;
  unverified?: readonly Passage[];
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
  const known = groupBy(
    sent.flatMap((source) => sentQuantities(source, ownUnits)),
    ({ dimension }) => dimension,
  );
  const wasSent = ({ readings }: Figure) =>
    readings.some((quoted) => known.get(quoted.dimension)?.some((fact) => roundsTo(fact, quoted)));

  const text = plainText(reply);
  const strays = findFigures(text, ownUnits).filter((figure) => !wasSent(figure));
  // Both ends of a range share one passage.
  const passages = new Map(strays.map((figure) => [figure.at, figure.text]));
  return { text, unverified: [...passages].map(([at, passage]) => ({ at, text: passage })) };
}
