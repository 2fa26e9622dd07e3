import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { isPossible, suspectedTypo, type Reading } from '@/core/body';
import type { LocalDate } from '@/core/dates';
import { measurementSchema } from '@/core/schemas';
import { parseTimeOfDay } from '@/core/times';
import type { Amount } from '@/core/units';
import { useZodForm } from '@/hooks/use-zod-form';
import { i18n } from '@/services/i18n';

import { amountSchema, rangeText, type AmountInput } from './amount-input';
import type { BodyType } from './body-types';

export type Entered = Omit<Reading, 'sortKey'>;

/** A value that looks like a slip, and what it may have been meant to be. */
export interface Doubt {
  type: BodyType;
  amount: Amount;
  last: Reading;
  meant: Amount | null;
}

export interface Submission {
  lastOf: (type: BodyType) => Reading | undefined;
  /** Gets the readings whose fields were touched, once none is in doubt. */
  onValid: (readings: Entered[], when: Pick<Reading, 'date' | 'time'>) => Promise<void>;
}

const schemaFor = (types: readonly BodyType[]) =>
  z.object({
    date: measurementSchema.shape.date,
    time: z
      .string()
      .refine((text) => !text.trim() || parseTimeOfDay(text), i18n.t('body.form.badTime'))
      .transform(parseTimeOfDay),
    amounts: z.object(
      Object.fromEntries(types.map((type) => [type.id, amountSchema(type).optional()])),
    ),
  });

/** A date, a time and an amount for each of some types, with the question about likely slips. */
export function useReadingsForm(
  types: readonly BodyType[],
  start: { date: LocalDate; time?: string | null },
) {
  const form = useZodForm(schemaFor(types), {
    date: start.date,
    time: start.time ?? '',
    amounts: {},
  });
  const { control, formState } = form;
  const [date, time, amounts] = useWatch({ control, name: ['date', 'time', 'amounts'] });
  const [doubt, setDoubt] = useState<Doubt | null>(null);
  const [confirmed, setConfirmed] = useState<readonly string[]>([]);

  function change({ id }: BodyType, input: AmountInput | null) {
    form.setValue('amounts', { ...form.getValues('amounts'), [id]: input });
    form.clearErrors(`amounts.${id}`);
    setConfirmed(confirmed.filter((other) => other !== id));
    setDoubt(null);
  }

  const refuse = ({ id }: BodyType, message: string) => form.setError(`amounts.${id}`, { message });

  const submit = ({ lastOf, onValid }: Submission, trusted = confirmed) =>
    form.handleSubmit(async ({ amounts: entered, ...when }) => {
      const readings: Entered[] = [];
      for (const type of types) {
        const amount = entered[type.id];
        if (!amount) continue;
        const last = trusted.includes(type.id) ? undefined : lastOf(type);
        const typo = suspectedTypo(type.id, { ...amount, date: when.date }, last);
        if (!typo?.meant && !isPossible(type.id, amount))
          return refuse(type, rangeText(type, amount.unit));
        if (typo && last) return setDoubt({ type, amount, last, ...typo });
        readings.push({ type: type.id, ...amount, ...when });
      }
      await onValid(readings, when);
    })();

  function answer({ type }: Doubt, amount: Amount, submission: Submission) {
    change(type, amount);
    setConfirmed([...confirmed, type.id]);
    return submit(submission, [...confirmed, type.id]);
  }

  return {
    control,
    date,
    amounts,
    doubt,
    timeChanged: time !== (start.time ?? ''),
    saving: formState.isSubmitting,
    errorOf: ({ id }: BodyType) => formState.errors.amounts?.[id]?.message,
    change,
    refuse,
    submit,
    answer,
  };
}

export type ReadingsForm = ReturnType<typeof useReadingsForm>;
