import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { deferred } from '@/components/deferred';
import { SPACE } from '@/constants/theme';
import type { LocalDate } from '@/core/dates';
import {
  builtInKeyOf,
  dayValue,
  emotionsOf,
  lastAddition,
  quickAmounts,
  scaleBounds,
  type MetricDef,
} from '@/core/metrics';
import { metricName } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';

import { DurationPicker } from './duration-picker';
import { EmotionChips } from './emotion-chips';
import { MetricCardHeader } from './metric-card-header';
import { QuickAdd } from './quick-add';
import { SteppedSlider } from './stepped-slider';
import { useMetricDay } from './use-metric-day';

const ValueSheet = deferred(async () => (await import('./value-sheet')).ValueSheet);

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  controls: { gap: SPACE.xs, paddingBottom: 10 },
});

export function MetricCard({ metric, date }: { metric: MetricDef; date: LocalDate }) {
  const { day, editor, undo } = useMetricDay(metric, date);
  const amounts = quickAmounts(metric, useProfile().unitSystem);
  const [typing, setTyping] = useState(false);
  const shown = dayValue(metric, day.entries);
  const bounds = scaleBounds(metric);
  const control = { metric, editor, value: shown?.value };

  const controls = bounds ? (
    <SteppedSlider {...control} {...bounds} />
  ) : amounts.length > 0 ? (
    <QuickAdd {...control} amounts={amounts} lastAdded={lastAddition(day)?.value} />
  ) : (
    metric.kind === 'duration' && <DurationPicker {...control} date={date} />
  );

  return (
    <View role="group" aria-label={metricName(metric)} style={styles.card}>
      <MetricCardHeader
        metric={metric}
        shown={shown}
        onUndo={undo}
        onEdit={() => setTyping(true)}
      />
      {controls && (
        <View style={styles.controls}>
          {controls}
          {builtInKeyOf(metric) === 'mood' && (
            <EmotionChips chosen={emotionsOf(day.entries)} editor={editor} />
          )}
        </View>
      )}
      {typing && <ValueSheet day={day} editor={editor} onClose={() => setTyping(false)} />}
    </View>
  );
}
