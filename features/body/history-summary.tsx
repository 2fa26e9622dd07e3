import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, HeroCard } from '@/components/card';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { StatTiles, type Stat } from '@/components/stat-tiles';
import { Heading, Text } from '@/components/text';
import {
  changeBetween,
  changeOver,
  extremesOf,
  weeklyRate,
  type Change,
  type History,
} from '@/core/body';
import { useToday } from '@/hooks/use-today';

import { amountText, changeText, shortDate } from './body-text';
import type { BodyType } from './body-types';
import { GoalSection } from './goal-section';
import { HistoryChart } from './history-chart';
import { TrendFigure } from './trend-figure';
import { seriesIdOf } from './use-body-series';

interface Props {
  type: BodyType;
  history: History;
}

function HistoryStats({ type, history: { trend, readings } }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const extremes = extremesOf(readings, type.unit);

  const changeStat = (name: string, change: Change | null): Stat => ({
    name,
    value: change ? changeText(type, change.difference) : t('body.stats.none'),
    note: change
      ? t('body.stats.since', { date: shortDate(change.since, today) })
      : t('body.stats.tooFew'),
  });
  const stats = [
    ...[7, 30, 90].map((days) =>
      changeStat(t('body.stats.days', { days }), changeOver(trend, today, days)),
    ),
    changeStat(t('body.stats.overall'), changeBetween(trend[0], trend.at(-1))),
    ...(['lowest', 'highest'] as const).flatMap((end) =>
      extremes
        ? {
            name: t(`body.stats.${end}`),
            value: amountText(type, extremes[end]),
            note: shortDate(extremes[end].date, today),
          }
        : [],
    ),
  ];
  return <StatTiles stats={stats} />;
}

/** Everything above a type's list of readings. */
export function HistorySummary({ type, history }: Props) {
  const { t } = useTranslation();
  const trend = history.trend.at(-1);
  const rate = weeklyRate(history.days, useToday());
  return (
    <Column gap="md">
      <HeroCard hue={type.hue}>
        {trend ? (
          <>
            <TrendFigure type={type} trend={trend} weeklyRate={rate} />
            <GoalSection type={type} trend={trend.value} weeklyRate={rate} />
          </>
        ) : (
          <Text tone="supporting">{t('body.onlySickDays')}</Text>
        )}
      </HeroCard>
      <HistoryChart type={type} history={history} />
      {history.readings.length > 1 && <HistoryStats type={type} history={history} />}
      <Card>
        <ListRow
          icon="analytics"
          hue={type.hue}
          title={t('body.compare.title')}
          note={t('body.compare.text')}
          onPress={() =>
            router.dismissTo({ pathname: '/insight', params: { series: seriesIdOf(type.id) } })
          }
        />
      </Card>
      <Heading>{t('body.history.title')}</Heading>
    </Column>
  );
}
