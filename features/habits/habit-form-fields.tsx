import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { SwitchRow } from '@/components/list-row';
import { Field, TextField } from '@/components/text-field';
import { SIZE } from '@/constants/theme';
import { EVERY_DAY } from '@/core/habits';
import { ReminderNotice } from '@/features/reminders';
import { askForReminders } from '@/services/reminders';

import { weekdayText } from './habit-display';
import type { habitFormSchema } from './habit-form-schema';

interface Props {
  control: Control<z.input<typeof habitFormSchema>, unknown, z.output<typeof habitFormSchema>>;
}

const SUGGESTED_TIME = '20:00';

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, maxWidth: 1.5 * SIZE.touch, paddingHorizontal: 2 },
});

export function WeekdaysField({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  const { value: chosen, onChange } = field;
  const label = t('habits.form.weekdays');
  const toggle = (weekday: number) =>
    onChange(EVERY_DAY.filter((day) => chosen.includes(day) !== (day === weekday)));

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row wrap gap="xxs" role="group" aria-label={label}>
        {EVERY_DAY.map((weekday) => (
          <Chip
            key={weekday}
            label={weekdayText(weekday)}
            selected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
            style={styles.weekday}
          />
        ))}
      </Row>
    </Field>
  );
}

export function ReminderField({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reminderTime' });
  const { value: time, onChange } = field;
  const turn = (on: boolean) => {
    onChange(on ? SUGGESTED_TIME : null);
    if (on) void askForReminders();
  };

  return (
    <Card>
      <SwitchRow
        title={t('habits.form.remind')}
        note={t('habits.form.remindNote')}
        value={time !== null}
        onChange={turn}
      />
      {time !== null && (
        <>
          <TextField
            label={t('habits.form.time')}
            keyboardType="numbers-and-punctuation"
            selectTextOnFocus
            value={time}
            onChangeText={onChange}
            error={fieldState.error?.message}
          />
          <ReminderNotice />
        </>
      )}
    </Card>
  );
}
