import type { HueName, IconName } from '@/constants/theme';
import type { UnitSystem } from '@/core/schemas';
import {
  BASELINE_MIN_VALUES,
  paceFrom,
  paceIn,
  type GymSession,
  type IntervalRun,
  type Reading,
  type Session,
  type SteadyRun,
  type ThatDay,
} from '@/core/workouts';
import { durationText } from '@/services/format';
import { i18n } from '@/services/i18n';

import { gapText, hrvText, paceText, percentText } from './figure-text';

/** One finding, in a line and a note. */
export interface Verdict {
  icon: IconName;
  hue: HueName;
  title: string;
  note?: string;
}

export function onTargetText({ type, target }: IntervalRun | SteadyRun): string | null {
  const key = type === 'intervals' ? 'workouts.verdict.reps' : 'workouts.verdict.splits';
  return target && i18n.t(key, { hit: target.hit, count: target.of });
}

export function baselineText(
  { baseline, baselineDays }: Reading,
  format: (value: number) => string,
): string {
  if (!baseline)
    return i18n.t('workouts.day.noBaseline', { days: baselineDays, needed: BASELINE_MIN_VALUES });
  // From the rounded figures, so that the sentence adds up as it is read.
  const gap = Math.round(baseline.mean + baseline.difference) - Math.round(baseline.mean);
  return i18n.t(`workouts.day.${gap === 0 ? 'usual' : baseline.standing}`, {
    gap: format(Math.abs(gap)),
    usual: format(baseline.mean),
  });
}

function intervalLines(run: IntervalRun, units: UnitSystem) {
  const { paceSPerKm } = run.work;
  const fade = run.pacing?.fadeSPerKm ?? 0;
  const trend = paceIn(units, Math.abs(fade)) === 0 ? 'held' : fade > 0 ? 'faded' : 'quickened';
  return [
    paceSPerKm && i18n.t('workouts.verdict.repPace', { pace: paceText(paceSPerKm, units) }),
    run.pacing && i18n.t(`workouts.verdict.${trend}`, { gap: gapText(fade, units) }),
  ];
}

function steadyLines({ halves, driftPct }: SteadyRun, units: UnitSystem) {
  const [first, second] = (halves ?? []).map((half) => half.paceSPerKm);
  if (!first || !second) return [];
  const gap = paceIn(units, second) - paceIn(units, first);
  const trend = gap === 0 ? 'evenHalves' : gap > 0 ? 'slowerHalf' : 'fasterHalf';
  return [
    i18n.t(`workouts.verdict.${trend}`, { gap: gapText(paceFrom(units, gap), units) }),
    driftPct !== null && i18n.t('workouts.verdict.drift', { percent: percentText(driftPct) }),
  ];
}

/** How a run went: against its target if it has one, then its pacing. */
export function runVerdict(session: Session, units: UnitSystem): Verdict | null {
  if (session.type !== 'intervals' && session.type !== 'steady') return null;
  const [title, ...notes] = [
    onTargetText(session),
    ...(session.type === 'intervals' ? intervalLines(session, units) : steadyLines(session, units)),
  ].filter((line) => typeof line === 'string');
  if (!title) return null;
  const icon = session.target ? 'locate' : 'speedometer';
  return { icon, hue: 'action', title, note: notes.join('\n') || undefined };
}

export function recordsVerdict({ exercises }: GymSession): Verdict | null {
  const names = exercises.filter(({ records }) => records.length > 0).map(({ name }) => name);
  if (names.length === 0) return null;
  const title = i18n.t('workouts.verdict.records', { count: names.length });
  return { icon: 'trophy', hue: 'energy', title, note: names.join(', ') };
}

/** The night before: always its sleep, and whatever else about that day was out of the ordinary. */
export function dayVerdicts({ sleep, hrv, ill }: ThatDay): Verdict[] {
  const verdicts: Verdict[] = [
    {
      icon: 'moon',
      hue: 'sleep',
      title: sleep
        ? i18n.t('workouts.verdict.slept', { time: durationText(sleep.value) })
        : i18n.t('workouts.verdict.noSleep'),
      note: sleep ? baselineText(sleep, durationText) : undefined,
    },
  ];
  if (hrv?.baseline && hrv.baseline.standing !== 'usual') {
    const title = i18n.t('workouts.verdict.hrv', { value: hrvText(hrv.value) });
    verdicts.push({ icon: 'pulse', hue: 'teal', title, note: baselineText(hrv, hrvText) });
  }
  if (ill)
    verdicts.push({ icon: 'thermometer', hue: 'caution', title: i18n.t('workouts.verdict.ill') });
  return verdicts;
}
