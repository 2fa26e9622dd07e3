import { createContext, use } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { RADIUS, type HueName } from '@/constants/theme';
import type { LocalDate } from '@/core/dates';
import { themedStyles, useTheme } from '@/hooks/use-theme';
import { dateText } from '@/services/format';

export interface DayMark {
  hue: HueName;
  /** What the mark means, for screen readers. */
  label: string;
  /** Washes the whole day as well as dotting it. */
  filled?: boolean;
}

export interface CalendarDays {
  selected?: LocalDate;
  min?: LocalDate;
  max?: LocalDate;
  marks?: ReadonlyMap<LocalDate, DayMark>;
  onSelect: (date: LocalDate) => void;
}

/** The calendar memoises its days by its own props, so ours reach them this way. */
export const CalendarDaysContext = createContext<(CalendarDays & { today: LocalDate }) | null>(
  null,
);

const useStyles = themedStyles((theme) => ({
  day: { alignSelf: 'stretch', minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  face: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1.5, borderColor: theme.hues.action.ink },
  selected: { backgroundColor: theme.hues.action.ink },
  dot: { position: 'absolute', bottom: 4, width: 5, height: 5, borderRadius: RADIUS.round },
}));

export function CalendarDay({ date: cell }: { date?: { dateString: string; day: number } }) {
  const styles = useStyles();
  const { hues, text } = useTheme();
  const days = use(CalendarDaysContext);
  if (!cell || !days) return null;

  const date = cell.dateString;
  const mark = days.marks?.get(date);
  const selected = date === days.selected;
  return (
    <Tappable
      aria-label={[dateText(date, 'full'), mark?.label].filter(Boolean).join(', ')}
      aria-current={selected ? 'date' : undefined}
      accessibilityState={{ selected }}
      disabled={date < (days.min ?? date) || date > (days.max ?? date)}
      onPress={() => days.onSelect(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.face,
          mark?.filled && { backgroundColor: hues[mark.hue].wash },
          date === days.today && styles.today,
          selected && styles.selected,
        ]}
      >
        <Text variant="label" tone={selected ? 'onInk' : 'main'} maxFontSizeMultiplier={1.4}>
          {cell.day}
        </Text>
        {mark && (
          <View
            style={[styles.dot, { backgroundColor: selected ? text.onInk : hues[mark.hue].ink }]}
          />
        )}
      </View>
    </Tappable>
  );
}
