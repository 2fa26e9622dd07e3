import Papa from 'papaparse';

import { groupBy } from '@/core/collections';

import { MAX_COLUMNS, MAX_VALUES, type Problem } from './problems';
import { remembered } from './remembered';
import { parseStamp } from './stamps';
import type { Work } from './work';

export interface CsvRow {
  /** Counted as a spreadsheet counts, from 1. */
  number: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const SAMPLE = { rows: 60, length: 16 * 1024 };
/** How much text is split in one step, and so the longest that a row can be. */
const WINDOW_LENGTH = 64 * 1024;

/**
 * The separator that sets the most dates apart, in rows of the most even width. Papa's own guess
 * goes by width alone, which title rows and decimal commas mislead.
 */
export function delimiterOf(text: string): string {
  const sample = text.slice(0, SAMPLE.length);
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: SAMPLE.rows,
    });
    const split = data.filter((cells) => cells.length > 1);
    const dated = split.filter((cells) => cells.some(parseStamp));
    const widths = [...groupBy(dated, (cells) => cells.length).values()];
    const evenness = Math.max(0, ...widths.map((rows) => rows.length));
    return dated.length > 0 ? dated.length + evenness : split.length / SAMPLE.rows;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function splitWindow(window: string, delimiter: string) {
  const rows: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(window, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: (row) => void rows.push(row),
  });
  return rows;
}

/** The rows that hold anything, with their cells trimmed. Lines must end in "\n". */
export function* splitRows(text: string, delimiter: string): Work<CsvRow[] | Problem> {
  const rows: CsvRow[] = [];
  const trimmed = remembered((cell) => cell.trim());
  let number = 0;
  for (let start = 0; start < text.length;) {
    const parsed = splitWindow(text.slice(start, start + WINDOW_LENGTH), delimiter);
    const isLast = start + WINDOW_LENGTH >= text.length;
    // The window cuts its last row short, so the next one starts with it.
    if (!isLast) parsed.pop();
    const end = parsed.at(-1)?.meta.cursor;
    if (!end) return { problem: 'brokenQuotes', row: number + 1 };

    for (const { data, errors } of parsed) {
      number++;
      const swallowedRows = errors.length > 0 && data.some((cell) => cell.trim().includes('\n'));
      if (swallowedRows) return { problem: 'brokenQuotes', row: number };
      const cells = data.map(trimmed);
      const width = cells.findLastIndex(Boolean) + 1;
      if (width > MAX_COLUMNS) return { problem: 'tooManyColumns', row: number };
      cells.length = Math.min(cells.length, MAX_COLUMNS);
      if (width > 0) rows.push({ number, cells });
    }
    if (rows.length > MAX_VALUES) return { problem: 'tooManyValues' };
    start = isLast ? text.length : start + end;
    yield start / text.length;
  }
  return rows;
}
