import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/card';
import { IconTile } from '@/components/icon';
import { OptionCard } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Heading, Text } from '@/components/text';
import { Spinner } from '@/components/when-loaded';

import { ImportProblem } from './import-problem';
import type { FitImport } from './use-fit-import';

/** The Workouts screen of a profile that has none. */
export function FirstWorkout({ start, busy, problem }: FitImport) {
  const { t } = useTranslation();
  return (
    <Screen title={t('workouts.title')}>
      <HeroCard>
        <IconTile name="stopwatch" size={52} />
        <Heading variant="hero">{t('workouts.list.emptyTitle')}</Heading>
        <Text tone="supporting">{t('workouts.list.emptyText')}</Text>
      </HeroCard>
      <ImportProblem problem={problem} />
      <OptionCard
        recommended
        icon="document-attach"
        title={t('workouts.import.action')}
        note={t('workouts.list.importNote')}
        disabled={busy}
        onPress={start}
      />
      <OptionCard
        icon="link"
        hue="water"
        title={t('workouts.list.connect')}
        note={t('workouts.list.connectNote')}
        onPress={() => router.push('/connections')}
      />
      {busy && <Spinner />}
    </Screen>
  );
}
