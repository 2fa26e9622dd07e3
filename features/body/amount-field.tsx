import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/chip';
import { Column } from '@/components/layout';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { dimensionOf, isUnit, unitsOf, type Unit } from '@/core/units';
import { validationText } from '@/hooks/use-zod-form';

import { amountOf, inputFigures, stepped, type AmountInput } from './amount-input';
import type { BodyType } from './body-types';

interface AmountFieldProps {
  type: BodyType;
  label?: string;
  unit?: string;
  value: AmountInput | null;
  onChange: (value: AmountInput) => void;
  onSubmit?: () => void;
  error?: string;
  large?: boolean;
  faint?: boolean;
}

export function AmountField({
  type,
  label,
  unit: chosenUnit,
  value,
  onChange,
  error,
  ...stepper
}: AmountFieldProps) {
  const unit = chosenUnit ?? type.shownUnit;
  const amount = value && amountOf(type, value);
  return (
    <Column gap="xxs">
      <Stepper
        {...stepper}
        label={label ?? type.name}
        figures={inputFigures(type, value, unit)}
        invalid={Boolean(error)}
        onType={(texts) => onChange({ unit, texts })}
        onStep={amount ? (direction) => onChange(stepped(amount, unit, direction)) : undefined}
      />
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="note" tone="error">
          {validationText(error)}
        </Text>
      )}
    </Column>
  );
}

interface UnitChipsProps {
  label: string;
  value: string;
  onChange: (unit: Unit) => void;
}

/** The units that one can be converted to, if there are any. */
export function UnitChips({ label, value, onChange }: UnitChipsProps) {
  const { t } = useTranslation();
  if (!isUnit(value) || value === '%') return null;
  const choices = unitsOf(dimensionOf(value)).map((unit) => ({
    value: unit,
    label: t(`body.units.short.${unit}`),
  }));
  return <ChoiceChips label={label} choices={choices} value={value} onChange={onChange} />;
}
