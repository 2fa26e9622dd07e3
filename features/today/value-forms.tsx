import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { FormText } from '@/components/form-fields';
import { Column, Row } from '@/components/layout';
import type { LocalDate } from '@/core/dates';
import { scaleBounds, shownUnit, type MetricDef } from '@/core/metrics';
import { minutesEndingOn } from '@/core/times';
import { useProfile } from '@/hooks/use-profile';
import { useZodForm } from '@/hooks/use-zod-form';
import { durationText, numberText } from '@/services/format';

import { bedtimeFormSchema, durationFormSchema, numberFormSchema } from './value-schemas';

interface FormProps {
  metric: MetricDef;
  date: LocalDate;
  /** In the stored unit, as is the value submitted. */
  initial: number | undefined;
  onSubmit: (value: number) => Promise<void>;
  /** Saving an untouched value would round it, or turn a synced one into a typed one. */
  onUnchanged: () => void;
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });

export function NumberForm({ metric, initial, onSubmit, onUnchanged }: FormProps) {
  const { t } = useTranslation();
  const unit = shownUnit(metric, useProfile().unitSystem);
  const bounds = scaleBounds(metric);
  const { control, handleSubmit, formState } = useZodForm(numberFormSchema(metric), {
    value: initial === undefined ? '' : numberText(initial / unit.size, metric.builtIn ? 1 : 4),
  });
  const submit =
    formState.isDirty || initial === undefined
      ? handleSubmit(({ value }) => onSubmit(value * unit.size))
      : onUnchanged;
  const canBeNegative = bounds ? bounds.min < 0 : !metric.builtIn;

  return (
    <>
      <FormText
        control={control}
        name="value"
        label={t('today.sheet.value')}
        hint={bounds && t('metrics.list.scale', bounds)}
        unit={unit.name ?? undefined}
        keyboardType={canBeNegative ? 'numbers-and-punctuation' : 'decimal-pad'}
        autoFocus={!bounds}
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}

export function DurationForm({ initial, onSubmit, onUnchanged }: FormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(durationFormSchema, {
    hours: initial === undefined ? '' : String(Math.floor(Math.round(initial) / 60)),
    minutes: initial === undefined ? '' : String(Math.round(initial) % 60),
  });
  const submit =
    formState.isDirty || initial === undefined
      ? handleSubmit(({ total }) => onSubmit(total))
      : onUnchanged;

  return (
    <>
      <Row gap="sm" style={styles.pair}>
        {(['hours', 'minutes'] as const).map((part) => (
          <Column key={part} fill>
            <FormText
              control={control}
              name={part}
              label={t(`today.sheet.${part}`)}
              keyboardType="decimal-pad"
              selectTextOnFocus
              onSubmitEditing={submit}
            />
          </Column>
        ))}
      </Row>
      <Button label={t('common.save')} busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}

/** Sleep belongs to the day of waking, so a later bedtime is on the evening before. */
export function BedtimeForm({ date, onSubmit }: FormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(bedtimeFormSchema, {
    asleep: '',
    awake: '',
  });
  const typed = bedtimeFormSchema.safeParse(useWatch({ control })).data;
  const submit = handleSubmit(({ asleep, awake }) =>
    onSubmit(minutesEndingOn(date, asleep, awake)),
  );

  return (
    <>
      <Row gap="sm" style={styles.pair}>
        {(['asleep', 'awake'] as const).map((end) => (
          <Column key={end} fill>
            <FormText
              control={control}
              name={end}
              label={t(`today.sheet.${end}`)}
              placeholder={t(`today.sheet.${end}Example`)}
              keyboardType="numbers-and-punctuation"
              onSubmitEditing={submit}
            />
          </Column>
        ))}
      </Row>
      <Button
        label={
          typed
            ? t('today.sheet.saveLength', {
                length: durationText(minutesEndingOn(date, typed.asleep, typed.awake)),
              })
            : t('common.save')
        }
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}
