import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import type { LocalDate } from '@/core/dates';
import { useProfile } from '@/hooks/use-profile';

import { useWorkouts } from './use-workouts';
import { creditText, openWorkout, SPORT_LOOKS, workoutLine, workoutName } from './workout-display';

/** The day's workouts on Today. A day without one shows nothing. */
export function WorkoutsDayCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { workouts } = useWorkouts({ from: date, to: date });
  if (workouts.length === 0) return null;

  return (
    <Card
      title={t('workouts.title')}
      action={
        <Button
          compact
          variant="soft"
          label={t('workouts.seeAll')}
          onPress={() => router.push('/workouts')}
        />
      }
    >
      {[...workouts].reverse().map((workout) => (
        <ListRow
          key={workout.id}
          {...SPORT_LOOKS[workout.sport]}
          title={workoutName(workout)}
          note={`${workoutLine(workout, unitSystem)}\n${creditText(workout)}`}
          onPress={() => openWorkout(workout)}
        />
      ))}
    </Card>
  );
}
