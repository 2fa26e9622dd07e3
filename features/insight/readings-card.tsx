import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Column, Divider } from '@/components/layout';
import { Text } from '@/components/text';
import { MIN_PAIRED_DAYS, readPairs, type PairReading } from '@/core/patterns';
import { RANGES } from '@/core/trends';
import type { Series } from '@/hooks/series';

import { comparedById, type Period } from './period';
import { ReadingRow } from './reading-row';
import { readingOf, type Reading } from './reading-text';
import { ScatterSheet } from './scatter-sheet';
import type { ChangeView, InsightView } from './use-insight-view';

const styles = StyleSheet.create({ start: { alignSelf: 'flex-start' } });

/** Why a pair has no reading. None of the reasons says that the two are unrelated. */
function NoReading({ pair, chosen }: { pair: PairReading; chosen: readonly Series[] }) {
  const { t } = useTranslation();
  const nameOf = (id: string) => chosen.find((series) => series.id === id)?.name ?? '';
  const reason = pair.state === 'found' ? 'unclear' : pair.state;
  const words = {
    days: pair.days,
    needed: MIN_PAIRED_DAYS,
    name: pair.state === 'tooSteady' ? nameOf(pair.steady) : '',
  };
  return (
    <Column gap="xxs">
      <Text variant="small" tone="supporting">
        {t('insight.readings.pair', { a: nameOf(pair.a), b: nameOf(pair.b) })}
      </Text>
      <Text variant="strong">{t(`insight.readings.${reason}.title`, words)}</Text>
      <Text variant="note" tone="supporting">
        {t(`insight.readings.${reason}.text`, words)}
      </Text>
    </Column>
  );
}

interface Props {
  view: InsightView;
  period: Period;
  chosen: readonly Series[];
  onChange: ChangeView;
}

export function ReadingsCard({ view: { range, shiftedId }, period, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Reading | null>(null);

  const pairs = readPairs(comparedById(chosen, period)).map((pair) => ({
    pair,
    readings: (pair.state === 'found' ? pair.patterns : []).flatMap(
      (pattern) => readingOf(pattern, chosen) ?? [],
    ),
  }));
  const found = pairs.flatMap(({ readings }) => readings);
  const unread = pairs.filter(({ readings }) => readings.length === 0);
  const longer = RANGES[RANGES.indexOf(range) + 1];

  return (
    <Card testID="readings" title={t('insight.readings.title')}>
      {found.map((reading) => (
        <Fragment key={reading.key}>
          <ReadingRow
            reading={reading}
            hint={t('insight.readings.showDays')}
            onPress={() => setOpened(reading)}
          />
          {reading.pattern.lagDays === 1 && (
            <Chip
              role="switch"
              icon="play-skip-forward"
              hue={reading.a.hue}
              label={t('insight.readings.shift', { name: reading.a.name })}
              selected={shiftedId === reading.a.id}
              onPress={() =>
                onChange({ shiftedId: shiftedId === reading.a.id ? null : reading.a.id })
              }
              style={styles.start}
            />
          )}
          <Divider />
        </Fragment>
      ))}
      {unread.map(({ pair }) => (
        <Fragment key={`${pair.a} ${pair.b}`}>
          <NoReading pair={pair} chosen={chosen} />
          <Divider />
        </Fragment>
      ))}
      {longer && unread.length > 0 && (
        <Button
          compact
          variant="soft"
          label={t('insight.readings.lookLonger', { range: t(`insight.range.long.${longer}`) })}
          onPress={() => onChange({ range: longer })}
          style={styles.start}
        />
      )}
      <Text variant="small" tone="supporting">
        {t('insight.readings.caveat')}
      </Text>
      {opened && <ScatterSheet reading={opened} period={period} onClose={() => setOpened(null)} />}
    </Card>
  );
}
