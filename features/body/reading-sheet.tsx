import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { LocalDate } from '@/core/dates';
import type { Measurement } from '@/core/schemas';
import type { Unit } from '@/core/units';

import { AmountField, UnitChips } from './amount-field';
import { withUnit } from './amount-input';
import type { BodyType } from './body-types';
import { FormSheet } from './form-sheet';
import { SaveOrAsk, WhenFields } from './readings-form-parts';
import { useLastReading } from './use-body-history';
import { useReadingsForm, type Submission } from './use-readings-form';
import { useSaveReadings } from './use-save-readings';

interface Props {
  type: BodyType;
  date: LocalDate;
  /** The reading to change. Without one, the sheet adds a reading, starting from the last. */
  editing?: Measurement;
  onClose: () => void;
}

export function ReadingSheet({ type, date, editing, onClose }: Props) {
  const { t } = useTranslation();
  const form = useReadingsForm([type], editing ?? { date });
  const last = useLastReading(type, form.date, editing?.id);
  const { add, correct, erase } = useSaveReadings();
  const [unit, setUnit] = useState(type.shownUnit);
  const input = form.amounts[type.id];
  const start = editing ?? last;

  const closeIf = (saved: boolean) => (saved ? onClose() : undefined);
  const submission: Submission = {
    lastOf: () => last,
    async onValid([touched], when) {
      // Left alone, the value is saved as it was typed, in whatever unit it is being shown.
      const untouched = start && { type: type.id, value: start.value, unit: start.unit, ...when };
      const reading = input ? touched : untouched;
      if (!reading) return form.refuse(type, 'number');
      closeIf(await (editing ? correct(editing, reading) : add([reading])));
    },
  };

  const chooseUnit = (next: Unit) => {
    setUnit(next);
    if (input) form.change(type, withUnit(type, input, next));
  };

  return (
    <FormSheet
      title={editing ? t('body.form.editTitle') : type.name}
      text={start ? undefined : t('body.form.first')}
      unsaved={form.timeChanged || Boolean(input && 'texts' in input)}
      onClose={onClose}
    >
      <AmountField
        large
        type={type}
        unit={unit}
        value={input ?? start ?? null}
        error={form.errorOf(type)}
        onChange={(next) => form.change(type, next)}
        onSubmit={() => form.submit(submission)}
      />
      <UnitChips label={t('body.form.unit')} value={unit} onChange={chooseUnit} />
      <WhenFields form={form} />
      <SaveOrAsk form={form} submission={submission} label={t('common.save')} />
      {editing && (
        <Button
          variant="soft"
          hue="error"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => erase(editing).then(closeIf)}
        />
      )}
    </FormSheet>
  );
}
