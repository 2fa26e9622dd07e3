import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { addDays } from '@/core/dates';
import { themedStyles, useTheme } from '@/hooks/use-theme';

import { spokenDay } from './chart-text';
import { clamp, columnWidth, xOf, yOf, type Frame } from './geometry';
import { OWN_LAYER } from './own-layer';
import { pointedDay, type Plot } from './plot';
import { useScrubInput } from './use-scrub-input';
import { chosenDay, useChosenDay, useDayReading, type Cursor } from './use-cursor';

const DOT = 12;

const useStyles = themedStyles((theme) => ({
  surface: { position: 'absolute', inset: 0, borderRadius: 6 },
  cursor: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none', ...OWN_LAYER },
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 6,
    opacity: 0.16,
    backgroundColor: theme.hues.action.ink,
  },
  dot: {
    position: 'absolute',
    top: -DOT / 2,
    left: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.panel,
  },
}));

interface Props {
  plot: Plot;
  frame: Frame;
  cursor: Cursor;
}

export function ChartCursor({ plot, frame, cursor }: Props) {
  const styles = useStyles();
  const { hues } = useTheme();
  const day = useChosenDay(cursor, plot);
  const date = addDays(plot.span.from, day);
  const width = clamp(columnWidth(frame), 3, 24);
  return (
    <View style={[styles.cursor, { transform: [{ translateX: xOf(day, frame) }] }]}>
      <View style={[styles.column, { width, left: -width / 2 }]} />
      {plot.lines.map(({ values, axis, hue }, index) => {
        const value = values.get(date);
        if (value === undefined) return null;
        const transform = [{ translateY: yOf(value, axis, frame) }];
        return (
          <View key={index} style={[styles.dot, { backgroundColor: hues[hue].ink, transform }]} />
        );
      })}
    </View>
  );
}

/** The surface that moves the cursor. To a screen reader it is a slider over the days. */
export function ChartScrubber({ plot, frame, cursor }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const reading = useDayReading(cursor, plot);

  const choose = (next: number) =>
    cursor.setState(addDays(plot.span.from, clamp(next, 0, plot.days - 1)));
  const input = useScrubInput({
    moveTo: (x) => choose(pointedDay(x, plot, frame)),
    moveBy: (days) => choose(chosenDay(cursor.getState(), plot) + days),
  });

  return (
    <View
      {...input}
      role="slider"
      aria-label={t('insight.chart.day')}
      aria-valuemin={1}
      aria-valuemax={plot.days}
      aria-valuenow={reading.day + 1}
      aria-valuetext={spokenDay(reading)}
      style={[styles.surface, input.style]}
    />
  );
}
