import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormText } from '@/components/form-fields';
import { NotFoundScreen, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { WhenLoaded } from '@/components/when-loaded';
import { put, remove } from '@/core/records';
import type { Workout, WorkoutTarget } from '@/core/schemas';
import { breakDownRun, daysAround, ownTarget, targetsFor } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { allLoaded, useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useZodForm } from '@/hooks/use-zod-form';

import { bandText, paceClock, paceUnit } from './figure-text';
import { LapChart } from './lap-chart';
import { RoutedWorkout } from './routed-workout';
import { targetForm } from './target-form';
import { onTargetText } from './verdict-text';
import { dotted } from './workout-display';

function TargetFields({ workout, own }: { workout: Workout; own: readonly WorkoutTarget[] }) {
  const { t } = useTranslation();
  const units = useProfile().unitSystem;
  const save = useSave();
  const planned = breakDownRun(workout.intervals).target;
  const current = own[0] ?? planned?.band;

  const schema = targetForm(units);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useZodForm(schema, {
    fast: current ? paceClock(current.fastSPerKm, units) : '',
    slow: current ? paceClock(current.slowSPerKm, units) : '',
  });
  const { leave, question } = useLeaveGuard(isDirty);
  const typed = schema.safeParse(useWatch({ control })).data;
  const preview = breakDownRun(workout.intervals, typed, units);

  const submit = handleSubmit(async (band) => {
    if (!isDirty || (await save([put('workoutTarget', ownTarget(workout, band))]))) leave();
  });
  async function removeOwn() {
    const edits = own.map((target) => remove('workoutTarget', target));
    if (await save(edits, t('workouts.target.removed'))) leave();
  }

  return (
    <>
      <Card>
        <Text variant="note" tone="supporting">
          {t(
            preview.type === 'intervals'
              ? 'workouts.target.appliesToReps'
              : 'workouts.target.appliesToSplits',
          )}
        </Text>
        {(['fast', 'slow'] as const).map((name) => (
          <FormText
            key={name}
            control={control}
            name={name}
            label={t(`workouts.target.${name}`)}
            hint={t(`workouts.target.${name}Hint`)}
            unit={paceUnit(units)}
            inputMode="decimal"
            maxLength={8}
            selectTextOnFocus
            onSubmitEditing={() => submit()}
          />
        ))}
        <LapChart small segments={preview.segments} />
        <Text variant="label" aria-live="polite">
          {dotted(
            typed && bandText(typed, units),
            onTargetText(preview) ?? t('workouts.run.noTarget'),
          )}
        </Text>
      </Card>
      <Button label={t('common.save')} busy={isSubmitting} onPress={submit} />
      {own.length > 0 && (
        <Button
          variant="plain"
          label={t(planned ? 'workouts.target.backToPlan' : 'workouts.target.remove')}
          onPress={removeOwn}
        />
      )}
      {question}
    </>
  );
}

function TargetEditor({ workout }: { workout: Workout }) {
  const { t } = useTranslation();
  const around = daysAround(workout.date);
  const workouts = useRecords('workout', around);
  const targets = useRecords('workoutTarget', around);
  if (workout.sport !== 'run') return <NotFoundScreen />;

  return (
    <Screen title={t('workouts.target.title')}>
      <WhenLoaded read={allLoaded(workouts, targets)}>
        <TargetFields
          workout={workout}
          own={targetsFor(workout, { workouts: workouts.rows, targets: targets.rows })}
        />
      </WhenLoaded>
    </Screen>
  );
}

export const TargetScreen = () => <RoutedWorkout screen={TargetEditor} />;
