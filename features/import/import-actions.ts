import { addDays, type DateSpan, type LocalDate } from '@/core/dates';
import {
  between,
  importEdits,
  MAX_FILE_BYTES,
  planImport,
  previewFile,
  readCsv,
  undoEdits,
  type Choices,
  type CsvFile,
  type Destination,
  type ImportRequest,
  type Plan,
  type Preview,
  type Problem,
} from '@/core/import';
import { metricsOf } from '@/core/metrics';
import type { FileImport } from '@/core/schemas';
import type { PickedFile } from '@/services/files';
import type { Journal, ReadRecords } from '@/services/journal';

import { runWork, type Progress } from './run-work';

/** The share of an import's time that comes before the journal starts to save. */
const BEFORE_SAVING = 0.6;

export async function openFile(
  picked: Pick<PickedFile, 'size' | 'readBytes' | 'discard'>,
  progress?: Progress,
): Promise<CsvFile | Problem> {
  try {
    if (picked.size > MAX_FILE_BYTES) return { problem: 'tooLarge' };
    return await runWork(readCsv(new TextDecoder().decode(await picked.readBytes())), progress);
  } finally {
    picked.discard();
  }
}

async function heldReadings(read: ReadRecords, profileId: string, span?: DateSpan) {
  const entries = await read('entry', profileId, span);
  return [...entries, ...(await read('measurement', profileId, span))];
}

/** With a day to spare, since a time in UTC may have fallen on another where it was first imported. */
const heldAround = async (read: ReadRecords, profileId: string, { span }: Preview) =>
  span
    ? heldReadings(read, profileId, { from: addDays(span.from, -1), to: addDays(span.to, 1) })
    : [];

export interface Review {
  /** The choices that it was made with. */
  choices: Choices;
  destination: Destination;
  preview: Preview;
  /** Null while a question is open. */
  plan: Plan | null;
}

export async function reviewFile(
  { read }: Journal,
  file: CsvFile,
  { profileId, today, choices }: { profileId: string; today: LocalDate; choices: Choices },
  progress?: Progress,
): Promise<Review> {
  const destination = {
    profileId,
    today,
    metrics: metricsOf(profileId, await read('metric', profileId)),
    customTypes: await read('measurementType', profileId),
  };
  const preview = await runWork(between(0, 0.6, previewFile(file, destination, choices)), progress);
  if (preview.questions.length > 0) return { choices, destination, preview, plan: null };

  const held = await heldAround(read, profileId, preview);
  const plan = await runWork(
    between(0.6, 1, planImport(preview.readings, profileId, held)),
    progress,
  );
  return { choices, destination, preview, plan };
}

/** Imports all of a preview's new readings or none of them. Resolves to how many it wrote. */
export async function importPreview(
  journal: Journal,
  preview: Preview,
  request: Omit<ImportRequest, 'targets'>,
  progress?: Progress,
): Promise<number> {
  const targets = preview.columns.map(({ target }) => target);
  const written = await journal.write(async (read) => {
    // Compared again under the lock, since a sync may have brought rows after the preview.
    const held = await heldAround(read, request.profileId, preview);
    const edits = await runWork(
      between(0, BEFORE_SAVING, importEdits(preview.readings, held, { ...request, targets })),
      progress,
    );
    progress?.onProgress?.(BEFORE_SAVING);
    return edits;
  });
  return written.filter(({ type }) => type === 'entry' || type === 'measurement').length;
}

export async function undoImport(
  journal: Journal,
  { id, profileId }: Pick<FileImport, 'id' | 'profileId'>,
): Promise<void> {
  await journal.write(async (read) => {
    const imports = await read('fileImport', profileId);
    const undone = imports.find((each) => each.id === id);
    if (!undone) return [];
    const ownSpan = { from: undone.firstDate, to: undone.lastDate };
    const span = undone.definitionIds.length > 0 ? undefined : ownSpan;
    return runWork(
      undoEdits(undone, {
        imports,
        readings: await heldReadings(read, profileId, span),
        metrics: await read('metric', profileId),
        customTypes: await read('measurementType', profileId),
        goals: await read('goal', profileId),
        experiments: await read('experiment', profileId),
      }),
    );
  });
}
