import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { windowEnding } from '@/core/chat';
import { useWorkouts, WorkoutRow } from '@/features/workouts';
import { useToday } from '@/hooks/use-today';

import type { WorkoutRef } from './composer-store';
import { useComposer } from './use-composer';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

export function LinkWorkoutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const composer = useComposer();
  const today = useToday();
  const { workouts, ...read } = useWorkouts(windowEnding(today));
  const [shown, setShown] = useState(FIRST_SHOWN);

  function link(workout: WorkoutRef) {
    composer.link(workout);
    onClose();
  }
  function openWorkouts() {
    onClose();
    router.push('/workouts');
  }

  return (
    <Sheet title={t('companion.link.button')} text={t('companion.link.text')} onClose={onClose}>
      <WhenLoaded read={read}>
        {workouts.slice(0, shown).map((workout, index) => (
          <Fragment key={workout.id}>
            {index < 2 && (
              <Text variant="kicker" tone={index === 0 ? 'action' : 'supporting'}>
                {t(index === 0 ? 'companion.link.latest' : 'companion.link.earlier')}
              </Text>
            )}
            <WorkoutRow workout={workout} onPress={() => link(workout)} />
          </Fragment>
        ))}
        {workouts.length > shown && (
          <Button
            variant="soft"
            label={t('companion.link.more')}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
        {workouts.length === 0 && (
          <EmptyState
            title={t('companion.link.emptyTitle')}
            text={t('companion.link.emptyText')}
            action={{ label: t('companion.link.open'), onPress: openWorkouts }}
          />
        )}
      </WhenLoaded>
    </Sheet>
  );
}
