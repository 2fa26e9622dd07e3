import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { addDays, datesIn, daysBetween, spanEnding, type LocalDate } from '@/core/dates';
import { useFromRecords } from '@/hooks/use-records';
import { themedStyles } from '@/hooks/use-theme';
import { dateText } from '@/services/format';

import { useNarrow } from './use-narrow';
import { useShownDate } from './use-shown-date';

const DAYS = 7;

const useStyles = themedStyles((theme) => ({
  strip: {
    flexDirection: 'row',
    marginTop: -SPACE.xxs,
    padding: SPACE.xxs,
    borderRadius: RADIUS.card,
    backgroundColor: theme.panel,
    boxShadow: theme.depth.resting,
  },
  widened: { marginHorizontal: -SPACE.gutter, borderRadius: 0 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: RADIUS.card - SPACE.xxs },
  selected: { backgroundColor: theme.hues.action.ink },
  dot: { width: 5, height: 5, marginTop: 2, borderRadius: RADIUS.round },
  logged: { backgroundColor: theme.hues.done.ink },
  loggedSelected: { backgroundColor: theme.text.onInk },
}));

interface StripDayProps {
  day: LocalDate;
  selected: boolean;
  onSelect: (day: LocalDate) => void;
}

function StripDay({ day, selected, onSelect }: StripDayProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const logged = useFromRecords('entry', { from: day, to: day }, (entries) => entries.length > 0);
  const name = dateText(day, 'full');
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={logged ? `${name}, ${t('today.hasEntries')}` : name}
      onPress={() => onSelect(day)}
      style={[styles.day, selected && styles.selected]}
    >
      <Text variant="small" tone={selected ? 'onInk' : 'supporting'} maxFontSizeMultiplier={1.3}>
        {dateText(day, 'weekday')}
      </Text>
      <Text variant="strong" tone={selected ? 'onInk' : 'main'} maxFontSizeMultiplier={1.5}>
        {Number(day.slice(-2))}
      </Text>
      <View style={[styles.dot, logged && (selected ? styles.loggedSelected : styles.logged)]} />
    </Tappable>
  );
}

export function DateStrip() {
  const styles = useStyles();
  const { t } = useTranslation();
  const narrow = useNarrow();
  const { date, today, show } = useShownDate();
  // Whole weeks back from today, so the days stay where they are when one is tapped.
  const last = addDays(date, daysBetween(date, today) % DAYS);
  return (
    <View
      role="radiogroup"
      aria-label={t('today.days')}
      style={[styles.strip, narrow && styles.widened]}
    >
      {datesIn(spanEnding(last, DAYS)).map((day) => (
        <StripDay key={day} day={day} selected={day === date} onSelect={show} />
      ))}
    </View>
  );
}
