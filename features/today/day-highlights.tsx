import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Divider, Row } from '@/components/layout';
import { ProgressTrack } from '@/components/progress-track';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/theme';
import type { LocalDate } from '@/core/dates';
import { builtInKeyOf, scaleBounds, type BuiltInKey, type MetricDef } from '@/core/metrics';
import { metricLook, metricName } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { useTheme } from '@/hooks/use-theme';
import { numberText } from '@/services/format';

import { dayValueText } from './day-value-text';
import { useWeekSeries } from './use-week-series';

const PREFERRED: readonly (BuiltInKey | null)[] = ['sleep', 'mood', 'steps'];

const styles = StyleSheet.create({
  columns: { alignItems: 'stretch' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  value: { flexGrow: 1 },
});

/** The track ends at the top of the scale, or else at the week's highest value: there are no goals. */
function Highlight({ metric, date }: { metric: MetricDef; date: LocalDate }) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { hue } = metricLook(metric);
  const { ink } = useTheme().hues[hue];
  const week = useWeekSeries(metric, date);
  const value = week.get(date);
  const top = scaleBounds(metric)?.max ?? Math.max(...week.values());
  const progress = value !== undefined && value > 0 && top > 0 ? value / top : 0;
  const textOf = (logged: number) =>
    builtInKeyOf(metric) === 'steps'
      ? numberText(logged, 0)
      : dayValueText(metric, logged, unitSystem);

  return (
    <Column fill gap="xxs">
      <Row gap="xxs">
        <View style={[styles.dot, { backgroundColor: ink }]} />
        <Text variant="small" tone="supporting">
          {metricName(metric)}
        </Text>
      </Row>
      <Text variant="label" style={styles.value}>
        {value === undefined ? t('today.blank') : textOf(value)}
      </Text>
      <View aria-hidden>
        <ProgressTrack label={metricName(metric)} progress={progress} hue={hue} height={4} />
      </View>
    </Column>
  );
}

export function DayHighlights({
  date,
  metrics,
}: {
  date: LocalDate;
  metrics: readonly MetricDef[];
}) {
  const preferred = metrics.filter((metric) => PREFERRED.includes(builtInKeyOf(metric)));
  const highlights = [...new Set([...preferred, ...metrics])].slice(0, PREFERRED.length);
  if (highlights.length === 0) return null;
  return (
    <>
      <Divider />
      <Row gap="sm" style={styles.columns}>
        {highlights.map((metric) => (
          <Highlight key={metric.id} metric={metric} date={date} />
        ))}
      </Row>
    </>
  );
}
