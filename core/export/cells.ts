/**
 * Text that a spreadsheet would run. It is written behind an apostrophe, and so is text that only
 * looks as if it had been, which makes taking one off again exact.
 */
export const FORMULA = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export const unescapeCell = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

const LIST_MARK = ' | ';

/** "calm | happy", or JSON for words that would not come back from that. */
export const writeList = (items: readonly string[]): string =>
  items.length > 0 && items.every((item) => item === item.trim() && !/[|[]/.test(item))
    ? items.join(LIST_MARK)
    : JSON.stringify(items);

/** Undefined for a cell that `writeList` did not write. */
export function readList(cell: string): unknown {
  if (!cell.startsWith('[')) return cell === '' ? null : cell.split(LIST_MARK);
  try {
    return JSON.parse(cell);
  } catch {
    return undefined;
  }
}
