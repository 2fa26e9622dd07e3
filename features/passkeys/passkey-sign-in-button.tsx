import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useServices } from '@/hooks/use-services';
import { createApi } from '@/services/api';
import { signInWithPasskey } from '@/services/passkeys';
import { passkeysSupported } from '@/services/passkeys/support';

import { PasskeyFailure } from './passkey-failure';

export function PasskeySignInButton() {
  const { t } = useTranslation();
  const { sessions, serverUrl } = useServices();
  const signIn = useMutation({
    mutationFn: async () => sessions.signIn(await signInWithPasskey(createApi({ serverUrl }))),
  });
  if (!passkeysSupported()) return null;
  return (
    <>
      <Button
        variant="soft"
        icon="finger-print"
        label={t('passkeys.signIn')}
        busy={signIn.isPending}
        onPress={signIn.mutate}
      />
      {signIn.isError && <PasskeyFailure error={signIn.error} during="signIn" />}
    </>
  );
}
