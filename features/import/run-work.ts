import type { Work } from '@/core/import';
import { pause } from '@/services/pause';

/** Short enough for a touch to be answered within a frame or two. */
const SLICE_MS = 20;
/** Drawing a progress bar more often would cost more than the work it reports. */
const REPORT_MS = 150;

export interface Progress {
  onProgress?: (done: number) => void;
  signal?: AbortSignal;
}

/** Runs long work in slices, so that the screen stays alive. It rejects once called off. */
export async function runWork<Result>(
  work: Work<Result>,
  { onProgress, signal }: Progress = {},
): Promise<Result> {
  let pausedAt = performance.now();
  let reportedAt = pausedAt;
  for (let step = work.next(); ; step = work.next()) {
    if (signal?.aborted) throw new Error('The work was called off');
    if (step.done) return step.value;
    if (performance.now() - pausedAt < SLICE_MS) continue;
    if (performance.now() - reportedAt >= REPORT_MS) {
      onProgress?.(step.value);
      reportedAt = performance.now();
    }
    await pause();
    pausedAt = performance.now();
  }
}
