import { errorCodeOf, isUnreachable } from './api/api-error';
import { i18n } from './i18n';

/** What to tell the person about a failed call that has no message of its own. */
export function errorText(error: unknown): string {
  if (isUnreachable(error)) return i18n.t('common.errors.offline');
  return i18n.t(
    errorCodeOf(error) === 'rate_limited' ? 'common.errors.tooMany' : 'common.errors.server',
  );
}
