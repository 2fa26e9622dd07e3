import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button';
import { DateField } from '@/components/date-field';
import { FormChoice, FormDate, FormText } from '@/components/form-fields';
import { NotFoundScreen, Screen } from '@/components/screen';
import { useLeaveGuard } from '@/components/use-leave-guard';
import type { LocalDate } from '@/core/dates';
import { put, remove } from '@/core/records';
import { DATE_ORDER_ISSUE, eventSchema, hasOrderedDates, type JournalEvent } from '@/core/schemas';
import { useProfile } from '@/hooks/use-profile';
import { useRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import { newId } from '@/services/ids';

const { shape } = eventSchema;
const formSchema = z
  .object({
    type: shape.type,
    startDate: shape.startDate,
    endDate: shape.endDate,
    note: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(shape.note),
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE);

function EventForm({ event, date }: { event: JournalEvent | undefined; date: LocalDate }) {
  const { t } = useTranslation();
  const save = useSave();
  const profileId = useProfile().id;
  const { control, handleSubmit, setValue, formState } = useZodForm(formSchema, {
    type: event?.type ?? 'illness',
    startDate: event?.startDate ?? date,
    endDate: event?.endDate ?? date,
    note: event?.note ?? '',
  });
  const [type, startDate, endDate] = useWatch({ control, name: ['type', 'startDate', 'endDate'] });
  const { leave, question } = useLeaveGuard(formState.isDirty);

  const moveStart = (start: LocalDate) => {
    setValue('startDate', start, { shouldDirty: true });
    if (start > endDate) setValue('endDate', start, { shouldDirty: true });
  };
  const submit = handleSubmit(async (values) => {
    if (await save([put('event', { id: event?.id ?? newId(), profileId, ...values })])) leave();
  });
  const discard = async () => {
    if (event && (await save([remove('event', event)], t('events.deleted')))) leave();
  };

  return (
    <Screen title={t(event ? 'events.editTitle' : 'events.newTitle')}>
      <FormChoice
        control={control}
        name="type"
        label={t('events.type')}
        hint={t(type === 'illness' ? 'events.illnessHint' : 'events.otherHint')}
        choices={shape.type.options.map((value) => ({ value, label: t(`events.types.${value}`) }))}
      />
      <DateField label={t('events.start')} value={startDate} onChange={moveStart} />
      <FormDate control={control} name="endDate" label={t('events.end')} min={startDate} />
      <FormText control={control} name="note" label={t('events.note')} multiline />
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
      {event && <Button variant="plain" hue="error" label={t('events.delete')} onPress={discard} />}
      {question}
    </Screen>
  );
}

export function EventFormScreen() {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const today = useToday();
  const stored = useRecords('event').rows.find((event) => event.id === id);
  // Held on to, so that the form stays up while it leaves after deleting its event.
  const [event, setEvent] = useState(stored);
  if (stored && !event) setEvent(stored);

  if (id && !event) return <NotFoundScreen />;
  return <EventForm event={event} date={shape.startDate.catch(today).parse(date)} />;
}
