import { isProfileDeletion, type Change, type Edit, type Stamp } from '@/core/records';

import { withLaterParts, withPartStamps } from './parts';

/** Last write wins, on every device and on the server. A profile's deletion beats any edit. */
export function beats(challenger: Change, holder: Change): boolean {
  if (isProfileDeletion(challenger) !== isProfileDeletion(holder)) {
    return isProfileDeletion(challenger);
  }
  const [a, b] = [challenger.row, holder.row];
  return a.updatedAt === b.updatedAt ? a.mutationId > b.mutationId : a.updatedAt > b.updatedAt;
}

/** What two versions of a record come to: one of the two itself, or a third that beats both. */
export const merged = (incoming: Change, held: Change): Change =>
  beats(held, incoming) ? withLaterParts(held, incoming) : withLaterParts(incoming, held);

/** Stamps an edit so that it beats the version it replaces, however wrong the clock is. */
export function stamped({ type, row }: Edit, stamp: Stamp, previous: Stamp | undefined): Change {
  const updatedAt = Math.max(stamp.updatedAt, (previous?.updatedAt ?? 0) + 1);
  const version = { ...row, updatedAt, mutationId: stamp.mutationId } as Change['row'];
  return withPartStamps({ type, row: version }, previous);
}
