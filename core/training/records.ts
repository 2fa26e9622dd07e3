import { naturalId, type Draft } from '@/core/records';
import type { PaceBand, Source } from '@/core/schemas';

export type WorkoutDraft = Draft<'workout'>;
export type TargetDraft = Draft<'workoutTarget'>;
export type Sport = WorkoutDraft['sport'];

/** The same recording always gets the same id, so importing it again adds nothing. */
export const workoutId = (profileId: string, source: Source, externalId: string): string =>
  naturalId(profileId, source, 'workout', externalId);

/** The person's own target for a workout. A workout has one, whichever device sets it. */
export const ownTarget = (
  { id, profileId, date }: Pick<WorkoutDraft, 'id' | 'profileId' | 'date'>,
  band: PaceBand,
): TargetDraft => ({ id: naturalId(id, 'target'), profileId, workoutId: id, date, ...band });

/** Sources write 0 or 255 for a heart rate that they did not measure. */
export const heartRateOrNull = (bpm: number | null | undefined): number | null =>
  typeof bpm === 'number' && bpm >= 20 && bpm < 254.5 ? Math.round(bpm) : null;
