import { groupBy } from '@/core/collections';
import { MIN_PAIRED_DAYS, type PairReading, type Pattern } from '@/core/patterns';
import type { Series } from '@/hooks/series';
import { i18n } from '@/services/i18n';

import { unbroken } from './unbroken';

/** A pattern in words, with the series that it names. */
export interface Reading {
  key: string;
  pattern: Pattern;
  a: Series;
  b: Series;
  headline: string;
  evidence: string;
  timing: string;
  strength: string;
}

/** In fewer days than this, even a strong link often cannot be told from chance. */
const FEW_DAYS = 42;

const strengthOf = (size: number) => (size >= 0.5 ? 'strong' : size >= 0.3 ? 'moderate' : 'slight');

/** Null when the two averages would read the same, which is no evidence to show. */
export function readingOf(pattern: Pattern, series: readonly Series[]): Reading | null {
  const a = series.find(({ id }) => id === pattern.a);
  const b = series.find(({ id }) => id === pattern.b);
  if (!a || !b) return null;

  const { threshold, higher, lower } = pattern.evidence;
  const words = {
    a: a.name,
    b: b.name,
    threshold: unbroken(a.format(threshold)),
    higher: unbroken(b.format(higher.mean)),
    lower: unbroken(b.format(lower.mean)),
    days: pattern.days,
  };
  if (words.higher === words.lower) return null;

  const when = `insight.readings.${pattern.lagDays === 0 ? 'sameDay' : 'nextDay'}` as const;
  return {
    key: `${a.id} ${b.id} ${pattern.lagDays}`,
    pattern,
    a,
    b,
    headline: i18n.t(`${when}.${pattern.strength > 0 ? 'together' : 'opposite'}`, words),
    evidence: i18n.t(`${when}.${a.kind === 'check' ? 'habitEvidence' : 'evidence'}`, words),
    timing: i18n.t(`${when}.label`),
    strength: i18n.t(`insight.readings.strength.${strengthOf(Math.abs(pattern.strength))}`),
  };
}

/** Why some pairs have no reading, said once for all that share a reason. Never "unrelated". */
export function reasonsFor(pairs: readonly PairReading[], series: readonly Series[]) {
  const nameOf = (id: string) => series.find((one) => one.id === id)?.name ?? '';
  const reasons = pairs.map((pair) => {
    const reason = pair.state === 'found' ? 'unclear' : pair.state;
    const words = {
      days: pair.days,
      needed: MIN_PAIRED_DAYS,
      name: pair.state === 'tooSteady' ? nameOf(pair.steady) : '',
    };
    return {
      names: i18n.t('insight.readings.pair', { a: nameOf(pair.a), b: nameOf(pair.b) }),
      title: i18n.t(`insight.readings.${reason}.title`, words),
      text:
        reason === 'unclear' && pair.days < FEW_DAYS
          ? i18n.t('insight.readings.unclear.fewDays')
          : i18n.t(`insight.readings.${reason}.text`, words),
    };
  });
  return [...groupBy(reasons, ({ title, text }) => title + text).values()].flatMap((same) =>
    same
      .slice(0, 1)
      .map((first) => ({ ...first, names: same.map(({ names }) => names).join(' · ') })),
  );
}
