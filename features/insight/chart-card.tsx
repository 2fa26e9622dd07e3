import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { TimeChart } from '@/components/chart';
import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { WhenLoaded } from '@/components/when-loaded';
import { SPACE } from '@/constants/theme';
import type { LocalDate } from '@/core/dates';
import type { Series, UseSeries } from '@/hooks/series';
import { useRecords } from '@/hooks/use-records';

import { idsOf } from './chosen-series';
import { EmptyPeriod } from './empty-period';
import { bandOf, linesOf, type LineOptions } from './insight-lines';
import { isLoggedIn, type Period } from './period';
import { PeriodButton } from './period-button';
import { SeriesChips } from './series-chips';
import { SeriesCredit } from './series-credit';
import { SeriesSheet } from './series-sheet';
import type { ChangeView, InsightView } from './use-insight-view';

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.sm },
  /** About the height of what is coming, so that the page does not jump. */
  loading: { minHeight: 440 },
  option: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});

const openDay = (date: LocalDate) => router.navigate({ pathname: '/', params: { date } });

function Option({ label, on, onPress }: { label: string; on: boolean; onPress: () => void }) {
  return (
    <Chip
      role="switch"
      label={label}
      icon={on ? 'checkmark-circle' : 'ellipse-outline'}
      selected={on}
      onPress={onPress}
      style={styles.option}
    />
  );
}

interface Props {
  view: InsightView;
  period: Period;
  chosen: readonly Series[];
  onChange: ChangeView;
}

/** Takes only what is drawn, so that no other change to the view draws it again. */
function SeriesChart({
  chosen,
  period,
  averaged,
  shiftedId,
}: Pick<Props, 'chosen' | 'period'> & LineOptions) {
  const { t } = useTranslation();
  const events = useRecords('event').rows;
  return (
    <TimeChart
      span={period.span}
      lines={linesOf(chosen, period, { averaged, shiftedId })}
      bands={events.map(bandOf)}
      dayAction={{ label: t('insight.day.open'), onPress: openDay }}
    />
  );
}

function Overlay({ view, period, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const { range, shiftedId, includeSickDays } = view;
  const shifted = chosen.find(({ id }) => id === shiftedId);
  const averaged = view.averaged.includes(range);
  const otherAveraged = view.averaged.filter((other) => other !== range);

  return (
    <>
      <SeriesChart chosen={chosen} period={period} averaged={averaged} shiftedId={shiftedId} />
      <Row wrap>
        <Option
          label={t('insight.options.average')}
          on={averaged}
          onPress={() =>
            onChange({ averaged: averaged ? otherAveraged : [...otherAveraged, range] })
          }
        />
        <Option
          label={t('insight.options.includeSickDays')}
          on={includeSickDays}
          onPress={() => onChange({ includeSickDays: !includeSickDays })}
        />
        {shifted && (
          <Option
            on
            label={t('insight.readings.shift', { name: shifted.name })}
            onPress={() => onChange({ shiftedId: null })}
          />
        )}
      </Row>
      <SeriesCredit series={chosen} span={period.span} />
    </>
  );
}

export function ChartCard({ read, ...props }: Props & { read: ReturnType<UseSeries> }) {
  const { t } = useTranslation();
  const { view, period, chosen, onChange } = props;
  const [choosing, setChoosing] = useState(false);
  const logged = read.series.filter((series) => isLoggedIn(series, period.span));
  const choose = (seriesIds: readonly string[]) => onChange({ seriesIds });
  const hasChoice = chosen.some(({ id }) => view.seriesIds.includes(id));

  return (
    <Card style={styles.card}>
      <Row spread>
        <PeriodButton range={view.range} period={period} onChange={onChange} />
        <Button
          compact
          label={t('insight.choose.open')}
          aria-label={t('insight.choose.title')}
          onPress={() => setChoosing(true)}
        />
      </Row>
      <Column gap="sm" style={read.status === 'loading' && styles.loading}>
        <WhenLoaded read={read}>
          {(hasChoice || logged.length > 0) && (
            <SeriesChips chosen={chosen} logged={logged} onChoose={choose} />
          )}
          {chosen.some((series) => isLoggedIn(series, period.span)) ? (
            <Overlay {...props} />
          ) : (
            <EmptyPeriod
              key={[period.span.from, ...view.seriesIds].join()}
              period={period}
              wanted={hasChoice ? chosen : null}
              onChange={onChange}
            />
          )}
        </WhenLoaded>
      </Column>
      {choosing && (
        <SeriesSheet
          offered={read.series.filter(
            (series) =>
              !series.dormant ||
              isLoggedIn(series, period.span) ||
              view.seriesIds.includes(series.id),
          )}
          initialIds={idsOf(chosen)}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
