import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { numberText, readNumber } from '@/services/format';
import { i18n } from '@/services/i18n';

const wordIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'too_big') {
    const limit = numberText(Number(issue.maximum));
    return i18n.t(
      issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.tooBig',
      { limit },
    );
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return i18n.t('common.validation.tooSmall', { limit: numberText(Number(issue.minimum)) });
  }
  if (issue.code === 'too_small' || issue.input === null) return 'required';
  if (issue.code === 'invalid_type' && issue.expected === 'int') return 'wholeNumber';
  return issue.code === 'invalid_type' && issue.expected === 'number' ? 'number' : 'invalid';
};

/** A text field that holds a number as people type it, checked by a record's own rule. Empty is null. */
export const typedNumber = <Value extends number | null>(rule: z.ZodType<Value>) =>
  z
    .string()
    .transform((text): unknown => (text.trim() === '' ? null : (readNumber(text) ?? NaN)))
    .pipe(rule);

/** A form checked by a schema. A rule's message is a key of `common.validation`, or finished text. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: wordIssue }),
    defaultValues,
  });
}

export const validationText = (message: string | undefined): string | undefined => {
  const messages: Record<string, string> = i18n.t('common.validation', { returnObjects: true });
  return message && (messages[message] ?? message);
};
