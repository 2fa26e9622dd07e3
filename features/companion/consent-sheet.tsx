import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FactRow } from '@/components/fact-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import type { Disclosure } from '@/core/companion';
import { useSession } from '@/hooks/use-session';
import { errorText } from '@/services/error-text';

import type { Subject } from './companion-calls';
import { useSetConsent } from './use-set-consent';
import { WhatIsSentButton } from './what-is-sent-button';

const POINTS = [
  { key: 'sent', icon: 'paper-plane', hue: 'water' },
  { key: 'withheld', icon: 'lock-closed', hue: 'action' },
  { key: 'choice', icon: 'toggle', hue: 'plum' },
] as const;

interface Props {
  subject?: Subject;
  /** Does what the person was about to do. */
  onAgreed?: () => void;
  onClose: () => void;
}

export function ConsentSheet({ subject, onAgreed, onClose }: Props) {
  const { t } = useTranslation();
  const { api } = useSession();
  const consent = useSetConsent();
  const { data: provider } = useQuery({
    queryKey: ['companion', 'provider'],
    queryFn: async () =>
      (await api.get<Pick<Disclosure, 'provider'>>('/companion/provider')).data.provider,
  });

  function onSuccess() {
    onClose();
    onAgreed?.();
  }

  return (
    <Sheet
      title={t('companion.consent.title')}
      text={provider ? t('companion.consent.textNamed', provider) : t('companion.consent.text')}
      closeLabel={t('companion.consent.decline')}
      onClose={onClose}
    >
      <Card>
        {POINTS.map(({ key, icon, hue }) => (
          <FactRow
            prose
            key={key}
            icon={icon}
            hue={hue}
            title={t(`companion.consent.${key}.title`)}
            note={t(`companion.consent.${key}.note`)}
          />
        ))}
        <WhatIsSentButton variant="soft" subject={subject} onLeave={onClose} />
      </Card>
      {consent.isError && <Notice kind="error" title={errorText(consent.error)} />}
      <Button
        label={t('companion.consent.agree')}
        busy={consent.isPending}
        onPress={() => consent.mutate(true, { onSuccess })}
      />
    </Sheet>
  );
}
