import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

import type { Subject } from './companion-calls';

interface Props {
  subject: Subject | undefined;
  variant?: 'soft' | 'plain';
  onLeave?: () => void;
}

export function WhatIsSentButton({ subject, variant = 'plain', onLeave }: Props) {
  const { t } = useTranslation();
  function open() {
    onLeave?.();
    router.push({ pathname: '/what-is-sent', params: subject });
  }
  return <Button compact variant={variant} label={t('companion.sent.title')} onPress={open} />;
}
