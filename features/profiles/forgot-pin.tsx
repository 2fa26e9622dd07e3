import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Inset } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useAccount, useSession } from '@/hooks/use-session';
import { errorText } from '@/services/error-text';

const LOOK_EVERY_MS = 5000;

function LinkSent() {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { sync } = useSession();

  // The link may be opened on another device, and the reset comes down through sync.
  useEffect(() => {
    const timer = setInterval(() => sync.now().catch(() => undefined), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [sync]);

  return <Notice title={t('profiles.reset.sent', { email })} text={t('profiles.reset.sentText')} />;
}

export function ForgotPin({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { api, sync } = useSession();
  const [step, setStep] = useState<'closed' | 'offered' | 'sent'>('closed');
  const request = useMutation({
    async mutationFn() {
      // A profile or a PIN made offline has to reach the server before it can be reset there.
      await sync.now();
      await api.post('/auth/pin-reset-link', { profileId });
    },
    onSettled: (_reply, error) => setStep(error ? 'offered' : 'sent'),
  });
  const sending = { busy: request.isPending, onPress: request.mutate };

  if (step === 'closed') {
    return (
      <Button
        compact
        variant="plain"
        label={t('profiles.reset.forgot')}
        onPress={() => setStep('offered')}
      />
    );
  }
  if (step === 'sent') {
    return (
      <>
        <LinkSent />
        <Button compact variant="plain" label={t('signIn.sent.resend')} {...sending} />
      </>
    );
  }
  return (
    <Inset>
      <Text variant="note">{t('profiles.reset.how', { email })}</Text>
      {request.isError && <Notice kind="error" title={errorText(request.error)} />}
      <Button compact icon="mail" label={t('profiles.reset.send')} {...sending} />
    </Inset>
  );
}
