import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';

import { refusalText } from './refusal-text';
import { useConnect } from './use-connection-calls';

// Android delivers an answer twice, as the browser's result and as a link, and it works once.
const sentStates = new Set<string>();

const forgetAnswer = () =>
  router.setParams({ state: undefined, code: undefined, error: undefined });

/** Finishes a connection from here, signed in, when a consent page has sent the person back. */
export function ConsentAnswer() {
  const { t } = useTranslation();
  const { state, code, error } = useLocalSearchParams<{
    state?: string;
    code?: string;
    error?: string;
  }>();
  const { mutate, reset, isPending, error: failure } = useConnect();

  useEffect(() => {
    if (!state || !code || sentStates.has(state)) return;
    sentStates.add(state);
    mutate({ state, code }, { onSettled: forgetAnswer });
  }, [state, code, mutate]);

  if (isPending) return <Notice title={t('connections.finishing')} />;
  if (!failure && !error) return null;

  const refusal = error === 'access_denied' ? 'denied' : 'provider_refused';
  const dismiss = () => {
    reset();
    forgetAnswer();
  };
  return (
    <Notice
      kind={refusal === 'denied' ? 'caution' : 'error'}
      title={t('connections.refusals.title')}
      text={error ? t(`connections.refusals.${refusal}`) : refusalText(failure)}
      action={{ label: t('common.close'), onPress: dismiss }}
    />
  );
}
