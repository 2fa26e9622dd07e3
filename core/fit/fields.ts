// A file declares its own field types, so any field may hold something other than its usual type.

export const sizeIn = (field: unknown): number | null =>
  typeof field === 'number' && field >= 0 && field < 1e8 ? field : null;

export const instantIn = (field: unknown): number | null =>
  field instanceof Date && field.getTime() > 0 ? field.getTime() : null;

export const listIn = (field: unknown): unknown[] =>
  Array.isArray(field) ? field : field === undefined ? [] : [field];

export const textIn = (field: unknown): string | null =>
  typeof field === 'string'
    ? [...field.replaceAll('\0', ' ').trim()].slice(0, 50).join('') || null
    : null;

/** A name of the FIT profile, such as bench_press, as people write it. */
export function wordsIn(field: unknown): string | null {
  const name = textIn(field)?.replaceAll('_', ' ');
  return name ? name.charAt(0).toUpperCase() + name.slice(1) : null;
}
