import type { Pattern } from '@/core/patterns';
import type { Series } from '@/hooks/series';
import { i18n } from '@/services/i18n';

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
    threshold: a.format(threshold),
    higher: b.format(higher.mean),
    lower: b.format(lower.mean),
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
