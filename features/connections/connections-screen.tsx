import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout';
import { OptionCard } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { PROVIDER_IDS } from '@/core/connections';
import { DeviceHealthCard } from '@/features/device-health';
import { usePremium } from '@/features/premium';
import { useRecords } from '@/hooks/use-records';
import { useIsOffline } from '@/hooks/use-session';
import { errorText } from '@/services/error-text';

import { ConsentAnswer } from './consent-answer';
import { ProviderCard } from './provider-card';
import { useConnectMethods, useFollowImport } from './use-connection-calls';

export function ConnectionsScreen() {
  const { t } = useTranslation();
  const premium = usePremium();
  const offline = useIsOffline();
  const methods = useConnectMethods();
  const linked = useRecords('connection').rows.filter(({ status }) => status !== 'disconnected');
  useFollowImport(!offline && linked.some(({ syncing }) => syncing));
  const pitch = linked.length > 0 ? 'lapsed' : 'free';

  return (
    <Screen title={t('connections.title')}>
      <ConsentAnswer />
      <DeviceHealthCard />
      <Column gap="xxs">
        <Heading>{t('connections.services')}</Heading>
        <Text variant="note" tone="supporting">
          {t('connections.servicesNote')}
        </Text>
      </Column>
      {offline && (
        <Notice kind="offline" title={t('common.offline')} text={t('connections.offline')} />
      )}
      {!offline && methods.isLoadingError && (
        <Notice
          kind="error"
          title={errorText(methods.error)}
          action={{ label: t('common.retry'), onPress: () => void methods.refetch() }}
        />
      )}
      {!premium && (
        <Notice
          kind={pitch === 'lapsed' ? 'caution' : 'info'}
          title={t(`connections.${pitch}.title`)}
          text={t(`connections.${pitch}.text`)}
          action={{
            label: t(`connections.${pitch}.action`),
            onPress: () => router.push('/premium'),
          }}
        />
      )}
      {PROVIDER_IDS.map((provider) => (
        <ProviderCard
          key={provider}
          provider={provider}
          method={methods.data?.[provider]}
          connection={linked.find((connection) => connection.provider === provider)}
        />
      ))}
      {linked.length > 0 && (
        <OptionCard
          icon="stopwatch-outline"
          title={t('connections.seeWorkouts')}
          onPress={() => router.push('/workouts')}
        />
      )}
    </Screen>
  );
}
