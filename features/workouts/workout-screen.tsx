import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DataCredit } from '@/components/data-credit';
import { Notice } from '@/components/notice';
import { goBack, Screen } from '@/components/screen';
import { WhenLoaded } from '@/components/when-loaded';
import { addDays } from '@/core/dates';
import { remove } from '@/core/records';
import type { Workout } from '@/core/schemas';
import { SIMILAR_WITHIN_DAYS, type Breakdown } from '@/core/workouts';
import { useSave } from '@/hooks/use-save';

import { EarlierSessions } from './earlier-sessions';
import { ExerciseCard } from './exercise-card';
import { RoutedWorkout } from './routed-workout';
import { RunCards } from './run-cards';
import { ThatDayCard } from './that-day-card';
import { useBreakdown } from './use-breakdown';
import { workoutName } from './workout-display';
import { WorkoutHero } from './workout-hero';
import { ZonesCard } from './zones-card';

const EVER = '1900-01-01';

/** Shows the workout by itself at once, and its comparisons when the months before have been read. */
function Sections({ alone }: { alone: Breakdown }) {
  const { t } = useTranslation();
  const { workout, missing } = alone;
  // A record has to beat every session there has been.
  const history = useBreakdown(
    workout,
    alone.session.type === 'gym' ? EVER : addDays(workout.date, -SIMILAR_WITHIN_DAYS),
  );
  const compared = history.status === 'ready';
  const breakdown = compared && alone.session.type === 'gym' ? history.breakdown : alone;
  const { session } = breakdown;
  const gap = (['distance', 'laps', 'sets'] as const).find((part) => missing.includes(part));

  return (
    <>
      <WorkoutHero breakdown={breakdown} compared={compared} />
      {gap && <Notice title={t(`workouts.missing.${gap}`)} />}
      {!gap && 'segments' in session && <RunCards workout={workout} run={session} />}
      {session.type === 'gym' &&
        session.exercises.map((exercise) => (
          <ExerciseCard key={exercise.name ?? ''} exercise={exercise} compared={compared} />
        ))}
      <ZonesCard zones={alone.zones} missing={missing} />
      <ThatDayCard breakdown={alone} />
      {session.type !== 'summary' && (
        <Card title={t('workouts.earlier.title')}>
          <WhenLoaded read={history}>
            <EarlierSessions {...history.breakdown} />
            <DataCredit rows={history.similar} />
          </WhenLoaded>
        </Card>
      )}
    </>
  );
}

function Detail({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const save = useSave();
  const read = useBreakdown(workout);

  async function deleteWorkout() {
    const { id, profileId, date } = workout;
    // Leaving first spares the person a glimpse of a page whose workout is gone.
    goBack();
    await save(async (stored) => {
      const targets = await stored('workoutTarget', profileId, { from: date, to: date });
      const own = targets.filter((target) => target.workoutId === id);
      return [remove('workout', workout), ...own.map((target) => remove('workoutTarget', target))];
    }, t('workouts.deleted'));
  }

  return (
    <Screen title={workoutName(workout)}>
      <WhenLoaded read={read}>
        <Sections alone={read.breakdown} />
        {workout.source === 'file_import' && (
          <Button
            variant="plain"
            hue="error"
            icon="trash-outline"
            label={t('workouts.delete')}
            onPress={deleteWorkout}
          />
        )}
      </WhenLoaded>
    </Screen>
  );
}

export const WorkoutScreen = () => <RoutedWorkout screen={Detail} />;
