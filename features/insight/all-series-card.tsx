import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { Sparkline } from '@/components/chart';
import { ListRow } from '@/components/list-row';
import { daysBetween } from '@/core/dates';
import { movingAverage, RANGE_DAYS, seriesWithin } from '@/core/trends';
import type { Series } from '@/hooks/series';

import { dayValueText } from './insight-lines';
import { comparedValues, isLoggedIn, type Period } from './period';
import { SeriesCredit } from './series-credit';
import type { ChangeView } from './use-insight-view';
import { weeklySummary } from './weekly-summary';

interface Props {
  period: Period;
  onOpen: ChangeView;
}

function useNote(series: Series, period: Period): string {
  const { t } = useTranslation();
  const { change } = weeklySummary(series, period);
  if (change) return `${change.headline} ${change.amount}`;
  const latest = [...seriesWithin(series.values, period.span, period.excluded).values()].at(-1);
  return latest === undefined
    ? t('insight.all.onlySick')
    : t('insight.all.latest', { value: dayValueText(series, latest) });
}

function SeriesRow({ series, period, onOpen }: Props & { series: Series }) {
  const note = useNote(series, period);
  const { span } = period;
  const values = comparedValues(series, period);
  const crowded = daysBetween(span.from, span.to) > RANGE_DAYS['4w'];
  return (
    <ListRow
      title={series.name}
      note={note}
      icon={series.icon}
      hue={series.hue}
      trailing={
        <Sparkline
          values={crowded ? movingAverage(values) : values}
          span={span}
          hue={series.hue}
          // The others are not logged daily, and would be a dust of dots.
          bridgeGaps={series.group !== 'metric'}
        />
      }
      onPress={() => onOpen({ seriesIds: [series.id] })}
    />
  );
}

/** Every series with values in the period, each with its weekly change. */
export function AllSeriesCard({ series, period, onOpen }: Props & { series: readonly Series[] }) {
  const { t } = useTranslation();
  const logged = series.filter((one) => isLoggedIn(one, period.span));
  if (logged.length === 0) return null;
  return (
    <Card testID="all-series" title={t('insight.all.title')}>
      {logged.map((one) => (
        <SeriesRow key={one.id} series={one} period={period} onOpen={onOpen} />
      ))}
      <SeriesCredit series={logged} span={period.span} />
    </Card>
  );
}
