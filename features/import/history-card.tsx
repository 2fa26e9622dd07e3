import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { FileImport } from '@/core/schemas';
import { useRecords } from '@/hooks/use-records';
import { useSession, useSyncStatus } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { dateText, spanText } from '@/services/format';
import { sayNotSaved, showToast } from '@/services/toasts';

import { undoImport } from './import-actions';
import { counted } from './import-text';

/** The profile's imports from any device, newest first, each with its way back. */
export function HistoryCard({ onUndone }: { onUndone: () => void }) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const today = useToday();
  const { rows } = useRecords('fileImport');
  // Undoing now would miss the readings that have not arrived yet.
  const isArriving = useSyncStatus(({ remaining }) => remaining > 0);
  const [asked, setAsked] = useState<FileImport | null>(null);
  const [busy, setBusy] = useState(false);

  async function undo(record: FileImport) {
    if (isArriving) return showToast({ text: t('dataImport.history.arriving'), failure: true });
    setBusy(true);
    await undoImport(journal, record).then(() => {
      setAsked(null);
      showToast({ text: t('dataImport.history.undone') });
      onUndone();
    }, sayNotSaved);
    setBusy(false);
  }

  if (rows.length === 0) return null;
  return (
    <Card title={t('dataImport.history.title')}>
      {[...rows]
        .sort((a, b) => b.createdAt - a.createdAt)
        .map((record) => (
          <Row key={record.id} gap="sm">
            <Column fill>
              <Text variant="strong">{record.fileName}</Text>
              <Text variant="note" tone="supporting">
                {spanText({ from: record.firstDate, to: record.lastDate }, today)}
              </Text>
              <Text variant="small" tone="quiet">
                {t('dataImport.history.added', {
                  ...counted(record.readings),
                  date: dateText(record.createdAt, 'withYear'),
                })}
              </Text>
            </Column>
            <Button
              compact
              variant="soft"
              label={t('common.undo')}
              aria-label={t('dataImport.history.undoNamed', { name: record.fileName })}
              onPress={() => setAsked(record)}
            />
          </Row>
        ))}
      {asked && (
        <ConfirmSheet
          title={t('dataImport.history.confirm')}
          text={t('dataImport.history.confirmText', {
            ...counted(asked.readings),
            name: asked.fileName,
          })}
          confirmLabel={t('dataImport.history.undo')}
          busy={busy}
          onConfirm={() => void undo(asked)}
          onClose={() => setAsked(null)}
        />
      )}
    </Card>
  );
}
