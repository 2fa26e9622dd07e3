import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, Inset } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ConfirmSheet } from '@/components/sheet';
import { Heading, Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { profileIdOf } from '@/core/records';
import { useMetrics } from '@/features/metrics';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';
import { useJournalMeta, useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import {
  discardRefused,
  refusedChanges,
  retryRefused,
  type RefusedChange,
} from '@/services/sync/outbox';
import { sayNotSaved } from '@/services/toasts';

import { changeWords, reasonWords } from './refusal-words';
import { counted } from './use-sync-summary';

/** A refused import can be thousands of rows, all for the same reason. */
const MOST_SHOWN = 20;

function Choices({ changes }: { changes: RefusedChange[] }) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const [asking, setAsking] = useState(false);
  const amount = counted(changes.length);

  const settle = (action: typeof retryRefused) =>
    action(journal, changes).then(() => setAsking(false), sayNotSaved);
  return (
    <Row wrap>
      <Button
        compact
        variant="soft"
        icon="refresh"
        label={t('sync.retry', amount)}
        onPress={() => settle(retryRefused)}
      />
      <Button
        compact
        variant="plain"
        hue="error"
        label={t('sync.discard', amount)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('sync.discardTitle', amount)}
          text={t('sync.discardText')}
          confirmLabel={t('sync.discard', amount)}
          onConfirm={() => settle(discardRefused)}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

function RefusedCard({ change }: { change: RefusedChange }) {
  const known = { metrics: useMetrics(), habits: useRecords('habit').rows };
  const { title, note } = changeWords(change, known, useToday());
  return (
    <Card role="group" aria-label={title}>
      <Column>
        <Heading variant="strong">{title}</Heading>
        <Text variant="note" tone="supporting">
          {note}
        </Text>
      </Column>
      <Inset hue="error">
        <Text variant="note">{reasonWords(change.reason)}</Text>
      </Inset>
      <Choices changes={[change]} />
    </Card>
  );
}

/** The open profile's refused changes. Of other profiles' it tells only how many there are. */
export function RefusedList() {
  const { t } = useTranslation();
  const { journal } = useSession();
  const profileId = useProfile().id;
  const counts = useJournalMeta(({ refused }) => refused);
  const query = useQuery({
    queryKey: ['refused', counts],
    queryFn: () => refusedChanges(journal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const all = query.data ?? [];
  const own = all.filter(({ row }) => profileIdOf(row) === profileId);
  return (
    <WhenLoaded read={{ status: query.isError ? 'failed' : 'ready', retry: query.refetch }}>
      {own.length > 1 && <Choices changes={own} />}
      {own.slice(0, MOST_SHOWN).map((change) => (
        <RefusedCard key={change.row.id} change={change} />
      ))}
      {own.length > MOST_SHOWN && (
        <Text tone="supporting">{t('sync.andMore', counted(own.length - MOST_SHOWN))}</Text>
      )}
      {all.length > own.length && (
        <Notice
          kind="caution"
          title={t('sync.elsewhere', counted(all.length - own.length))}
          text={t('sync.elsewhereText')}
        />
      )}
    </WhenLoaded>
  );
}
