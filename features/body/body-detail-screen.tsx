import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { EmptyState, Notice } from '@/components/notice';
import { NotFoundScreen, Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { WhenLoaded } from '@/components/when-loaded';
import { isServerOwned } from '@/core/records';
import type { Measurement } from '@/core/schemas';
import { useToday } from '@/hooks/use-today';
import { dateText } from '@/services/format';

import { amountText } from './body-text';
import type { BodyType } from './body-types';
import { CustomTypeSheet } from './custom-type-sheet';
import { HistoryList } from './history-list';
import { useHistoryStyles } from './history-list.styles';
import { HistorySummary } from './history-summary';
import { ReadingSheet } from './reading-sheet';
import { useBodyHistory } from './use-body-history';
import { useBodyTypes } from './use-body-types';

function OpenedReading({
  type,
  row,
  onClose,
}: {
  type: BodyType;
  row: Measurement;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return isServerOwned({ type: 'measurement', row }) ? (
    <Sheet
      title={amountText(type, row)}
      text={dateText(row.date, 'full')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <Notice title={t('body.history.syncedTitle')} text={t('body.history.syncedText')} />
    </Sheet>
  ) : (
    <ReadingSheet type={type} date={row.date} editing={row} onClose={onClose} />
  );
}

function TypeDetail({ type }: { type: BodyType }) {
  const styles = useHistoryStyles();
  const { t } = useTranslation();
  const today = useToday();
  const { history, ...read } = useBodyHistory(type);
  const [sheet, open] = useState<'add' | 'customType' | Measurement | null>(null);
  const close = () => open(null);
  const add = () => open('add');

  return (
    <Screen
      fixed
      title={type.name}
      actions={
        type.custom ? (
          <>
            <IconButton
              icon="create-outline"
              label={t('body.custom.edit')}
              disabled={read.status !== 'ready'}
              onPress={() => open('customType')}
            />
            <IconButton icon="add" label={t('body.addReading')} onPress={add} />
          </>
        ) : (
          <Button
            compact
            icon="add"
            label={t('common.add')}
            aria-label={t('body.addReading')}
            onPress={add}
          />
        )
      }
    >
      {history.readings.length > 0 ? (
        <HistoryList
          type={type}
          history={history}
          onOpen={open}
          header={<HistorySummary type={type} history={history} />}
        />
      ) : (
        <View style={styles.content}>
          <WhenLoaded read={read}>
            <EmptyState
              title={t('body.noReadings')}
              text={t('body.history.emptyText')}
              action={{ label: t('body.history.addFirst'), onPress: add }}
            />
          </WhenLoaded>
        </View>
      )}
      {sheet === 'add' && <ReadingSheet type={type} date={today} onClose={close} />}
      {sheet === 'customType' && (
        <CustomTypeSheet
          editing={type.custom}
          readingCount={history.readings.length}
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && sheet && (
        <OpenedReading type={type} row={sheet} onClose={close} />
      )}
    </Screen>
  );
}

export function BodyDetailScreen() {
  const params = useLocalSearchParams<{ type: string }>();
  const type = useBodyTypes().find(({ id }) => id === params.type);
  return type ? <TypeDetail key={type.id} type={type} /> : <NotFoundScreen />;
}
