import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Column, Divider } from '@/components/layout';
import { EmptyState } from '@/components/notice';
import { SPACE } from '@/constants/theme';
import { groupBy } from '@/core/collections';
import type { LocalDate } from '@/core/dates';
import { builtInKeyOf, type BuiltInKey, type MetricDef } from '@/core/metrics';

import { BelowTheFold } from './below-the-fold';
import { MetricCard } from './metric-card';
import { useNarrow } from './use-narrow';

/** Related metrics share a panel, which keeps the page short. */
const PANELS: Record<BuiltInKey, 'night' | 'feelings' | 'intake' | 'readings'> = {
  sleep: 'night',
  sleep_quality: 'night',
  mood: 'feelings',
  energy: 'feelings',
  stress: 'feelings',
  focus: 'feelings',
  pain: 'feelings',
  water: 'intake',
  meals: 'intake',
  caffeine: 'intake',
  alcohol: 'intake',
  steps: 'readings',
  heart_rate: 'readings',
  resting_heart_rate: 'readings',
  hrv_rmssd: 'readings',
  hrv_sdnn: 'readings',
};

const METRICS_IN_FIRST_SCREENFUL = 2;

function panelOf(metric: MetricDef) {
  const key = builtInKeyOf(metric);
  return key ? PANELS[key] : 'custom';
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACE.xxs, gap: 0 },
  narrow: { paddingHorizontal: SPACE.xs },
});

export function DayLog({ date, metrics }: { date: LocalDate; metrics: readonly MetricDef[] }) {
  const { t } = useTranslation();
  const narrow = useNarrow();
  const panels = groupBy(metrics, panelOf);
  const first = [...panels.values()].flat().slice(0, METRICS_IN_FIRST_SCREENFUL);

  if (metrics.length === 0) {
    return (
      <EmptyState
        title={t('today.allOff.title')}
        text={t('today.allOff.text')}
        action={{ label: t('today.allOff.action'), onPress: () => router.push('/metrics') }}
      />
    );
  }
  return (
    <Column testID="day-log" gap="md">
      {[...panels].map(([panel, members]) => (
        <Card key={panel} style={[styles.panel, narrow && styles.narrow]}>
          {members.map((metric, index) => {
            const Turn = first.includes(metric) ? Fragment : BelowTheFold;
            return (
              <Turn key={metric.id}>
                {index > 0 && <Divider />}
                <MetricCard metric={metric} date={date} />
              </Turn>
            );
          })}
        </Card>
      ))}
    </Column>
  );
}
