import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { usePremium } from '@/features/premium';
import type { Series } from '@/hooks/series';
import { useProfile } from '@/hooks/use-profile';
import { useAccount, useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';

import { askForInsight } from './companion-calls';
import { ConsentSheet } from './consent-sheet';
import { failureOf } from './failures';
import { ReplyCredit } from './reply-credit';
import { ReplyText } from './reply-text';
import { WhatIsSentButton } from './what-is-sent-button';

interface Props {
  series: readonly Series[];
  includeSickDays: boolean;
}

function Reading({ series, includeSickDays }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const { aiConsent } = useAccount();
  const asker = { profileId: useProfile().id, today: useToday() };
  const [consenting, setConsenting] = useState(false);

  const ids = series.map(({ id }) => id);
  const subject = { series: ids.join(), includeSickDays: String(includeSickDays) };
  const reading = useMutation({
    mutationFn: () => askForInsight(session, { ...asker, series: ids, includeSickDays }),
  });
  const failure = reading.isError && failureOf(reading.error);

  return (
    <Card
      title={t('companion.insight.title')}
      action={<IconTile name="sparkles" hue="energy" size={36} />}
    >
      <Column gap="sm" aria-live="polite">
        {reading.data && <ReplyText reply={reading.data} />}
        <Text variant={reading.data ? 'small' : 'note'} tone="supporting">
          {reading.data
            ? t('companion.disclaimer')
            : t('companion.insight.text', { names: series.map(({ name }) => name).join(', ') })}
        </Text>
        {reading.data && <ReplyCredit />}
      </Column>
      {failure && (
        <Notice
          kind={failure === 'unreachable' ? 'offline' : 'error'}
          title={t(`companion.failures.${failure}`)}
        />
      )}
      <Row wrap gap="xxs">
        {!reading.data && (
          <Button
            compact
            label={t(failure ? 'common.retry' : 'companion.insight.ask')}
            busy={reading.isPending}
            onPress={() => (aiConsent ? reading.mutate() : setConsenting(true))}
          />
        )}
        <WhatIsSentButton variant={reading.data ? 'soft' : 'plain'} subject={subject} />
      </Row>
      {consenting && (
        <ConsentSheet
          subject={subject}
          onAgreed={reading.mutate}
          onClose={() => setConsenting(false)}
        />
      )}
    </Card>
  );
}

export function AiInsightCard(props: Props) {
  const { series, includeSickDays } = props;
  if (!usePremium() || series.length === 0) return null;
  // A reading belongs to the chart that it was asked for.
  return <Reading key={[includeSickDays, ...series.map(({ id }) => id)].join()} {...props} />;
}
