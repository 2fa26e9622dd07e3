import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';

import { useSyncSummary } from './use-sync-summary';

export function SyncStatusRow() {
  const { t } = useTranslation();
  const { icon, hue, title } = useSyncSummary();
  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={t('sync.title')}
      note={title}
      onPress={() => router.push('/sync-status')}
    />
  );
}
