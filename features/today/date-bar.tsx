import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { deferred } from '@/components/deferred';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { addDays } from '@/core/dates';
import { themedStyles } from '@/hooks/use-theme';
import { useClock } from '@/hooks/use-today';
import { dateText, dayText } from '@/services/format';

import { partOfDay } from './part-of-day';
import { useShownDate } from './use-shown-date';

const CalendarSheet = deferred(async () => (await import('./calendar-sheet')).CalendarSheet);

const useStyles = themedStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.panel,
  },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.hues.action.wash,
  },
}));

export function DateBar() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { date, today, show } = useShownDate();
  const night = useClock(partOfDay) === 'night';
  const [choosing, setChoosing] = useState(false);

  const yesterday = addDays(today, -1);
  const day = dayText(date, today);
  const label = date < yesterday ? day : t('today.dayAndDate', { day, date: dateText(date) });
  return (
    <Row spread wrap>
      <Tappable
        aria-label={t('common.labelled', { label: t('today.chooseDay'), value: label })}
        onPress={() => setChoosing(true)}
        style={styles.chip}
      >
        <View style={styles.disc}>
          <Icon name="calendar" tone="action" size={15} />
        </View>
        <Text variant="label" tone="action">
          {label}
        </Text>
        <Icon name="chevron-down" tone="action" size={15} />
      </Tappable>
      {date < today && (
        <Button
          compact
          label={t('common.today')}
          aria-label={t('today.backToToday')}
          onPress={() => show(today)}
        />
      )}
      {date === today && night && (
        <Button
          compact
          icon="moon"
          label={t('today.logYesterday')}
          onPress={() => show(yesterday)}
        />
      )}
      {choosing && <CalendarSheet onClose={() => setChoosing(false)} />}
    </Row>
  );
}
