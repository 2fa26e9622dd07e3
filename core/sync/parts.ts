import { rulesOf, type Change, type PartStamps } from '@/core/records';

type Fields = Record<string, unknown>;

const partStampsOf = (row: object | undefined): PartStamps =>
  (row as { partStamps?: PartStamps } | undefined)?.partStamps ?? {};

/** Notes which parts of a record a new version changes. The others keep their earlier stamps. */
export function withPartStamps(change: Change, previous: object | undefined): Change {
  const { parts } = rulesOf(change.type);
  if (!parts || change.row.deleted) return change;

  const [before, after] = [previous ?? change.row, change.row] as [Fields, Fields];
  const differs = (field: string) => JSON.stringify(before[field]) !== JSON.stringify(after[field]);
  const partStamps = { ...partStampsOf(previous) };
  for (const [part, fields] of Object.entries(parts)) {
    if (fields.some(differs)) partStamps[part] = change.row.updatedAt;
  }
  return { type: change.type, row: { ...change.row, partStamps } as Change['row'] };
}

/**
 * The winning version with each part that the losing one changed later, stamped to beat both.
 * With no such part it is the winner itself.
 */
export function withLaterParts(winner: Change, loser: Change): Change {
  const { parts } = rulesOf(winner.type);
  if (!parts || winner.row.deleted || loser.row.deleted) return winner;

  const partStamps = { ...partStampsOf(winner.row) };
  const loserStamps = partStampsOf(loser.row);
  const later = Object.entries(parts).filter(
    ([part]) => (loserStamps[part] ?? 0) > (partStamps[part] ?? 0),
  );
  if (later.length === 0) return winner;

  const row: Fields = { ...winner.row, partStamps, updatedAt: winner.row.updatedAt + 1 };
  for (const [part, fields] of later) {
    partStamps[part] = loserStamps[part];
    for (const field of fields) row[field] = (loser.row as Fields)[field];
  }
  return { type: winner.type, row: row as Change['row'] };
}
