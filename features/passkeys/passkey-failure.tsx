import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { ApiError } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';

const SERVER_CAUSES: Partial<Record<string, 'unknown' | 'failed' | 'tooMany'>> = {
  passkey_unknown: 'unknown',
  passkey_refused: 'failed',
  too_many_passkeys: 'tooMany',
};

/** A browser puts the cause in the error's name, iOS in its code and Android in its message. */
function deviceCauseOf({ name, code, message }: Error & { code?: unknown }) {
  const said = `${name} ${code} ${message}`;
  if (/cancelled|NotAllowedError|NoCredentials/i.test(said)) return 'notUsed';
  if (/InvalidStateError/.test(said)) return 'exists';
  return /biometric/i.test(said) ? 'noScreenLock' : 'failed';
}

export function PasskeyFailure({ error, during }: { error: Error; during: 'add' | 'signIn' }) {
  const { t } = useTranslation();
  const cause = error instanceof ApiError ? SERVER_CAUSES[error.code] : deviceCauseOf(error);
  if (cause === 'notUsed') return <Notice title={t(`passkeys.notUsed.${during}`)} />;
  return (
    <Notice
      kind={cause === 'exists' ? 'info' : 'error'}
      title={cause ? t(`passkeys.failures.${cause}`) : errorText(error)}
    />
  );
}
