import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { SwitchRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { localDateOf } from '@/core/dates';
import { PrivacyLink } from '@/features/privacy';
import { useProfile } from '@/hooks/use-profile';
import { useProfiles } from '@/hooks/use-records';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import type { DeviceHealth } from '@/services/device-health';
import {
  healthSetupOf,
  syncHealth,
  turnOffHealth,
  turnOnHealth,
} from '@/services/device-health/health-sync';
import { dateText, dayText } from '@/services/format';

function HealthSwitch({ health }: { health: DeviceHealth }) {
  const { t } = useTranslation();
  const { now, newId } = useServices();
  const { journal } = useSession();
  const profileId = useProfile().id;
  const today = useToday();
  const stored = useStore(journal.documents.cache, () => healthSetupOf(journal));
  const takenByAnother = useProfiles().some(
    ({ id }) => id !== profileId && id === stored?.profileId && stored.status !== 'denied',
  );
  const { data: available } = useQuery({
    queryKey: ['device-health'],
    queryFn: health.isAvailable,
  });
  const {
    mutate: run,
    isPending,
    isError,
  } = useMutation({ mutationFn: (step: () => Promise<void>) => step() });

  if (available === false) return <Notice title={t(`deviceHealth.${health.kind}.missing`)} />;
  if (takenByAnother)
    return <Notice title={t('deviceHealth.taken.title')} text={t('deviceHealth.taken.text')} />;

  const parties = { journal, health, now };
  const setup = stored?.profileId === profileId ? stored : null;
  const on = setup !== null && setup.status !== 'denied';
  const syncedAt = on && setup.lastSyncAt;
  const turnOn = () => turnOnHealth(parties, { id: newId(), profileId });
  return (
    <>
      <SwitchRow
        icon="heart"
        hue="error"
        title={t(`deviceHealth.${health.kind}.name`)}
        note={
          isPending
            ? t('deviceHealth.working')
            : syncedAt
              ? t('deviceHealth.synced', {
                  day: dayText(localDateOf(syncedAt), today),
                  time: dateText(syncedAt, 'time'),
                })
              : t('deviceHealth.free')
        }
        value={on || isPending}
        disabled={isPending}
        onChange={(wanted) => run(wanted ? turnOn : () => turnOffHealth(journal))}
      />
      {!isPending && setup?.status === 'denied' && (
        <Notice
          kind="caution"
          title={t('deviceHealth.denied')}
          text={t(`deviceHealth.${health.kind}.denied`)}
          action={{ label: t('deviceHealth.openSettings'), onPress: health.openSettings }}
        />
      )}
      {!isPending && (isError || setup?.status === 'failed') && (
        <Notice
          kind="error"
          title={t('deviceHealth.failed')}
          action={{
            label: t('common.retry'),
            onPress: () => run(on ? () => syncHealth(parties) : turnOn),
          }}
        />
      )}
    </>
  );
}

export function DeviceHealthCard() {
  const { t } = useTranslation();
  const { deviceHealth } = useServices();
  return (
    <Card title={t('deviceHealth.title')}>
      <Text variant="note" tone="supporting">
        {t('deviceHealth.text')}
      </Text>
      {deviceHealth ? (
        <HealthSwitch health={deviceHealth} />
      ) : (
        <Notice
          title={t('deviceHealth.needsPhone.title')}
          text={t('deviceHealth.needsPhone.text')}
        />
      )}
      <PrivacyLink />
    </Card>
  );
}
