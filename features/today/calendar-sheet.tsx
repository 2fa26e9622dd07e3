import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthCalendar, type DayMark } from '@/components/calendar';
import { Sheet } from '@/components/sheet';
import { WhenLoaded } from '@/components/when-loaded';
import { monthOf, type LocalDate } from '@/core/dates';
import { spanOfMonth } from '@/core/times';
import { useRecords } from '@/hooks/use-records';

import { useShownDate } from './use-shown-date';

export function CalendarSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { date, today, show } = useShownDate();
  const [month, setMonth] = useState(monthOf(date));
  const entries = useRecords('entry', spanOfMonth(month));

  const logged: DayMark = { hue: 'done', label: t('today.hasEntries') };
  const choose = (day: LocalDate) => {
    onClose();
    show(day);
  };
  return (
    <Sheet title={t('today.chooseDay')} text={t('today.calendarKey')} onClose={onClose}>
      {entries.status === 'failed' && <WhenLoaded read={entries}>{null}</WhenLoaded>}
      <MonthCalendar
        selected={date}
        max={today}
        marks={new Map(entries.rows.map((entry) => [entry.date, logged]))}
        onMonthChange={setMonth}
        onSelect={choose}
      />
    </Sheet>
  );
}
