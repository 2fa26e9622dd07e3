import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { deferred } from '@/components/deferred';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { SPACE } from '@/constants/theme';
import { inOrder } from '@/core/body';
import type { LocalDate } from '@/core/dates';
import { useRecords } from '@/hooks/use-records';

import { amountText } from './body-text';
import { useWeightType } from './use-body-types';

const ReadingSheet = deferred(async () => (await import('./views')).ReadingSheet);

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});

/** A day's weight on Today. */
export function BodyDayCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const type = useWeightType();
  const { rows, ...read } = useRecords('measurement', { from: date, to: date });
  const readings = rows.filter((row) => row.type === 'weight');
  const [adding, setAdding] = useState(false);
  const latest = inOrder(readings).at(-1);
  const add = () => setAdding(true);

  if (read.status === 'failed') return <WhenLoaded read={read}>{null}</WhenLoaded>;
  return (
    <Card role="group" aria-label={type.name}>
      <Row>
        <Tappable onPress={latest ? () => router.push('/body/weight') : add} style={styles.summary}>
          <IconTile name={type.icon} hue={type.hue} />
          <Column fill>
            <Text variant={latest ? 'note' : 'strong'} tone={latest ? 'supporting' : 'main'}>
              {readings.length > 1 ? t('body.day.latestOf', { total: readings.length }) : type.name}
            </Text>
            <Text variant={latest ? 'value' : 'note'} tone={latest ? type.hue : 'supporting'}>
              {latest ? amountText(type, latest) : t('body.day.none')}
            </Text>
          </Column>
        </Tappable>
        {latest ? (
          <IconButton plain icon="add-circle-outline" label={t('body.addWeight')} onPress={add} />
        ) : (
          <Button
            compact
            variant="soft"
            icon="add"
            label={t('common.add')}
            aria-label={t('body.addWeight')}
            onPress={add}
          />
        )}
      </Row>
      {adding && <ReadingSheet type={type} date={date} onClose={() => setAdding(false)} />}
    </Card>
  );
}
