import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DataCredit } from '@/components/data-credit';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { RADIUS } from '@/constants/theme';
import { builtInMetric, type BuiltInKey } from '@/core/metrics';
import { BASELINE_DAYS, type Breakdown, type Reading } from '@/core/workouts';
import { metricLook } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { durationText, numberText } from '@/services/format';

import { bpmText, hrvText } from './figure-text';
import { TwoEnds } from './two-ends';
import { baselineText } from './verdict-text';

/** The gauge reaches this many standard deviations each way, so the usual range is its middle third. */
const GAUGE_REACH = 3;
const DOT = 16;

const useStyles = themedStyles((theme) => ({
  top: { alignItems: 'flex-start' },
  gauge: { height: DOT, justifyContent: 'center', marginHorizontal: DOT / 2, marginTop: 2 },
  track: {
    height: 8,
    marginHorizontal: -DOT / 2,
    borderRadius: RADIUS.round,
    backgroundColor: theme.inset,
  },
  usual: {
    position: 'absolute',
    left: '33.3%',
    right: '33.3%',
    height: 8,
    borderRadius: RADIUS.round,
    opacity: 0.35,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.panel,
  },
}));

const useLook = (key: BuiltInKey) => metricLook(builtInMetric(useProfile().id, key));

interface ReadingProps {
  metric: BuiltInKey;
  name: string;
  reading: Reading | null;
  format: (value: number) => string;
}

function ReadingRow({ metric, name, reading, format }: ReadingProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hue, icon } = useLook(metric);
  const { base, ink } = useTheme().hues[hue];
  const value = reading ? format(reading.value) : t('workouts.day.notLogged');
  const note = reading && baselineText(reading, format);
  const baseline = reading?.baseline;
  const offset = baseline?.deviation ? baseline.difference / baseline.deviation / GAUGE_REACH : 0;

  return (
    <Row
      accessible
      role="group"
      aria-label={[name, value, note].filter(Boolean).join(', ')}
      gap="sm"
      style={reading && styles.top}
    >
      <IconTile name={icon} hue={hue} size={36} />
      <Column fill>
        <TwoEnds>
          <Text variant="label">{name}</Text>
          <Text variant={reading ? 'strong' : 'note'} tone={reading ? 'main' : 'supporting'}>
            {value}
          </Text>
        </TwoEnds>
        {note !== null && (
          <Text variant="small" tone="supporting">
            {note}
          </Text>
        )}
        {baseline && (
          <View style={styles.gauge}>
            <View style={styles.track} />
            <View style={[styles.usual, { backgroundColor: base }]} />
            <View
              style={[
                styles.dot,
                { left: `${50 + 50 * Math.max(-1, Math.min(1, offset))}%`, backgroundColor: ink },
              ]}
            />
          </View>
        )}
      </Column>
    </Row>
  );
}

function Rating({ metric, value }: { metric: 'energy' | 'stress'; value: number | null }) {
  const { t } = useTranslation();
  const look = useLook(metric);
  return (
    value !== null && (
      <Badge {...look} label={t(`workouts.day.${metric}`, { value: numberText(value) })} />
    )
  );
}

/** The night and the day of a workout, against the person's own baseline. */
export function ThatDayCard({ breakdown: { workout, day, credits } }: { breakdown: Breakdown }) {
  const { t } = useTranslation();
  const { sleep, hrv, restingHr, energy, stress, ill } = day;
  return (
    <Card
      title={t('workouts.day.title')}
      action={
        <Button
          compact
          variant="soft"
          label={t('workouts.day.open')}
          onPress={() => router.dismissTo(`/?date=${workout.date}`)}
        />
      }
    >
      <ReadingRow
        metric="sleep"
        name={t('workouts.day.sleep')}
        reading={sleep}
        format={durationText}
      />
      <ReadingRow
        metric={hrv?.measure ?? 'hrv_rmssd'}
        name={t(hrv ? `workouts.day.measures.${hrv.measure}` : 'workouts.day.hrv')}
        reading={hrv}
        format={hrvText}
      />
      <ReadingRow
        metric="resting_heart_rate"
        name={t('workouts.day.restingHr')}
        reading={restingHr}
        format={bpmText}
      />
      {(ill || energy !== null || stress !== null) && (
        <Row wrap gap="xxs">
          {ill && <Badge hue="caution" icon="thermometer" label={t('workouts.day.ill')} />}
          <Rating metric="energy" value={energy} />
          <Rating metric="stress" value={stress} />
        </Row>
      )}
      {[sleep, hrv, restingHr].some((reading) => reading?.baseline) && (
        <Text variant="small" tone="quiet">
          {t('workouts.day.method', { days: BASELINE_DAYS })}
        </Text>
      )}
      <DataCredit rows={credits.map((source) => ({ source }))} />
    </Card>
  );
}
