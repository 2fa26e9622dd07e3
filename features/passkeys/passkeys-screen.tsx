import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column } from '@/components/layout';
import { EmptyState, Notice } from '@/components/notice';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { Spinner } from '@/components/when-loaded';
import { isUnreachable } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';
import { passkeysSupported } from '@/services/passkeys/support';

import { PasskeyFailure } from './passkey-failure';
import { PasskeyRow } from './passkey-row';
import { useAddPasskey, usePasskeys } from './use-passkeys';

function AddCard() {
  const { t } = useTranslation();
  const add = useAddPasskey();
  return (
    <HeroCard>
      <IconTile name="finger-print" size={52} />
      <Column gap="xxs">
        <Heading variant="hero">{t('passkeys.offer.title')}</Heading>
        <Text tone="supporting">{t('passkeys.about')}</Text>
      </Column>
      {add.isError && <PasskeyFailure error={add.error} during="add" />}
      {passkeysSupported() ? (
        <Button icon="add" label={t('passkeys.add')} busy={add.isPending} onPress={add.mutate} />
      ) : (
        <Notice title={t('passkeys.unsupported')} />
      )}
    </HeroCard>
  );
}

function PasskeyList() {
  const { t } = useTranslation();
  const { data, error, refetch } = usePasskeys();
  if (!data && error) {
    return (
      <Notice
        kind={isUnreachable(error) ? 'offline' : 'error'}
        title={t('passkeys.notListed')}
        text={errorText(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!data) return <Spinner />;
  if (data.length === 0) {
    return <EmptyState title={t('passkeys.empty.title')} text={t('passkeys.empty.text')} />;
  }
  return (
    <RowGroup title={t('passkeys.yours')}>
      {data.map((passkey) => (
        <PasskeyRow key={passkey.id} {...passkey} />
      ))}
    </RowGroup>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('passkeys.title')}>
      <AddCard />
      <PasskeyList />
    </Screen>
  );
}
