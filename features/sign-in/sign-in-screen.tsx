import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { FormText } from '@/components/form-fields';
import { Notice } from '@/components/notice';
import { WelcomeFrame } from '@/components/welcome-frame';
import { fields } from '@/core/schemas';
import { PasskeySignInButton } from '@/features/passkeys';
import { PrivacyLink } from '@/features/privacy';
import { useServices } from '@/hooks/use-services';
import { useSlots } from '@/hooks/use-slots';
import { useZodForm } from '@/hooks/use-zod-form';
import { createApi } from '@/services/api';
import { errorText } from '@/services/error-text';
import { showToast } from '@/services/toasts';

const formSchema = z.object({ email: fields.email });

export function SignInScreen() {
  const { t } = useTranslation();
  const { sessions, serverUrl } = useServices();
  const { SignInFooter } = useSlots();
  const state = useStore(sessions.state);
  const { control, handleSubmit } = useZodForm(formSchema, { email: '' });
  const [sentTo, setSentTo] = useState<string | null>(null);
  const request = useMutation({
    mutationFn: (email: string) => createApi({ serverUrl }).post('/auth/email-link', { email }),
    onSuccess(_reply, email) {
      if (sentTo) showToast({ text: t('signIn.sent.again') });
      setSentTo(email);
    },
  });
  if (state.status === 'open') return <Redirect href="/" />;

  const send = handleSubmit(({ email }) => request.mutate(email));
  const footer = (
    <>
      <PrivacyLink />
      {SignInFooter && <SignInFooter />}
    </>
  );
  const failure = request.isError && <Notice kind="error" title={errorText(request.error)} />;

  if (sentTo) {
    const startOver = () => {
      request.reset();
      setSentTo(null);
    };
    return (
      <WelcomeFrame
        title={t('signIn.sent.title')}
        text={t('signIn.sent.text', { email: sentTo })}
        footer={footer}
      >
        {failure}
        <Button
          variant="soft"
          label={t('signIn.sent.resend')}
          busy={request.isPending}
          onPress={send}
        />
        <Button variant="plain" label={t('signIn.sent.change')} onPress={startOver} />
      </WelcomeFrame>
    );
  }

  const cause = state.status === 'signedOut' && state.cause !== 'chosen' && state.cause;
  return (
    <WelcomeFrame title={t('signIn.title')} text={t('signIn.text')} footer={footer}>
      {cause && <Notice title={t(`signIn.because.${cause}`)} />}
      <FormText
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      {failure}
      <Button label={t('signIn.send')} busy={request.isPending} onPress={send} />
      <PasskeySignInButton />
    </WelcomeFrame>
  );
}
