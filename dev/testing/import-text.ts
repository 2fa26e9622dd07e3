import { randomUUID } from 'node:crypto';

import { isProblem } from '@/core/import';
import { importPreview, openFile, reviewFile } from '@/features/import/import-actions';
import type { Progress } from '@/features/import/run-work';
import type { Journal } from '@/services/journal';

const NO_DAY_IS_FUTURE = '2199-12-31';

/** Imports a CSV that leaves nothing open, by the steps that the screen takes. */
export async function importText(
  journal: Journal,
  profileId: string,
  text: string,
  { replace = false, ...progress }: Progress & { replace?: boolean } = {},
) {
  const bytes = Buffer.from(text);
  const file = await openFile({ size: bytes.length, readBytes: async () => bytes, discard() {} });
  if (isProblem(file)) throw new Error(`The file was refused: ${file.problem}`);

  const { preview, plan } = await reviewFile(journal, file, {
    profileId,
    today: NO_DAY_IS_FUTURE,
    choices: {},
  });
  if (!plan) throw new Error('The file leaves a question open');
  const request = { id: randomUUID(), profileId, fileName: 'test.csv', now: Date.now(), replace };
  const count = await importPreview(journal, preview, request, progress);
  return { id: request.id, preview, plan, count };
}
