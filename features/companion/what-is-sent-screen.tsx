import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Divider } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { Spinner } from '@/components/when-loaded';
import type { Disclosure, Section } from '@/core/companion';
import { useProfile } from '@/hooks/use-profile';
import { useSession } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import { isUnreachable } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';

import { fetchDisclosure, type Subject } from './companion-calls';

const FOLDED_LINES = 3;

function SectionCard({ title, lines }: Section) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const folds = lines.length > FOLDED_LINES + 1;
  const label = open
    ? t('companion.sent.showFewer')
    : t('companion.sent.showAll', { count: lines.length });
  return (
    <Card title={title}>
      {(folds && !open ? lines.slice(0, FOLDED_LINES) : lines).map((line, index) => (
        <Column key={index} gap="sm">
          {index > 0 && <Divider />}
          <Text selectable variant="note">
            {line}
          </Text>
        </Column>
      ))}
      {folds && (
        <Button
          compact
          variant="soft"
          label={label}
          aria-label={t('common.labelled', { label: title, value: label })}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      )}
    </Card>
  );
}

function Disclosed({ provider, briefing: { facts, turns, instructions, task } }: Disclosure) {
  const { t } = useTranslation();
  const messages = turns.map(({ role, text }) =>
    t('common.labelled', {
      label: t(role === 'user' ? 'companion.you' : 'companion.title'),
      value: text,
    }),
  );
  return (
    <>
      <Notice
        title={provider ? t('companion.sent.intro', provider) : t('companion.sent.introUnnamed')}
        text={t(task ? 'companion.sent.extraInsight' : 'companion.sent.extra')}
      />
      {facts.map((section) => (
        <SectionCard key={section.title} {...section} />
      ))}
      {turns.length > 0 && <SectionCard title={t('companion.sent.turns')} lines={messages} />}
      <SectionCard
        title={t('companion.sent.instructions')}
        lines={task ? [task, ...instructions] : instructions}
      />
    </>
  );
}

export function WhatIsSentScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { workoutId, series, includeSickDays } = useLocalSearchParams<Subject>();
  const asker = { profileId: useProfile().id, today: useToday() };
  const params = { ...asker, workoutId, series, includeSickDays };
  const { data, error, refetch } = useQuery({
    queryKey: ['companion', 'prompt', params],
    queryFn: () => fetchDisclosure(session, params),
    // An earlier copy is no longer what would be sent.
    gcTime: 0,
  });
  return (
    <Screen title={t('companion.sent.title')}>
      {error ? (
        <Notice
          kind={isUnreachable(error) ? 'offline' : 'error'}
          title={errorText(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      ) : data ? (
        <Disclosed {...data} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
