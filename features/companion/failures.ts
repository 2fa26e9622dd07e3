import { companion } from '@/locales/en/companion';
import { errorCodeOf } from '@/services/api/api-error';

export type Failure = keyof typeof companion.failures;

export function failureOf(error: unknown): Failure {
  const code = errorCodeOf(error) ?? '';
  return Object.hasOwn(companion.failures, code) ? (code as Failure) : 'ai_failed';
}

const NEEDS_A_CHANGE: readonly Failure[] = [
  'workout_not_found',
  'too_large',
  'attachment_empty',
  'attachment_type',
  'pdf_unsupported',
];

/** Whether the very same question could succeed the next time. */
export const canRetry = (failure: Failure): boolean => !NEEDS_A_CHANGE.includes(failure);
