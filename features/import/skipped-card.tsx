import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Inset } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import type { SkipGroup } from '@/core/import';

import { counted } from './import-text';

function SkipRow({ reason, count, examples }: SkipGroup) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const unit = examples[0]?.column === null ? 'rows' : 'values';
  return (
    <Column gap="xs">
      <ListRow
        title={t(`dataImport.skipped.reasons.${reason}`)}
        note={t(`dataImport.${unit}`, counted(count))}
        aria-expanded={isOpen}
        trailing={
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="supporting" size={18} />
        }
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Inset>
          {examples.map((skip, index) => (
            <Text key={index} variant="note">
              {t(skip.column === null ? 'dataImport.skipped.row' : 'dataImport.skipped.cell', {
                ...skip,
              })}
            </Text>
          ))}
          {count > examples.length && (
            <Text variant="note" tone="supporting">
              {t('dataImport.skipped.more', counted(count - examples.length))}
            </Text>
          )}
        </Inset>
      )}
    </Column>
  );
}

export function SkippedCard({ groups }: { groups: readonly SkipGroup[] }) {
  const { t } = useTranslation();
  if (groups.length === 0) return null;
  return (
    <Card title={t('dataImport.skipped.title')}>
      {groups.map((group) => (
        <SkipRow key={group.reason} {...group} />
      ))}
    </Card>
  );
}
