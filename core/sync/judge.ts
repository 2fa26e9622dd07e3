import { monthOf } from '@/core/dates';
import { isBuiltInMetricId } from '@/core/metrics';
import {
  dateOf,
  deviceMayWrite,
  profileIdOf,
  rulesOf,
  type Change,
  type RecordType,
} from '@/core/records';

import type { PushResult, Refusal } from './protocol';
import { beats, merged } from './stamps';
import { isChange, type Checked } from './validate';

export interface RecordKey {
  type: RecordType;
  id: string;
}

/** The version of a record that the server holds, in whichever account. */
export interface Held extends Change {
  accountId: string;
}

export interface Writer {
  accountId: string;
  role: 'device' | 'server';
}

export type Lookup = (key: RecordKey) => Held | undefined;

export const keyOf = ({ type, row }: Change): RecordKey => ({ type, id: row.id });

export const keyText = ({ type, id }: RecordKey): string => `${type}/${id}`;

const profileKeyOf = ({ row }: Change): RecordKey => ({ type: 'profile', id: profileIdOf(row) });

function parentsOf({ type, row }: Change): RecordKey[] {
  if (row.deleted) return [];
  const values: Record<string, unknown> = row;
  return Object.entries(rulesOf(type).parents ?? {})
    .map(([field, parentType]) => ({ type: parentType, id: String(values[field]) }))
    .filter(
      (parent) => parent.type !== 'metric' || !isBuiltInMetricId(profileIdOf(row), parent.id),
    );
}

/** Every record that judging this change looks up. */
export const keysToJudge = (change: Change): RecordKey[] => [
  keyOf(change),
  profileKeyOf(change),
  ...parentsOf(change),
];

const refuse = (code: Refusal['code'], message: string): PushResult => ({
  status: 'refused',
  reason: { code, message },
});

const placeOf = ({ row }: Change) => `${profileIdOf(row)}/${monthOf(dateOf(row) ?? '')}`;

/** The answer for a change that leaves the server as it is, or null for one to store. */
function objection(change: Change, writer: Writer, find: Lookup): PushResult | null {
  const held = find(keyOf(change));
  const profile = find(profileKeyOf(change));

  if ([held, profile].some((found) => found && found.accountId !== writer.accountId)) {
    return refuse('not_yours', 'This record belongs to another account');
  }
  if (change.type !== 'profile') {
    if (!profile) return refuse('parent_missing', 'Its profile is not on the server');
    if (profile.row.deleted)
      return { status: 'stale', winner: { type: 'profile', row: profile.row } };
  }
  if (writer.role === 'device' && !deviceMayWrite(change, held)) {
    return refuse('read_only', 'Only the server writes this record');
  }
  if (held) {
    if (placeOf(held) !== placeOf(change)) {
      return refuse('moved', 'A record keeps its profile and its month');
    }
    const winner = merged(change, held);
    if (winner === held) return { status: 'stale', winner: { type: held.type, row: held.row } };
    // Neither beats the other: this very version arrived before, and its reply was lost.
    if (winner === change && !beats(change, held)) return { status: 'applied' };
  }
  const orphaned = parentsOf(change)
    .map(find)
    .some(
      (parent) =>
        !parent || parent.row.deleted || profileIdOf(parent.row) !== profileIdOf(change.row),
    );
  return orphaned ? refuse('parent_missing', 'What it belongs to is not on the server') : null;
}

/** Answers each change in turn, and lists the versions to store: at most one for a record. */
export function judgePush(items: readonly Checked[], writer: Writer, findHeld: Lookup) {
  const accepted = new Map<string, Held>();
  const find: Lookup = (key) => accepted.get(keyText(key)) ?? findHeld(key);

  const results = items.map((item): PushResult => {
    if (!isChange(item)) return { status: 'refused', reason: item };
    const result = objection(item, writer, find);
    if (result) return result;
    const held = find(keyOf(item));
    const winner = held ? merged(item, held) : item;
    accepted.set(keyText(keyOf(item)), { ...winner, accountId: writer.accountId });
    return winner === item ? { status: 'applied' } : { status: 'stale', winner };
  });
  return { results, accepted: [...accepted.values()] };
}
