import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ProgressTrack } from '@/components/progress-track';
import { Heading, Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import type { LocalDate } from '@/core/dates';
import { sickDays } from '@/core/events';
import type { MetricDef } from '@/core/metrics';
import { HabitsDayBadge } from '@/features/habits';
import { metricName } from '@/features/metrics';
import { useFromRecords, useRecordMonths, useRecords } from '@/hooks/use-records';
import { i18n } from '@/services/i18n';

import { DayHighlights } from './day-highlights';

interface Props {
  date: LocalDate;
  metrics: readonly MetricDef[];
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACE.sm },
  figure: { alignItems: 'baseline' },
  badges: { alignItems: 'flex-end' },
});

function statusText(blank: readonly MetricDef[], total: number, everLogged: boolean): string {
  if (!everLogged) return i18n.t('today.status.firstTime');
  if (blank.length === total) return i18n.t('today.status.nothing');
  const [first, second, ...others] = blank.map(metricName);
  if (!first) return i18n.t('today.status.complete');
  if (!second) return i18n.t('today.status.oneBlank', { first });
  return others.length === 0
    ? i18n.t('today.status.twoBlank', { first, second })
    : i18n.t('today.status.manyBlank', { first, second, others: others.length });
}

function SickDayBadge({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const sick = sickDays(useRecords('event').rows, { from: date, to: date }).has(date);
  return sick && <Badge hue="caution" icon="thermometer" label={t('today.sickDay')} />;
}

export function DayHero({ date, metrics }: Props) {
  const { t } = useTranslation();
  const everLogged = useRecordMonths('entry').length > 0;
  const blank = useFromRecords('entry', { from: date, to: date }, (entries) =>
    metrics.filter(
      ({ id }) => !entries.some((entry) => entry.metricId === id && entry.value !== null),
    ),
  );
  const total = metrics.length;
  const logged = total - blank.length;

  return (
    <HeroCard testID="day-summary" style={styles.hero}>
      <Column>
        <Row spread wrap>
          <Heading level={1} variant="hero">
            {t('today.heading')}
          </Heading>
          <Button
            compact
            variant="soft"
            icon="add"
            label={t('events.add')}
            onPress={() => router.push({ pathname: '/events/new', params: { date } })}
          />
        </Row>
        <Row spread wrap>
          <Row style={styles.figure}>
            <Text variant="figure">{logged}</Text>
            <Text variant="strong" tone="supporting">
              {t('today.ofLogged', { total })}
            </Text>
          </Row>
          <Row gap="xxs" wrap style={styles.badges}>
            <SickDayBadge date={date} />
            <HabitsDayBadge date={date} />
          </Row>
        </Row>
      </Column>
      <Column gap="xs">
        <ProgressTrack label={t('today.progress')} progress={total && logged / total} />
        <Text variant="note" tone="supporting">
          {statusText(blank, total, everLogged)}
        </Text>
      </Column>
      <DayHighlights date={date} metrics={metrics} />
    </HeroCard>
  );
}
