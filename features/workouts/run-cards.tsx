import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { StatTiles, type Stat } from '@/components/stat-tiles';
import { Text } from '@/components/text';
import { chunks } from '@/core/collections';
import type { UnitSystem } from '@/core/schemas';
import { paceIn, type IntervalRun, type SteadyRun, type WorkoutDraft } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { i18n } from '@/services/i18n';

import { EffortTable } from './effort-table';
import { bandText, bpmText, gapText, paceText, percentText, signOf } from './figure-text';
import { LapChart } from './lap-chart';

type Run = IntervalRun | SteadyRun;

function intervalStats({ pacing, recoveries }: IntervalRun, units: UnitSystem): Stat[] {
  const stats: Stat[] = [];
  const add = (name: 'evenness' | 'fade' | 'recoveryHr' | 'hrDrop', value: string) =>
    stats.push({
      name: i18n.t(`workouts.run.${name}`),
      value,
      note: i18n.t(`workouts.run.${name}Note`),
    });
  if (pacing) {
    const { spreadSPerKm, fadeSPerKm } = pacing;
    add('evenness', gapText(spreadSPerKm, units));
    add('fade', signOf(paceIn(units, fadeSPerKm)) + gapText(fadeSPerKm, units));
  }
  if (recoveries.avgHr !== null) add('recoveryHr', bpmText(recoveries.avgHr));
  if (recoveries.hrDrop !== null) add('hrDrop', bpmText(recoveries.hrDrop));
  return stats;
}

function steadyStats({ halves, driftPct }: SteadyRun, units: UnitSystem): Stat[] {
  const stats = (halves ?? []).flatMap(({ paceSPerKm, avgHr }, index): Stat[] => {
    const name = i18n.t(index === 0 ? 'workouts.run.firstHalf' : 'workouts.run.secondHalf');
    return paceSPerKm
      ? [{ name, value: paceText(paceSPerKm, units), note: avgHr ? bpmText(avgHr) : undefined }]
      : [];
  });
  if (driftPct === null) return stats;
  const note = i18n.t(driftPct >= 0.05 ? 'workouts.run.driftUp' : 'workouts.run.driftDown');
  return [...stats, { name: i18n.t('workouts.run.drift'), value: percentText(driftPct), note }];
}

function targetText({ target }: Run, units: UnitSystem): string {
  if (!target) return i18n.t('workouts.verdict.noTarget');
  return target.band
    ? i18n.t(`workouts.target.from.${target.from}`, { band: bandText(target.band, units) })
    : i18n.t('workouts.target.varied');
}

/** A run's reps or splits as a chart and a table, and what they add up to. */
export function RunCards({ workout, run }: { workout: WorkoutDraft; run: Run }) {
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const stats = run.type === 'intervals' ? intervalStats(run, units) : steadyStats(run, units);

  return (
    <>
      <Card
        title={t(run.type === 'intervals' ? 'workouts.run.reps' : 'workouts.run.splits')}
        action={
          <Button
            compact
            variant="soft"
            icon="locate"
            label={t(run.target ? 'workouts.target.edit' : 'workouts.target.set')}
            onPress={() => router.push(`/workouts/target?id=${workout.id}&date=${workout.date}`)}
          />
        }
      >
        <Text variant="note" tone="supporting">
          {targetText(run, units)}
        </Text>
        <LapChart segments={run.segments} />
        <EffortTable run={run} />
        {run.type === 'intervals' && (
          <Text variant="small" tone="quiet">
            {t(run.planned ? 'workouts.run.planned' : 'workouts.run.inferred')}
          </Text>
        )}
      </Card>
      {chunks(stats, 2).map((pair, index) => (
        <StatTiles key={index} stats={pair} />
      ))}
    </>
  );
}
