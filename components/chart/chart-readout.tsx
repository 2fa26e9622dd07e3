import { StyleSheet } from 'react-native';

import { Badge } from '@/components/badge';
import { Inset } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { SIZE, SPACE } from '@/constants/theme';
import { addDays } from '@/core/dates';
import { useToday } from '@/hooks/use-today';
import { dayText } from '@/services/format';

import type { DayReading } from './chart-text';
import type { DayAction } from './chart-types';
import { LineSwatch } from './line-swatch';
import { OWN_LAYER } from './own-layer';
import type { Plot } from './plot';
import { chosenDay, useDayReading, type Cursor } from './use-cursor';

const styles = StyleSheet.create({
  readout: {
    paddingTop: 0,
    paddingBottom: SPACE.sm,
    paddingHorizontal: 14,
    gap: SPACE.xxs,
    ...OWN_LAYER,
  },
  day: { minHeight: SIZE.touch, paddingVertical: SPACE.xxs, alignContent: 'center' },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { alignItems: 'baseline', rowGap: 0 },
  value: { maxWidth: '55%', textAlign: 'right' },
});

function LineRow({ line, logged, value, note }: DayReading['lines'][number]) {
  return (
    <Row>
      <LineSwatch tone={line.hue} dash={line.dash} mark={line.mark} />
      <Row fill wrap style={styles.name}>
        <Text variant="note">{line.name}</Text>
        {note !== undefined && (
          <Text variant="small" tone="supporting">
            {note}
          </Text>
        )}
      </Row>
      <Text
        variant={logged ? 'strong' : 'body'}
        tone={logged ? line.hue : 'supporting'}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

interface Props {
  plot: Plot;
  cursor: Cursor;
}

function DayButton({ plot, cursor, label, onPress }: Props & DayAction) {
  const press = () => onPress(addDays(plot.span.from, chosenDay(cursor.getState(), plot)));
  return (
    <Tappable onPress={press} style={styles.action}>
      <Text variant="label" tone="action">
        {label}
      </Text>
      <Icon name="chevron-forward" tone="action" size={16} />
    </Tappable>
  );
}

/** The chosen day's values and events. With a swatch for each line, it is the legend too. */
export function ChartReadout({ plot, cursor, dayAction }: Props & { dayAction?: DayAction }) {
  const today = useToday();
  const { date, lines, bands } = useDayReading(cursor, plot);
  return (
    <Inset testID="chart-readout" style={styles.readout}>
      <Row>
        <Row fill wrap style={styles.day}>
          <Text variant="strong">{dayText(date, today)}</Text>
          {bands.map(({ label, hue, icon }, index) => (
            <Badge key={index} label={label} hue={hue} icon={icon} />
          ))}
        </Row>
        {dayAction && <DayButton {...dayAction} plot={plot} cursor={cursor} />}
      </Row>
      {lines.map((line, index) => (
        <LineRow key={index} {...line} />
      ))}
      {plot.target && (
        <Row>
          <LineSwatch tone="supporting" dash="dashed" />
          <Text variant="note">{plot.target.label}</Text>
        </Row>
      )}
      {bands.map(
        ({ detail }, index) =>
          detail !== undefined && (
            <Text key={index} variant="note" tone="supporting" numberOfLines={2}>
              {detail}
            </Text>
          ),
      )}
    </Inset>
  );
}
