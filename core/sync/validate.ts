import { dateOf, isRecordType, profileIdOf, rulesOf, type Change } from '@/core/records';
import { tombstoneSchema } from '@/core/schemas';

import type { Refusal } from './protocol';

export type Checked = Change | Refusal;

export const isChange = (checked: Checked): checked is Change => 'row' in checked;

const invalid = (field: string, message: string): Refusal => ({ code: 'invalid', field, message });

/** Checks one pushed item against its type's schema. */
export function checkChange(item: unknown): Checked {
  const { type, row } = (item ?? {}) as { type?: unknown; row?: { deleted?: unknown } | null };
  if (!isRecordType(type)) return invalid('type', 'Unknown record type');

  const rules = rulesOf(type);
  const parsed = (row?.deleted === true ? tombstoneSchema : rules.schema()).safeParse(row);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    return invalid(issue?.path.join('.') || 'row', issue?.message ?? 'Invalid input');
  }

  const change = { type, row: parsed.data as Change['row'] };
  if (Boolean(rules.dated) !== (dateOf(change.row) !== null)) {
    return invalid('date', rules.dated ? 'This type needs a date' : 'This type has no date');
  }
  if (type === 'profile' && profileIdOf(change.row) !== change.row.id) {
    return invalid('profileId', 'A profile belongs to itself');
  }
  return change;
}
