import { errorCodeOf } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';
import { i18n } from '@/services/i18n';

const CODES = [
  'consent_expired',
  'provider_refused',
  'provider_unavailable',
  'not_configured',
  'not_connected',
  'premium_required',
] as const;

export function refusalText(error: unknown): string {
  const code = CODES.find((known) => known === errorCodeOf(error));
  return code ? i18n.t(`connections.refusals.${code}`) : errorText(error);
}
