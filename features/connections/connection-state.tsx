import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import type { HueName, IconName } from '@/constants/theme';
import { connectionStatus } from '@/core/connections';
import { localDateOf } from '@/core/dates';
import type { Connection } from '@/core/schemas';
import { usePremium } from '@/features/premium';
import { useToday } from '@/hooks/use-today';
import { dateText, dayText } from '@/services/format';

const BADGES = {
  connected: { icon: 'checkmark-circle', hue: 'done' },
  syncing: { icon: 'sync', hue: 'water' },
  error: { icon: 'alert-circle', hue: 'error' },
  paused_no_premium: { icon: 'pause-circle', hue: 'caution' },
} satisfies Record<string, { icon: IconName; hue: HueName }>;

/** How a connection is doing, and what the person can do about anything that is amiss. */
export function ConnectionState({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const today = useToday();
  const status = connectionStatus(connection, usePremium());
  if (status === 'disconnected') return null;

  const { provider, lastSyncAt, syncing, problem } = connection;
  const name = t(`connections.providers.${provider}.name`);
  const shown = syncing && status !== 'paused_no_premium' ? 'syncing' : status;

  return (
    <>
      <Row wrap spread aria-live="polite">
        <Badge label={t(`connections.status.${shown}`)} {...BADGES[shown]} />
        <Text variant="note" tone="supporting">
          {lastSyncAt === null
            ? t('connections.neverSynced')
            : t('connections.lastSync', {
                day: dayText(localDateOf(lastSyncAt), today),
                time: dateText(lastSyncAt, 'time'),
              })}
        </Text>
      </Row>
      {shown === 'syncing' && lastSyncAt === null && (
        <Text variant="note">{t('connections.firstImport')}</Text>
      )}
      {shown === 'error' && problem && (
        <Notice
          kind={problem === 'rate_limited' ? 'caution' : 'error'}
          title={t(`connections.problems.${problem}.title`, { name })}
          text={
            problem === 'forbidden'
              ? t(`connections.providers.${provider}.forbidden`)
              : t(`connections.problems.${problem}.text`)
          }
        />
      )}
      {shown === 'connected' && connection.partialAccess && (
        <Notice
          title={t('connections.partialAccess.title')}
          text={t('connections.partialAccess.text')}
        />
      )}
      {status === 'connected' &&
        (['withheld', 'unreadable'] as const)
          .filter((reason) => connection[reason] > 0)
          .map((reason) => (
            <Notice
              key={reason}
              kind={reason === 'withheld' ? 'info' : 'caution'}
              title={t(`connections.${reason}.title`, { count: connection[reason] })}
              text={t(`connections.${reason}.text`, { name })}
            />
          ))}
    </>
  );
}
