import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import type { LocalDate } from '@/core/dates';
import { eventSpanWithin, latestFirst } from '@/core/events';
import { useRecords } from '@/hooks/use-records';

import { EventRow } from './event-row';

export function DayEvents({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const events = useRecords('event').rows.filter((event) =>
    eventSpanWithin(event, { from: date, to: date }),
  );
  if (events.length === 0) return null;
  return (
    <Card role="group" aria-label={t('events.title')}>
      {latestFirst(events).map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </Card>
  );
}
