import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { IconButton } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import type { IconName } from '@/constants/theme';
import { datesIn, monthOf } from '@/core/dates';
import { useToday } from '@/hooks/use-today';
import { dateText } from '@/services/format';

import { CalendarDay, CalendarDaysContext, type CalendarDays } from './calendar-day';
import { useWeekWide } from './week-width';

const MONDAY_TO_SUNDAY = datesIn({ from: '2024-01-01', to: '2024-01-07' });
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

const styles = StyleSheet.create({
  tight: { gap: 0 },
  equal: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});

function WeekdayNames() {
  return (
    <Row aria-hidden style={styles.tight}>
      {MONDAY_TO_SUNDAY.map((date) => (
        <Text
          key={date}
          variant="small"
          tone="supporting"
          centered
          maxFontSizeMultiplier={1.2}
          style={styles.equal}
        >
          {dateText(date, 'weekday')}
        </Text>
      ))}
    </Row>
  );
}

interface Props extends CalendarDays {
  /** Reports the month on show as YYYY-MM, so that its marks can be read. */
  onMonthChange?: (month: string) => void;
}

export function MonthCalendar({ onMonthChange, ...days }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const weekWide = useWeekWide('week');
  const [month, setMonth] = useState(monthOf(days.selected ?? today));
  const first = monthOf(days.min ?? '1900-01-01');
  const last = monthOf(days.max ?? '2199-12-31');

  const stepButton = (months: number, icon: IconName, label: string) => {
    const wanted = dayjs(`${month}-01`).add(months, 'month').format('YYYY-MM');
    const target = wanted < first ? first : wanted > last ? last : wanted;
    const show = () => {
      setMonth(target);
      onMonthChange?.(target);
    };
    return (
      <IconButton plain icon={icon} label={label} disabled={target === month} onPress={show} />
    );
  };

  return (
    <Column gap="xxs" style={weekWide}>
      <Row style={styles.tight}>
        {stepButton(-12, 'play-back-outline', t('common.calendar.previousYear'))}
        {stepButton(-1, 'chevron-back', t('common.calendar.previousMonth'))}
        <Text aria-live="polite" variant="strong" centered style={styles.equal}>
          {dateText(`${month}-01`, 'month')}
        </Text>
        {stepButton(1, 'chevron-forward', t('common.calendar.nextMonth'))}
        {stepButton(12, 'play-forward-outline', t('common.calendar.nextYear'))}
      </Row>
      <CalendarDaysContext value={{ ...days, today }}>
        <Calendar
          key={month}
          initialDate={`${month}-01`}
          firstDay={1}
          hideExtraDays
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </CalendarDaysContext>
    </Column>
  );
}
