import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { Passkey } from '@/core/passkeys';
import { errorText } from '@/services/error-text';
import { dateText } from '@/services/format';

import { useRemovePasskey } from './use-passkeys';

export function PasskeyRow({ id, name, createdAt, lastUsedAt }: Passkey) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const removal = useRemovePasskey(id);
  const close = () => {
    removal.reset();
    setAsking(false);
  };
  return (
    <Row gap="sm">
      <IconTile name="key" hue="energy" />
      <Column fill>
        <Text variant="strong">{name}</Text>
        <Text variant="note" tone="supporting">
          {t('passkeys.addedOn', { date: dateText(createdAt, 'withYear') })}
        </Text>
        {lastUsedAt !== null && (
          <Text variant="note" tone="supporting">
            {t('passkeys.usedOn', { date: dateText(lastUsedAt, 'withYear') })}
          </Text>
        )}
      </Column>
      <IconButton
        plain
        icon="trash-outline"
        tone="error"
        label={t('passkeys.remove.named', { name })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('passkeys.remove.title')}
          text={t('passkeys.remove.text', { name })}
          confirmLabel={t('passkeys.remove.action')}
          busy={removal.isPending}
          onConfirm={removal.mutate}
          onClose={close}
        >
          {removal.isError && <Notice kind="error" title={errorText(removal.error)} />}
        </ConfirmSheet>
      )}
    </Row>
  );
}
