import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { OpenInAppButton } from '@/components/open-in-app-button';
import { WelcomeFrame } from '@/components/welcome-frame';
import type { SignedIn } from '@/core/account';
import { useServices } from '@/hooks/use-services';
import { createApi } from '@/services/api';
import { ApiError } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';

/** The link is spent by a tap, not by opening it, so a mail scanner cannot use it up. */
export function VerifyScreen() {
  const { t } = useTranslation();
  const { sessions, serverUrl } = useServices();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const verify = useMutation({
    async mutationFn(linkToken: string) {
      const { data } = await createApi({ serverUrl }).post<SignedIn>('/auth/verify', {
        token: linkToken,
      });
      await sessions.signIn(data);
    },
    onSuccess: () => router.replace('/'),
  });

  // A newer link can arrive while this screen still shows what became of the last.
  const error = verify.variables === token ? verify.error : null;
  if (!token || (error instanceof ApiError && error.status === 400)) {
    return (
      <WelcomeFrame title={t('signIn.expired.title')} text={t('signIn.expired.text')}>
        <Button label={t('signIn.expired.another')} onPress={() => router.replace('/sign-in')} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title={t('signIn.verify.title')} text={t('signIn.verify.text')}>
      {error && <Notice kind="error" title={errorText(error)} />}
      <Button
        label={t('signIn.verify.continue')}
        busy={verify.isPending}
        onPress={() => verify.mutate(token)}
      />
      <OpenInAppButton path={`verify?token=${encodeURIComponent(token)}`} />
    </WelcomeFrame>
  );
}
