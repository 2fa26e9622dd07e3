import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout';
import { LongList } from '@/components/long-list';
import { EmptyState } from '@/components/notice';
import { Heading, Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { SIZE, SPACE } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { dateText } from '@/services/format';

import { TwoEnds } from './two-ends';
import { useWorkoutList, type Kind, type ListItem } from './use-workout-list';
import { workoutLine } from './workout-display';
import { WorkoutRow } from './workout-row';

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm, paddingBottom: SIZE.tabBar },
  month: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, paddingHorizontal: SPACE.xxs },
  workout: { marginBottom: SPACE.xs },
});

/** A filter replaces the rows, and the list should not chase one that stays. */
const STAY_PUT = { disabled: true };

/** The list measures every drawn row whenever one is reused, and a browser would draw twice as far. */
const DRAW_DISTANCE = 250;

function MonthHeading({ month }: { month: Extract<ListItem, { type: 'month' }> }) {
  const units = useProfile().unitSystem;
  return (
    <TwoEnds style={styles.month}>
      <Heading variant="strong">{dateText(`${month.key}-01`, 'month')}</Heading>
      <Text variant="small" tone="supporting">
        {workoutLine(month.totals, units)}
      </Text>
    </TwoEnds>
  );
}

const renderItem = ({ item }: { item: ListItem }) =>
  item.type === 'month' ? (
    <MonthHeading month={item} />
  ) : (
    <WorkoutRow workout={item.workout} band={item.band} style={styles.workout} />
  );

interface Props {
  months: readonly string[];
  kind: Kind;
  header: ReactNode;
}

export function WorkoutList({ months, kind, header }: Props) {
  const { t } = useTranslation();
  const { items, read, loadMore } = useWorkoutList(months, kind);

  return (
    <LongList
      // Rows that arrive at the top would come last for a keyboard, unless the list starts afresh.
      key={`${kind}/${items[1]?.key}`}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.reusedAs}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={STAY_PUT}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<Column gap="md">{header}</Column>}
      ListFooterComponentStyle={styles.month}
      ListFooterComponent={
        <WhenLoaded read={read}>
          {items.length === 0 && (
            <EmptyState
              title={t(kind === 'all' ? 'workouts.list.none' : 'workouts.list.noneOfKind')}
              text={t(kind === 'all' ? 'workouts.list.noneText' : 'workouts.list.noneOfKindText')}
            />
          )}
        </WhenLoaded>
      }
    />
  );
}
