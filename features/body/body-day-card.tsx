import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { deferred } from '@/components/deferred';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { inOrder } from '@/core/body';
import type { LocalDate } from '@/core/dates';
import { useRecords } from '@/hooks/use-records';

import { amountText } from './body-text';
import { useWeightType } from './use-body-types';

const ReadingSheet = deferred(async () => (await import('./views')).ReadingSheet);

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
        <Column fill>
          <ListRow
            title={type.name}
            note={
              readings.length === 1
                ? (latest?.time ?? undefined)
                : t(latest ? 'body.readingCount' : 'body.day.none', { count: readings.length })
            }
            icon={type.icon}
            hue={type.hue}
            trailing={<Text variant="value">{latest && amountText(type, latest)}</Text>}
            onPress={latest ? () => router.push('/body/weight') : add}
          />
        </Column>
        {latest ? (
          <IconButton plain icon="add" label={t('body.addWeight')} onPress={add} />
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
