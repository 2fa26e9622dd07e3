import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Heading, Text } from '@/components/text';

import { PasskeyFailure } from './passkey-failure';
import { useOffer } from './use-offer';
import { useAddPasskey } from './use-passkeys';

export function PasskeyOfferCard() {
  const { t } = useTranslation();
  const { withdraw } = useOffer();
  const add = useAddPasskey();
  return (
    <Card>
      <Row gap="sm">
        <IconTile name="finger-print" />
        <Column fill>
          <Heading variant="strong">{t('passkeys.offer.title')}</Heading>
          <Text variant="note" tone="supporting">
            {t('passkeys.offer.text')}
          </Text>
        </Column>
      </Row>
      {add.isError && <PasskeyFailure error={add.error} during="add" />}
      <Row wrap>
        <Button compact label={t('passkeys.add')} busy={add.isPending} onPress={add.mutate} />
        <Button compact variant="plain" label={t('passkeys.offer.decline')} onPress={withdraw} />
      </Row>
    </Card>
  );
}
