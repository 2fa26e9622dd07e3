import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys' | 'clear'
>;

/** Android cannot read back a value over 2 MB, and a character takes up to three bytes. */
const PART_LENGTH = 600_000;
const PARTS_MARK = '#';

const partKey = (key: string, index: number) => `${key}${PARTS_MARK}${index}`;

export const isPartKey = (key: string): boolean => key.includes(PARTS_MARK);

/** The entries that hold a text: itself, or if it is too long, a count and that many parts. */
export function entriesFor(key: string, text: string): Record<string, string> {
  if (text.length <= PART_LENGTH) return { [key]: text };
  const parts: [string, string][] = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH + Number(splitsPair);
    parts.push([partKey(key, parts.length), text.slice(start, end)]);
    start = end;
  }
  return { [key]: `${PARTS_MARK}${parts.length}`, ...Object.fromEntries(parts) };
}

export async function readTexts(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Map<string, string | null>> {
  const heads = keys.length > 0 ? await storage.getMany(keys) : {};
  const texts = new Map(keys.map((key) => [key, heads[key] ?? null]));
  for (const [key, head] of texts) {
    if (!head?.startsWith(PARTS_MARK)) continue;
    const partKeys = Array.from({ length: Number(head.slice(1)) }, (_, index) =>
      partKey(key, index),
    );
    const parts = await storage.getMany(partKeys);
    texts.set(key, partKeys.map((part) => parts[part]).join(''));
  }
  return texts;
}
