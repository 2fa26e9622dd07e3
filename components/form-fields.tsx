import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { validationText } from '@/hooks/use-zod-form';

import { ChoiceChips, type ChoiceChipsProps } from './chip';
import { DateField, type DateFieldProps } from './date-field';
import { Field, TextField, type TextFieldProps } from './text-field';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

function useBound<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  const { field, fieldState } = useController(bound);
  return { ...field, error: validationText(fieldState.error?.message) };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & TextFieldProps) {
  const { ref, value, onChange, onBlur, error } = useBound({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...props
}: Bound<Values, Output> &
  Omit<ChoiceChipsProps<string | number>, 'value' | 'onChange'> & { hint?: string }) {
  const { value, onChange, error } = useBound({ control, name });
  return (
    <Field label={props.label} hint={hint} error={error}>
      <ChoiceChips {...props} value={value} onChange={onChange} />
    </Field>
  );
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { value, onChange, error } = useBound({ control, name });
  return <DateField {...props} value={value} onChange={onChange} error={error} />;
}
