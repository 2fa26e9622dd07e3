import { useTranslation } from 'react-i18next';

import { TimeChart, type ChartLine } from '@/components/chart';
import type { DailySeries, LocalDate } from '@/core/dates';
import { observedSpan } from '@/core/experiments';
import { scaleBounds, shownUnit } from '@/core/metrics';
import { metricLook, metricName, metricValueText } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';

import type { ExperimentWithMetrics } from './use-experiments';

interface Props extends Omit<ExperimentWithMetrics, 'metric'> {
  /** In the unit that entries have. */
  values: DailySeries;
  sick: ReadonlySet<LocalDate>;
}

export function OutcomeChart({ experiment, outcome, values, sick }: Props) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { size } = shownUnit(outcome, unitSystem);
  const { hue } = metricLook(outcome);
  const span = observedSpan(experiment);
  const text = (stored: number) => metricValueText(outcome, stored, unitSystem);

  const line: ChartLine = {
    name: metricName(outcome),
    hue,
    bounds: scaleBounds(outcome),
    duration: outcome.kind === 'duration',
    values: new Map(Array.from(values, ([date, value]) => [date, value / size])),
    format: (shown) => text(shown * size),
    describe(date) {
      const value = values.get(date);
      return {
        value: value === undefined ? null : text(value),
        note: sick.has(date) ? t('experiments.result.sickDay') : undefined,
      };
    },
  };
  const target = {
    value: experiment.target / size,
    label: t('experiments.result.target', { value: text(experiment.target) }),
  };

  return (
    <TimeChart
      span={span}
      lines={[line]}
      bands={[
        {
          ...span,
          from: experiment.startDate,
          label: t('experiments.result.during'),
          hue,
          icon: 'flask',
        },
      ]}
      target={outcome.id === experiment.metricId ? target : undefined}
    />
  );
}
