import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/notice';
import { Spinner, WhenLoaded } from '@/components/when-loaded';
import { addDays, monthOf, type DateSpan, type LocalDate } from '@/core/dates';
import { rangeSpan, seriesWithin } from '@/core/trends';
import type { Series } from '@/hooks/series';

import type { Period } from './period';
import { useAllSeries } from './use-all-series';
import type { ChangeView } from './use-insight-view';
import { lastDayOf, useLoggedMonths } from './use-logged-months';

/** The latest stretch before a date that can hold anything. */
function stretchBefore(date: LocalDate, months: readonly string[]): DateSpan | null {
  const dayBefore = addDays(date, -1);
  const month = months.filter((logged) => logged <= monthOf(dayBefore)).at(-1);
  if (!month) return null;
  return rangeSpan('1y', lastDayOf(month) < dayBefore ? lastDayOf(month) : dayBefore);
}

interface SearchProps {
  span: DateSpan;
  /** Null stands for any series. */
  wanted: readonly Series[] | null;
  onDone: (latest: LocalDate | undefined) => void;
}

/** Reads one stretch and reports the last day on which a wanted series was logged. */
function Search({ span, wanted, onDone }: SearchProps) {
  const read = useAllSeries(span);
  const ready = read.status === 'ready';
  const latest = read.series
    .filter((series) => wanted?.some(({ id }) => id === series.id) ?? true)
    .flatMap(({ values }) => [...seriesWithin(values, span).keys()].slice(-1))
    .sort()
    .at(-1);
  useEffect(() => {
    if (ready) onDone(latest);
  }, [ready, latest, onDone]);

  return (
    <WhenLoaded read={read}>
      <Spinner />
    </WhenLoaded>
  );
}

interface Props extends Pick<SearchProps, 'wanted'> {
  period: Period;
  onChange: ChangeView;
}

/** Stands in for a chart with no values, and leads to the last ones however long ago they were. */
export function EmptyPeriod({ period, wanted, onChange }: Props) {
  const { t } = useTranslation();
  const months = useLoggedMonths();
  const [searchedFrom, setSearchedFrom] = useState<LocalDate | null>(null);
  const stretch = stretchBefore(searchedFrom ?? period.span.from, months);

  if (stretch && searchedFrom) {
    return (
      <Search
        key={stretch.to}
        span={stretch}
        wanted={wanted}
        onDone={(end) => (end ? onChange({ end }) : setSearchedFrom(stretch.from))}
      />
    );
  }
  if (stretch) {
    return (
      <EmptyState
        title={t('insight.empty.period')}
        text={t('insight.empty.lookEarlier')}
        action={{
          label: t('insight.empty.findEarlier'),
          onPress: () => setSearchedFrom(period.span.from),
        }}
      />
    );
  }
  if (period.span.to < period.today) {
    return (
      <EmptyState
        title={t('insight.empty.period')}
        text={t('insight.empty.nothingEarlier')}
        action={{ label: t('insight.period.latest'), onPress: () => onChange({ end: null }) }}
      />
    );
  }
  return (
    <EmptyState
      title={t('insight.empty.tooNew')}
      text={t(searchedFrom ? 'insight.empty.nothingEarlier' : 'insight.empty.start')}
      action={{
        label: t('insight.empty.logToday'),
        onPress: () => router.navigate({ pathname: '/', params: { date: period.today } }),
      }}
    />
  );
}
