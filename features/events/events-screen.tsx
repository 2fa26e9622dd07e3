import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/add-button';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/notice';
import { Screen } from '@/components/screen';
import { groupBy } from '@/core/collections';
import { latestFirst } from '@/core/events';
import { useRecords } from '@/hooks/use-records';

import { EventRow } from './event-row';

const PAGE = 30;

const addEvent = () => router.push('/events/new');

export function EventsScreen() {
  const { t } = useTranslation();
  const [count, setCount] = useState(PAGE);
  const { rows } = useRecords('event');
  const events = latestFirst(rows);
  const byYear = groupBy(events.slice(0, count), ({ startDate }) => startDate.slice(0, 4));

  return (
    <Screen
      title={t('events.title')}
      actions={<AddButton label={t('events.add')} onPress={addEvent} />}
    >
      {events.length === 0 && (
        <EmptyState
          title={t('events.emptyTitle')}
          text={t('events.emptyText')}
          action={{ label: t('events.addFirst'), onPress: addEvent }}
        />
      )}
      {[...byYear].map(([year, ofYear]) => (
        <Card key={year} title={year}>
          {ofYear.map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </Card>
      ))}
      {events.length > count && (
        <Button variant="soft" label={t('events.older')} onPress={() => setCount(count + PAGE)} />
      )}
    </Screen>
  );
}
