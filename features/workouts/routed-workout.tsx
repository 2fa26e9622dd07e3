import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen, Screen } from '@/components/screen';
import { WhenLoaded } from '@/components/when-loaded';
import type { Workout } from '@/core/schemas';

import { useWorkout } from './use-workouts';

/** Shows a screen for the workout that the address names, once it has been read. */
export function RoutedWorkout({
  screen: Content,
}: {
  screen: ComponentType<{ workout: Workout }>;
}) {
  const { t } = useTranslation();
  const { id, date } = useLocalSearchParams();
  const read = useWorkout(String(id), typeof date === 'string' ? date : null);

  if (read.workout) return <Content key={read.workout.id} workout={read.workout} />;
  if (read.status === 'ready') return <NotFoundScreen />;
  return (
    <Screen title={t('workouts.sports.other')}>
      <WhenLoaded read={read}>{null}</WhenLoaded>
    </Screen>
  );
}
