import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';

export function PrivacyLink() {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="plain"
      icon="shield-checkmark-outline"
      label={t('privacy.link')}
      onPress={() => router.push('/privacy')}
    />
  );
}
