import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout';
import { LongList } from '@/components/long-list';
import { Tappable } from '@/components/tappable';
import { Heading, Text } from '@/components/text';
import type { History } from '@/core/body';
import { groupBy } from '@/core/collections';
import { monthOf, type DailySeries } from '@/core/dates';
import type { Measurement } from '@/core/schemas';
import { meanOf } from '@/core/trends';
import { inUnit } from '@/core/units';
import { dateText } from '@/services/format';

import { amountText, changeText, valueText } from './body-text';
import type { BodyType } from './body-types';
import { useHistoryStyles } from './history-list.styles';

interface MonthItem {
  month: string;
  readings: readonly Measurement[];
}

/** A month's heading, or the place of a reading in the history. */
type Item = MonthItem | number;

/** Newest first. */
function itemsOf(readings: readonly Measurement[]): Item[] {
  const items: Item[] = [];
  let place = 0;
  for (const [month, own] of groupBy(readings, ({ date }) => monthOf(date))) {
    own.forEach(() => items.push(place++));
    items.push({ month, readings: own });
  }
  return items.reverse();
}

function MonthHeading({
  type,
  days,
  month,
  readings,
}: MonthItem & { type: BodyType; days: DailySeries }) {
  const styles = useHistoryStyles();
  const { t } = useTranslation();
  const mean = meanOf(
    [...new Set(readings.map(({ date }) => date))].flatMap((date) => days.get(date) ?? []),
  );
  return (
    <Row wrap spread style={styles.month}>
      <Heading level={3} variant="kicker" tone="supporting">
        {dateText(`${month}-01`, 'month')}
      </Heading>
      {mean !== null && (
        <Text variant="small" tone="supporting">
          {t('body.history.average', { value: valueText(type, mean) })}
        </Text>
      )}
    </Row>
  );
}

interface Props {
  type: BodyType;
  history: History<Measurement>;
  onOpen: (reading: Measurement) => void;
}

/**
 * A closing sheet gives the focus back to the control that opened it. If the list has reused that
 * for a reading far away, the page would jump there, so then it gets a new key.
 */
function useOpenerKey(id: string | undefined) {
  const [{ key, openedId }, setOpener] = useState<{ key: number; openedId?: string }>({ key: 0 });
  if (openedId && openedId !== id) setOpener({ key: key + 1 });
  return [key, () => setOpener({ key, openedId: id })] as const;
}

function ReadingRow({
  type,
  history: { readings, days },
  place,
  onOpen,
}: Props & { place: number }) {
  const styles = useHistoryStyles();
  const { t } = useTranslation();
  const [older, reading, newer] = [readings[place - 1], readings[place], readings[place + 1]];
  const [key, markOpened] = useOpenerKey(reading?.id);
  if (!reading) return null;

  const inOtherMonth = (other?: Measurement) =>
    !other || monthOf(other.date) !== monthOf(reading.date);
  const size = (of: Measurement) => inUnit(of, type.unit).value;
  const notes = [
    reading.time,
    reading.unit !== type.shownUnit && amountText(type, reading, reading.unit),
    !days.has(reading.date) && t('body.history.notInTrend'),
    reading.source !== 'manual' &&
      t(reading.source === 'file_import' ? 'body.history.imported' : 'body.history.synced'),
  ].filter(Boolean);

  return (
    <Tappable
      key={key}
      testID="reading"
      onPress={() => {
        markOpened();
        onOpen(reading);
      }}
      style={[styles.row, inOtherMonth(newer) && styles.top, inOtherMonth(older) && styles.bottom]}
    >
      <Column fill>
        <Text>{dateText(reading.date, 'withWeekday')}</Text>
        {notes.length > 0 && (
          <Text variant="small" tone="quiet">
            {notes.join(' · ')}
          </Text>
        )}
      </Column>
      <Column style={styles.figures}>
        <Text variant="strong">{amountText(type, reading)}</Text>
        {older && (
          <Text variant="small" tone="quiet">
            {changeText(type, size(reading) - size(older))}
          </Text>
        )}
      </Column>
    </Tappable>
  );
}

/** Every reading by month. Only the rows in view exist, so ten years scroll like one. */
export function HistoryList({ header, ...props }: Props & { header: ReactElement }) {
  const styles = useHistoryStyles();
  const { readings, days } = props.history;
  const items = useMemo(() => itemsOf(readings), [readings]);
  return (
    <LongList
      data={items}
      keyExtractor={(item) => (typeof item === 'number' ? `${readings[item]?.id}` : item.month)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'number' ? (
          <ReadingRow {...props} place={item} />
        ) : (
          <MonthHeading {...item} type={props.type} days={days} />
        )
      }
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
