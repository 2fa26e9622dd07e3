import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { localDateOf } from '@/core/dates';
import { useJournalMeta, useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { dateText, dayText } from '@/services/format';

import { RefusedList } from './refused-list';
import { useSyncSummary } from './use-sync-summary';

function StateCard() {
  const { t } = useTranslation();
  const today = useToday();
  const { icon, hue, title, text } = useSyncSummary();
  const lastSyncAt = useJournalMeta((meta) => meta.lastSyncAt);
  // A round that fails says so through the summary.
  const round = useMutation({ mutationFn: useSession().sync.now });
  return (
    <HeroCard hue={hue}>
      <IconTile name={icon} hue={hue} size={52} />
      <Column gap="xxs" aria-live="polite">
        <Heading variant="hero">{title}</Heading>
        <Text tone="supporting">{text}</Text>
      </Column>
      <Divider />
      <Row spread wrap>
        <Text variant="note" tone="supporting">
          {t('sync.lastSync')}
        </Text>
        <Text variant="label">
          {lastSyncAt === null
            ? t('sync.never')
            : t('sync.moment', {
                day: dayText(localDateOf(lastSyncAt), today),
                time: dateText(lastSyncAt, 'time'),
              })}
        </Text>
      </Row>
      <Button icon="sync" label={t('sync.now')} busy={round.isPending} onPress={round.mutate} />
    </HeroCard>
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('sync.title')}>
      <StateCard />
      <RefusedList />
      <Text variant="note" tone="supporting">
        {t('sync.about')}
      </Text>
    </Screen>
  );
}
