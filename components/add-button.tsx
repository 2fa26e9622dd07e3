import { useTranslation } from 'react-i18next';

import { Button } from './button';

/** The "Add" in a list's header. `label` tells a screen reader what it adds. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  return <Button compact icon="add" label={t('common.add')} aria-label={label} onPress={onPress} />;
}
