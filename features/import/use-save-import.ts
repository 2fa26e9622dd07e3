import { useState } from 'react';

import type { Preview } from '@/core/import';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { holdPage } from '@/services/hold-page';

import { importPreview } from './import-actions';
import type { Outcome } from './use-import-file';

/** Writes a previewed file. Once begun, it finishes into its profile even if the screen is left. */
export function useSaveImport(fileName: string, onDone: (outcome: Outcome) => void) {
  const { journal } = useSession();
  const { now, newId } = useServices();
  const profileId = useProfile().id;
  const [progress, setProgress] = useState<number | null>(null);
  const [failed, setFailed] = useState(false);

  function save(preview: Preview, replace: boolean) {
    const request = { id: newId(), profileId, fileName, now: now(), replace };
    const hasBody = preview.columns.some(
      ({ target, count }) => target && target.kind !== 'metric' && count > 0,
    );
    setFailed(false);
    setProgress(0);
    importPreview(journal, preview, request, { onProgress: setProgress })
      .finally(holdPage())
      .then(
        (count) => onDone({ count, hasBody, lastDate: preview.span?.to }),
        () => {
          setProgress(null);
          setFailed(true);
        },
      );
  }

  return { save, progress, failed };
}
