import { z } from 'zod';

import { BODY_TYPES, isBodyTypeKey, MAX_CUSTOM_VALUE } from '@/core/body';
import { defaultUnit, inUnit, joinAmount, roundTo, type Amount } from '@/core/units';
import { numberText, readNumber } from '@/services/format';
import { i18n } from '@/services/i18n';

import { amountText, compoundOf, figuresOf, type Figure } from './body-text';
import type { BodyType } from './body-types';

/** What an amount field holds once touched: figures as they were typed, or an exact amount. */
export type AmountInput = { unit: string; texts: string[] } | Amount;

export function amountOf(type: BodyType, input: AmountInput): Amount | null {
  const { unit } = input;
  if ('value' in input) return { value: input.value, unit };
  if (isBlank(input)) return null;
  const [first = 0, second = 0] = input.texts.map((text) => (text.trim() ? readNumber(text) : 0));
  if (first === null || second === null) return null;
  const compound = compoundOf(type, unit);
  if (!compound) return { value: first, unit };
  return first < 0 || second < 0 ? null : { value: joinAmount(first, second, compound), unit };
}

export const isBlank = (input: AmountInput): boolean =>
  'texts' in input && input.texts.every((text) => text.trim() === '');

/** What the field shows in a unit. */
export function inputFigures(type: BodyType, input: AmountInput | null, unit: string): Figure[] {
  if (input && 'value' in input) {
    // Without thousands marks: deleting a digit of 1,250 would leave 1,25, which is a decimal.
    const mark = numberText(10_000).replace(/\d/g, '');
    return figuresOf(type, input, unit).map((figure) => ({
      ...figure,
      text: figure.text.replaceAll(mark, ''),
    }));
  }
  return figuresOf(type, { value: 0, unit }, unit).map((figure, index) => ({
    ...figure,
    text: input?.texts[index] ?? '',
  }));
}

/** A number just typed takes the new unit. Anything else keeps its own, and is shown converted. */
export function withUnit(type: BodyType, input: AmountInput, unit: string): AmountInput | null {
  if ('value' in input) return input;
  const isPlain = !compoundOf(type, input.unit) && !compoundOf(type, unit);
  return isPlain ? { ...input, unit } : amountOf(type, input);
}

const STEPS = new Map(Object.entries({ lb: 0.2, cm: 0.5, in: 0.25 }));
const DEFAULT_STEP = 0.1;
const WHOLE_STEPS_FROM = 500;

/** The next round value up or down from the one shown. */
export function stepped(amount: Amount, unit: string, direction: 1 | -1): Amount {
  const stepUnit = unit === 'st' ? 'lb' : unit;
  const shown = roundTo(inUnit(amount, stepUnit).value, amount.unit === unit ? 3 : 1);
  const step = Math.abs(shown) >= WHOLE_STEPS_FROM ? 1 : (STEPS.get(stepUnit) ?? DEFAULT_STEP);
  const steps = roundTo(shown / step, 6);
  const next = roundTo((direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step, 2);
  return inUnit({ value: next, unit: stepUnit }, unit);
}

/** The rule of an amount field. One that is untouched or blank gives null. */
export const amountSchema = (type: BodyType) =>
  z.custom<AmountInput | null>().transform((input, context) => {
    if (!input || isBlank(input)) return null;
    const amount = amountOf(type, input);
    if (!amount) context.addIssue('number');
    return amount;
  });

/** What to say of a value that cannot be saved. */
export function rangeText(type: BodyType, unit: string): string {
  if (!isBodyTypeKey(type.id)) {
    return i18n.t('body.form.range', {
      min: numberText(-MAX_CUSTOM_VALUE),
      max: numberText(MAX_CUSTOM_VALUE),
    });
  }
  const { dimension, min, max } = BODY_TYPES[type.id];
  const text = (value: number) =>
    amountText(type, { value, unit: defaultUnit(dimension, 'metric') }, unit);
  return i18n.t('body.form.range', { min: text(min), max: text(max) });
}
