import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Inset } from '@/components/card';
import { Row } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import { EmptyState } from '@/components/notice';
import { Text } from '@/components/text';
import { sickDays } from '@/core/events';
import {
  beforeAndDuring,
  MIN_DAYS_PER_SIDE,
  observedSpan,
  type BeforeAndDuring,
} from '@/core/experiments';
import { dailySeries, type EntryDraft, type MetricDef } from '@/core/metrics';
import { seriesWithin } from '@/core/trends';
import { metricLook, metricName, metricValueText, roundedAsShown } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

import { OutcomeChart } from './outcome-chart';
import type { ExperimentWithMetrics } from './use-experiments';

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { flexGrow: 1, flexBasis: 116, gap: 2, padding: 14 },
});

function Result({ outcome, days, means }: BeforeAndDuring & { outcome: MetricDef }) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  if (!means) {
    return (
      <EmptyState
        title={t('experiments.result.notEnough')}
        text={t('experiments.result.needs', { ...days, needed: MIN_DAYS_PER_SIDE })}
      />
    );
  }

  const text = (value: number) => metricValueText(outcome, value, unitSystem);
  const shown = (side: keyof typeof means) => roundedAsShown(outcome, means[side], unitSystem);
  const change = shown('during') - shown('before');
  const difference = text(Math.abs(change));
  const verdict = change === 0 ? 'same' : change > 0 ? 'higher' : 'lower';
  return (
    <>
      <Row wrap style={styles.sides}>
        {(['before', 'during'] as const).map((side) => (
          <Inset
            key={side}
            accessible
            testID={side}
            hue={side === 'during' ? metricLook(outcome).hue : undefined}
            style={styles.side}
          >
            <Text variant="small">{t(`experiments.result.${side}`)}</Text>
            <Text variant="value">{text(shown(side))}</Text>
            <Text variant="small">{t('experiments.result.meanOf', { days: days[side] })}</Text>
          </Inset>
        ))}
      </Row>
      <Text>{t(`experiments.result.${verdict}`, { name: metricName(outcome), difference })}</Text>
      <Text variant="note" tone="supporting">
        {t('experiments.result.caveat')}
      </Text>
    </>
  );
}

export function ResultCard({
  experiment,
  outcome,
  entries,
}: ExperimentWithMetrics & { entries: readonly EntryDraft[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { rows: events } = useRecords('event');
  const [includeSick, setIncludeSick] = useState(false);

  const span = observedSpan(experiment);
  const sick = sickDays(events, span);
  const values = seriesWithin(dailySeries(outcome, entries), span, includeSick ? undefined : sick);
  // Today's running total would pull the mean down.
  const unfinished = new Set(outcome.aggregation === 'sum' ? [today] : []);

  return (
    <Card title={t('experiments.result.title', { name: metricName(outcome) })}>
      <Result outcome={outcome} {...beforeAndDuring(experiment, values, today, unfinished)} />
      {values.size > 0 && (
        <OutcomeChart experiment={experiment} outcome={outcome} values={values} sick={sick} />
      )}
      {sick.size > 0 && (
        <SwitchRow
          title={t('experiments.result.includeSick')}
          value={includeSick}
          onChange={setIncludeSick}
        />
      )}
    </Card>
  );
}
