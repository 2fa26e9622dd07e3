import { isProfileDeletion, type Change, type Edit, type Stamp } from '@/core/records';

/** Last write wins, on every device and on the server. A profile's deletion beats any edit. */
export function beats(challenger: Change, holder: Change): boolean {
  if (isProfileDeletion(challenger) !== isProfileDeletion(holder)) {
    return isProfileDeletion(challenger);
  }
  const [a, b] = [challenger.row, holder.row];
  return a.updatedAt === b.updatedAt ? a.mutationId > b.mutationId : a.updatedAt > b.updatedAt;
}

/** Stamps an edit so that it beats the version it replaces, however wrong the clock is. */
export function stamped({ type, row }: Edit, stamp: Stamp, previous: Stamp | undefined): Change {
  const updatedAt = Math.max(stamp.updatedAt, (previous?.updatedAt ?? 0) + 1);
  return { type, row: { ...row, updatedAt, mutationId: stamp.mutationId } as Change['row'] };
}
