import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/list-row';
import { useAccount } from '@/hooks/use-session';
import { errorText } from '@/services/error-text';
import { showToast } from '@/services/toasts';

import { ConsentSheet } from './consent-sheet';
import { useSetConsent } from './use-set-consent';

const onError = (error: Error) => showToast({ text: errorText(error), failure: true });

export function AiConsentRow() {
  const { t } = useTranslation();
  const { aiConsent } = useAccount();
  const consent = useSetConsent();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SwitchRow
        icon="sparkles"
        hue="energy"
        title={t('companion.consent.row')}
        note={t(aiConsent ? 'companion.consent.on' : 'companion.consent.off')}
        value={aiConsent}
        disabled={consent.isPending}
        onChange={(on) => (on ? setAsking(true) : consent.mutate(false, { onError }))}
      />
      {asking && <ConsentSheet onClose={() => setAsking(false)} />}
    </>
  );
}
