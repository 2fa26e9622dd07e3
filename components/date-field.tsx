import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/core/dates';
import { useToday } from '@/hooks/use-today';
import { dayText } from '@/services/format';

import { MonthCalendar } from './calendar';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Tappable } from './tappable';
import { Text } from './text';
import { Field, useFieldStyles, type FieldProps } from './text-field';

export interface DateFieldProps extends FieldProps {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  min?: LocalDate;
  max?: LocalDate;
}

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps) {
  const styles = useFieldStyles();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const text = dayText(value, useToday());

  const choose = (date: LocalDate) => {
    setOpen(false);
    onChange(date);
  };

  return (
    <Field {...field}>
      <Tappable
        aria-label={t('common.labelled', { label: field.label, value: text })}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(field.error) && styles.invalid]}
      >
        <Icon name="calendar-outline" tone="action" />
        <Text>{text}</Text>
      </Tappable>
      {open && (
        <Sheet title={field.label} onClose={() => setOpen(false)}>
          <MonthCalendar selected={value} min={min} max={max} onSelect={choose} />
        </Sheet>
      )}
    </Field>
  );
}
