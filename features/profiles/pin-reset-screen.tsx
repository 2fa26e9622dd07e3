import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { OpenInAppButton } from '@/components/open-in-app-button';
import { WelcomeFrame } from '@/components/welcome-frame';
import { useServices } from '@/hooks/use-services';
import { createApi } from '@/services/api';
import { ApiError } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';

function Outcome({ kind }: { kind: 'done' | 'expired' }) {
  const { t } = useTranslation();
  return (
    <WelcomeFrame title={t(`profiles.reset.${kind}.title`)} text={t(`profiles.reset.${kind}.text`)}>
      <Button label={t('profiles.reset.leave')} onPress={() => router.replace('/')} />
    </WelcomeFrame>
  );
}

function Confirmation(link: { token: string; profileId: string }) {
  const { t } = useTranslation();
  const { sessions, serverUrl } = useServices();
  const reset = useMutation({
    async mutationFn() {
      await createApi({ serverUrl }).post('/auth/pin-reset', link);
      const state = sessions.state.getState();
      // The reset stands either way, and a later round would fetch it.
      if (state.status === 'open') await state.session.sync.now().catch(() => undefined);
    },
  });

  if (reset.isSuccess) return <Outcome kind="done" />;
  const status = reset.error instanceof ApiError && reset.error.status;
  if (status === 400 || status === 404) return <Outcome kind="expired" />;
  return (
    <WelcomeFrame title={t('profiles.reset.confirm.title')} text={t('profiles.reset.confirm.text')}>
      {reset.isError && <Notice kind="error" title={errorText(reset.error)} />}
      <Button
        label={t('profiles.reset.confirm.action')}
        busy={reset.isPending}
        onPress={reset.mutate}
      />
      <OpenInAppButton path={`verify-pin-reset?${new URLSearchParams(link)}`} />
      <Button variant="plain" label={t('common.cancel')} onPress={() => router.replace('/')} />
    </WelcomeFrame>
  );
}

/** The emailed link's page. A tap spends the link, so a mail scanner resets nothing. */
export function PinResetScreen() {
  const { token, profileId } = useLocalSearchParams<{ token?: string; profileId?: string }>();
  if (!token || !profileId) return <Outcome kind="expired" />;
  return <Confirmation key={token} token={token} profileId={profileId} />;
}
