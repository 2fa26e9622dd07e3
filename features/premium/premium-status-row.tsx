import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';

import { usePremiumStatus } from './use-premium-status';

export function PremiumStatusRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="sparkles"
      hue="energy"
      title={t('premium.title')}
      note={usePremiumStatus()}
      onPress={() => router.push('/premium')}
    />
  );
}
