import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FitError, MAX_FIT_BYTES, readFitWorkouts, type FitErrorCode } from '@/core/fit';
import { put } from '@/core/records';
import type { Profile } from '@/core/schemas';
import { daysAround, paceUnitM, workoutId, type WorkoutDraft } from '@/core/workouts';
import { useProfile } from '@/hooks/use-profile';
import { useSave } from '@/hooks/use-save';
import { useSession } from '@/hooks/use-session';
import { files, type PickedFile } from '@/services/files';
import type { ReadRecords } from '@/services/journal';
import { pause } from '@/services/pause';
import { showToast } from '@/services/toasts';

import { openWorkout } from './workout-display';

export interface FitImport {
  start: () => void;
  busy: boolean;
  problem: { fileName?: string; code: FitErrorCode | 'unreadable' } | null;
}

async function workoutsIn(file: PickedFile, profile: Profile): Promise<WorkoutDraft[]> {
  if (file.size > MAX_FIT_BYTES) throw new FitError('too_large');
  const found = await readFitWorkouts(await file.readBytes(), {
    splitM: paceUnitM(profile.unitSystem),
    pause,
  });
  return found.map((workout) => ({
    ...workout,
    id: workoutId(profile.id, 'file_import', workout.externalId),
    profileId: profile.id,
    source: 'file_import',
  }));
}

/** A file without a clock of its own may have got the day before or after in another time zone. */
async function heldCopy({ id, profileId, date }: WorkoutDraft, read: ReadRecords) {
  return (await read('workout', profileId, daysAround(date))).find((held) => held.id === id);
}

/** Asks for a FIT file, saves what is new in it, and opens the workout. */
export function useFitImport(): FitImport {
  const { t } = useTranslation();
  const profile = useProfile();
  const { journal } = useSession();
  const save = useSave();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<FitImport['problem']>(null);

  async function importFile(file: PickedFile) {
    const workouts = await workoutsIn(file, profile);
    const held = await Promise.all(workouts.map((workout) => heldCopy(workout, journal.read)));
    const edits = workouts
      .filter((_, index) => !held[index])
      .map((workout) => put('workout', workout));
    if (edits.length > 0 && !(await save(edits))) return;
    showToast({
      text:
        edits.length > 0
          ? t('workouts.import.done', { count: edits.length })
          : t('workouts.import.known'),
    });
    const first = held[0] ?? workouts[0];
    if (first && workouts.length === 1) openWorkout(first);
  }

  async function start() {
    const file = await files
      .pick({ extensions: ['.fit'] })
      .catch(() => setProblem({ code: 'unreadable' }));
    if (!file) return;
    setProblem(null);
    setBusy(true);
    await importFile(file).catch((error: unknown) =>
      setProblem({
        fileName: file.name,
        code: error instanceof FitError ? error.code : 'unreadable',
      }),
    );
    // A phone's copy of the file holds the positions.
    file.discard();
    setBusy(false);
  }

  return { start, busy, problem };
}
