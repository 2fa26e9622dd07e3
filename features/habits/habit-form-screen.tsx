import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FormChoice, FormDate, FormText } from '@/components/form-fields';
import { NotFoundScreen, Screen } from '@/components/screen';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { EVERY_DAY, rescheduled, startingOn, type HabitDef } from '@/core/habits';
import { put } from '@/core/records';
import { editedValues } from '@/hooks/edited-values';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import { newId } from '@/services/ids';

import { ReminderField, WeekdaysField } from './habit-form-fields';
import { habitFormSchema, habitFormValues, SCHEDULES } from './habit-form-schema';
import { useHabits } from './use-habits';

function HabitForm({ habit }: { habit: HabitDef | undefined }) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const profileId = useProfile().id;
  const { control, handleSubmit, formState } = useZodForm(
    habitFormSchema,
    habitFormValues(habit, today),
  );
  const onWeekdays = useWatch({ control, name: 'schedule' }) === 'weekdays';
  const { leave, question } = useLeaveGuard(formState.isDirty);
  const { dirtyFields } = formState;

  const submit = handleSubmit(async (values) => {
    const { schedule, weekdays, start, ...typed } = {
      ...habitFormValues(habit, today),
      ...editedValues(values, {
        ...dirtyFields,
        // The two are one choice.
        ...((dirtyFields.schedule ?? dirtyFields.weekdays) && { schedule: true, weekdays: true }),
      }),
    };
    const draft = { id: newId(), profileId, active: true, schedules: [], ...habit, ...typed };
    const scheduled = rescheduled(draft, schedule === 'daily' ? EVERY_DAY : weekdays, today);
    if (await save([put('habit', startingOn(scheduled, start))])) leave();
  });

  return (
    <Screen title={t(habit ? 'habits.form.editTitle' : 'habits.form.newTitle')}>
      <FormText
        control={control}
        name="name"
        label={t('habits.form.name')}
        placeholder={t('habits.form.nameExample')}
      />
      <FormChoice
        control={control}
        name="schedule"
        label={t('habits.form.schedule')}
        hint={habit && t('habits.form.scheduleHint')}
        choices={SCHEDULES.map((value) => ({ value, label: t(`habits.schedules.${value}`) }))}
      />
      {onWeekdays && <WeekdaysField control={control} />}
      <FormDate
        control={control}
        name="start"
        label={t('habits.form.start')}
        hint={t('habits.form.startHint')}
        max={today}
      />
      <ReminderField control={control} />
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
      {question}
    </Screen>
  );
}

export function HabitFormScreen() {
  const { id } = useLocalSearchParams();
  const habit = useHabits().find((candidate) => candidate.id === id && candidate.active);
  return id && !habit ? <NotFoundScreen /> : <HabitForm habit={habit} />;
}
