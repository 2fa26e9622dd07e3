import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Column, Divider } from '@/components/layout';
import { Text } from '@/components/text';
import { readPairs } from '@/core/patterns';
import { RANGES } from '@/core/trends';
import type { Series } from '@/hooks/series';

import { comparedById, type Period } from './period';
import { ReadingRow } from './reading-row';
import { readingOf, reasonsFor, type Reading } from './reading-text';
import { ScatterSheet } from './scatter-sheet';
import type { ChangeView, InsightView } from './use-insight-view';

const styles = StyleSheet.create({ start: { alignSelf: 'flex-start' } });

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
  const unread = reasonsFor(
    pairs.flatMap(({ pair, readings }) => (readings.length === 0 ? pair : [])),
    chosen,
  );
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
      {unread.map(({ names, title, text }) => (
        <Fragment key={names}>
          <Column gap="xxs">
            <Text variant="small" tone="supporting">
              {names}
            </Text>
            <Text variant="strong">{title}</Text>
            <Text variant="note" tone="supporting">
              {text}
            </Text>
          </Column>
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
