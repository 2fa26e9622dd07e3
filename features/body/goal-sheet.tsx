import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/button';
import { FormChoice } from '@/components/form-fields';
import { Field } from '@/components/text-field';
import { goalId, isOutOfReach, isPossible, pointsTheRightWay } from '@/core/body';
import { put, remove } from '@/core/records';
import { goalSchema, type Goal } from '@/core/schemas';
import { inUnit, roundTo } from '@/core/units';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useZodForm } from '@/hooks/use-zod-form';
import { i18n } from '@/services/i18n';

import { AmountField } from './amount-field';
import { amountSchema, rangeText } from './amount-input';
import { amountText, decimalsFor } from './body-text';
import type { BodyType } from './body-types';
import { FormSheet } from './form-sheet';

const ICONS = { lose: 'trending-down', hold: 'remove', gain: 'trending-up' } as const;

function schemaFor(type: BodyType) {
  const amount = amountSchema(type).transform((entered, context) => {
    if (entered && isPossible(type.id, entered)) return entered;
    context.addIssue(entered ? rangeText(type, type.shownUnit) : 'number');
    return z.NEVER;
  });
  return z
    .object({ direction: goalSchema.shape.direction, target: amount, start: amount })
    .transform(({ direction, target: { value, unit }, start }, context) => {
      const aim = { direction, target: value, startValue: inUnit(start, unit).value, unit };
      const refuse = (reason: 'mustBeBelow' | 'mustBeAbove' | 'outOfReach') =>
        context.addIssue({
          code: 'custom',
          path: ['target'],
          message: i18n.t(`body.goal.${reason}`, { start: amountText(type, start) }),
        });
      if (!pointsTheRightWay(aim)) refuse(direction === 'lose' ? 'mustBeBelow' : 'mustBeAbove');
      else if (isOutOfReach(type.id, aim)) refuse('outOfReach');
      return aim;
    });
}

interface Props {
  type: BodyType;
  goal?: Goal;
  /** Where the type stands now, in its `unit`. */
  trend: number;
  onClose: () => void;
}

export function GoalSheet({ type, goal, trend, onClose }: Props) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const profileId = useProfile().id;
  const now = { value: roundTo(trend, decimalsFor(trend)), unit: type.unit };
  const { control, handleSubmit, formState } = useZodForm(schemaFor(type), {
    direction: goal?.direction ?? 'lose',
    target: goal ? { value: goal.target, unit: goal.unit } : now,
    start: goal ? { value: goal.startValue, unit: goal.unit } : now,
  });
  const holding = useWatch({ control, name: 'direction' }) === 'hold';

  const submit = handleSubmit(async (aim) => {
    const startDate = goal?.direction === aim.direction ? goal.startDate : today;
    const row = {
      ...aim,
      id: goal?.id ?? goalId(profileId, type.id),
      profileId,
      type: type.id,
      startDate,
    };
    if (await save([put('goal', row)])) onClose();
  });
  const drop = async (old: Goal) => {
    if (await save([remove('goal', old)], t('body.goal.removed'))) onClose();
  };

  const amountField = (name: 'target' | 'start') => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={t(`body.goal.${name}`)}>
          <AmountField
            type={type}
            label={t(`body.goal.${name}`)}
            large={name === 'target'}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        </Field>
      )}
    />
  );

  return (
    <FormSheet
      title={t('body.goal.title', { name: type.name })}
      unsaved={formState.isDirty}
      onClose={onClose}
    >
      <FormChoice
        control={control}
        name="direction"
        label={t('body.goal.direction')}
        choices={(['lose', 'hold', 'gain'] as const).map((value) => ({
          value,
          label: t(`body.goal.directions.${value}`),
          icon: ICONS[value],
        }))}
      />
      {amountField('target')}
      {(!holding || formState.errors.start) && amountField('start')}
      <Button label={t('body.goal.save')} busy={formState.isSubmitting} onPress={submit} />
      {goal && (
        <Button
          variant="soft"
          hue="error"
          label={t('body.goal.remove')}
          onPress={() => drop(goal)}
        />
      )}
    </FormSheet>
  );
}
