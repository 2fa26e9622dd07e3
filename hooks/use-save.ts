import { useTranslation } from 'react-i18next';

import { holdPage } from '@/services/hold-page';
import type { Edits } from '@/services/journal';
import { showToast } from '@/services/toasts';

import { useSession } from './use-session';

/**
 * The one way that screens write. It resolves to whether the edits were saved, and has told the
 * person if they were not. With `undoable`, it shows that text beside an Undo button.
 */
export function useSave(): (edits: Edits, undoable?: string) => Promise<boolean> {
  const { journal } = useSession();
  const { t } = useTranslation();

  const write = (edits: Edits) =>
    journal
      .write(edits)
      .finally(holdPage())
      .catch(() => showToast({ text: t('common.errors.notSaved'), failure: true }));

  return async (edits, undoable) => {
    const undo = await write(edits);
    if (undo && undoable) {
      showToast({
        text: undoable,
        action: { label: t('common.undo'), onPress: () => void write(undo) },
      });
    }
    return undo !== undefined;
  };
}
