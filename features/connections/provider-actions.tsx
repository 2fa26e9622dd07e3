import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';
import { usePremium } from '@/features/premium';
import { useIsOffline } from '@/hooks/use-session';
import { showToast } from '@/services/toasts';

import { KeySheet } from './key-sheet';
import type { ProviderProps } from './provider-card';
import { refusalText } from './refusal-text';
import { useAskConsent, useDisconnect, useSyncNow } from './use-connection-calls';

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

const onError = (error: unknown) => showToast({ text: refusalText(error), failure: true });

export function ProviderActions({ provider, method, connection }: ProviderProps) {
  const { t } = useTranslation();
  const premium = usePremium();
  const offline = useIsOffline();
  const askConsent = useAskConsent(provider);
  const syncNow = useSyncNow(provider);
  const disconnect = useDisconnect(provider);
  const [sheet, setSheet] = useState<'key' | 'disconnect' | null>(null);

  const name = t(`connections.providers.${provider}.name`);
  const usable = premium && method !== null;
  const lacksAccess =
    !connection ||
    connection.partialAccess ||
    connection.problem === 'unauthorized' ||
    connection.problem === 'forbidden';

  const button = (action: 'connect' | 'reconnect' | 'syncNow' | 'disconnect') => ({
    compact: true,
    label: t(`connections.${action}`),
    'aria-label': t('common.labelled', { label: name, value: t(`connections.${action}`) }),
    disabled: offline,
    style: styles.button,
  });
  const closeSheet = () => setSheet(null);

  return (
    <>
      {!connection && disconnect.data?.revoked === false && (
        <Notice
          title={t('connections.leave.done', { name })}
          text={t('connections.leave.notRevoked', { name })}
        />
      )}
      {(usable || connection) && (
        <Row wrap>
          {usable && lacksAccess && (
            <Button
              {...button(connection ? 'reconnect' : 'connect')}
              icon="link"
              disabled={offline || !method}
              busy={askConsent.isPending}
              onPress={() =>
                method === 'key' ? setSheet('key') : askConsent.mutate(undefined, { onError })
              }
            />
          )}
          {usable && connection && (
            <Button
              {...button('syncNow')}
              variant="soft"
              icon="sync"
              busy={syncNow.isPending || (connection.syncing && !offline)}
              onPress={() => syncNow.mutate(undefined, { onError })}
            />
          )}
          {connection && (
            <Button
              {...button('disconnect')}
              variant="soft"
              hue="slate"
              onPress={() => setSheet('disconnect')}
            />
          )}
        </Row>
      )}
      {sheet === 'key' && <KeySheet provider={provider} onClose={closeSheet} />}
      {sheet === 'disconnect' && (
        <ConfirmSheet
          title={t('connections.leave.title', { name })}
          text={t('connections.leave.text')}
          confirmLabel={t('connections.disconnect')}
          busy={disconnect.isPending}
          onConfirm={() => disconnect.mutate(undefined, { onSuccess: closeSheet, onError })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
