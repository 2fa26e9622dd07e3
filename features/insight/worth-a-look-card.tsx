import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/card';
import { Column, Divider } from '@/components/layout';
import { Heading, Text } from '@/components/text';
import { Spinner, WhenLoaded } from '@/components/when-loaded';
import { MIN_PAIRED_DAYS, strongestPatterns } from '@/core/patterns';
import type { Series, UseSeries } from '@/hooks/series';
import { useSettled } from '@/hooks/use-settled';
import { spanText } from '@/services/format';

import { comparedById, type Period } from './period';
import { ReadingRow } from './reading-row';
import { readingOf, type Reading } from './reading-text';
import type { ChangeView } from './use-insight-view';

const MAX_SUGGESTIONS = 3;

/** Nobody needs telling that a longer run takes more time, or that weight goes with body fat. */
const isNews = ({ a, b }: Reading) =>
  a.group !== b.group || (a.group !== 'training' && a.group !== 'body');

function scan(series: readonly Series[], period: Period) {
  const values = comparedById(series, period);
  const readings: Reading[] = [];
  for (const pattern of strongestPatterns(values)) {
    const reading = readingOf(pattern, series);
    if (reading && isNews(reading)) readings.push(reading);
    if (readings.length === MAX_SUGGESTIONS) break;
  }
  const comparable = Object.values(values).filter(({ size }) => size >= MIN_PAIRED_DAYS);
  return { readings, enoughDays: comparable.length > 1 };
}

interface Year {
  period: Period;
  read: ReturnType<UseSeries>;
}

function Findings({ year: { period, read }, onOpen }: { year: Year; onOpen: ChangeView }) {
  const { t } = useTranslation();
  const { readings, enoughDays } = useMemo(() => scan(read.series, period), [read.series, period]);
  const end = period.span.to < period.today ? period.span.to : null;

  if (readings.length === 0) {
    return (
      <Text variant="note" tone="supporting">
        {enoughDays
          ? t('insight.worthALook.none')
          : t('insight.worthALook.tooFewDays', { needed: MIN_PAIRED_DAYS })}
      </Text>
    );
  }
  return readings.map((reading) => (
    <Fragment key={reading.key}>
      <Divider />
      <ReadingRow
        reading={reading}
        hint={t('insight.worthALook.open')}
        onPress={() => onOpen({ seriesIds: [reading.a.id, reading.b.id], range: '1y', end })}
      />
    </Fragment>
  ));
}

/** The strongest patterns of a year, across every series. `year` is null until it is being read. */
export function WorthALookCard({ year, onOpen }: { year: Year | null; onOpen: ChangeView }) {
  const { t } = useTranslation();
  const scanned = useSettled(year);
  return (
    <HeroCard testID="worth-a-look">
      <Column>
        <Heading>{t('insight.worthALook.title')}</Heading>
        <Text variant="note" tone="supporting">
          {scanned
            ? spanText(scanned.period.span, scanned.period.today)
            : t('insight.worthALook.looking')}
        </Text>
      </Column>
      {scanned ? (
        <WhenLoaded read={scanned.read}>
          <Findings year={scanned} onOpen={onOpen} />
        </WhenLoaded>
      ) : (
        <Spinner />
      )}
    </HeroCard>
  );
}
