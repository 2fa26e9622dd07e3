import { holdPage } from '@/services/hold-page';
import { i18n } from '@/services/i18n';
import type { Edits } from '@/services/journal';
import { sayNotSaved, showToast } from '@/services/toasts';

import { useSession } from './use-session';

/**
 * The way that screens write. It resolves to whether the edits were saved, and has told the
 * person if they were not. With `undoable`, it shows that text beside an Undo button.
 */
export function useSave(): (edits: Edits, undoable?: string) => Promise<boolean> {
  const { journal } = useSession();
  const write = (edits: Edits) => journal.write(edits).finally(holdPage()).catch(sayNotSaved);

  return async (edits, undoable) => {
    const undo = await write(edits);
    if (undo && undoable) {
      showToast({
        text: undoable,
        action: { label: i18n.t('common.undo'), onPress: () => void write(undo) },
      });
    }
    return undo !== undefined;
  };
}
