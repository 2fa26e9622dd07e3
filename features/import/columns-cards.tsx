import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { FactRow } from '@/components/fact-row';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { LEAVE_OUT, type ColumnPreview } from '@/core/import';

import { ColumnSheet } from './column-sheet';
import type { Review } from './import-actions';
import { counted, namesText } from './import-text';
import type { Choose } from './use-review';
import { useTargetDisplay } from './use-target-display';

function ColumnRow({ column, onOpen }: { column: ColumnPreview; onOpen: (key: string) => void }) {
  const { t } = useTranslation();
  const { lookOf, readingText } = useTargetDisplay();
  const { target, example, settings, name, count, choice } = column;
  const look = target ? lookOf(target) : ({ name, hue: 'caution', icon: 'help' } as const);
  const isOpen = settings.some(({ value }) => value === null);
  const isNew = target !== null && target.kind !== 'body' && target.isNew;
  const title = isNew ? t('dataImport.columns.new', { name: look.name }) : look.name;
  const row = { title, icon: look.icon, hue: look.hue };

  if (choice === null) return <FactRow {...row} note={t('dataImport.readings', counted(count))} />;

  const lines = [
    count > 0 ? t('dataImport.columns.from', { ...counted(count), name }) : namesText([name]),
    isOpen
      ? t('dataImport.columns.waiting')
      : example.reading &&
        t('dataImport.columns.example', {
          text: example.text,
          value: readingText(example.reading),
        }),
  ];
  return (
    <ListRow {...row} note={lines.filter(Boolean).join('\n')} onPress={() => onOpen(column.key)} />
  );
}

/** Where each column goes, and those that go nowhere. A tap on either changes it. */
export function ColumnsCards({ review, onChoose }: { review: Review; onChoose: Choose }) {
  const { t } = useTranslation();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const { columns, unusable } = review.preview;
  const used = columns.filter(({ choice }) => choice !== LEAVE_OUT);
  const leftOut = columns.filter(({ choice }) => choice === LEAVE_OUT);
  const open = columns.find(({ key }) => key === openKey);
  const addAll = () =>
    leftOut.forEach(({ key, suitedNewTarget }) => onChoose([key], suitedNewTarget));

  return (
    <>
      {used.length > 0 && (
        <Card title={t('dataImport.columns.title')}>
          {used.map((column) => (
            <ColumnRow key={column.key} column={column} onOpen={setOpenKey} />
          ))}
        </Card>
      )}

      {leftOut.length + unusable.length > 0 && (
        <Card
          title={t('dataImport.leftOut.title')}
          action={
            leftOut.length > 1 && (
              <Button
                compact
                variant="soft"
                label={t('dataImport.leftOut.addAll')}
                onPress={addAll}
              />
            )
          }
        >
          {leftOut.length > 0 && (
            <>
              <Text variant="note" tone="supporting">
                {t('dataImport.leftOut.text')}
              </Text>
              <Row wrap>
                {leftOut.map(({ key, name }) => (
                  <Chip key={key} icon="add" label={name} onPress={() => setOpenKey(key)} />
                ))}
              </Row>
            </>
          )}
          {unusable.length > 0 && (
            <Text variant="note" tone="supporting">
              {t('dataImport.leftOut.unusable', { columns: namesText(unusable) })}
            </Text>
          )}
        </Card>
      )}

      {open && (
        <ColumnSheet
          column={open}
          destination={review.destination}
          onChoose={onChoose}
          onClose={() => setOpenKey(null)}
        />
      )}
    </>
  );
}
