import { groupBy } from '@/core/collections';
import type { DateSpan } from '@/core/dates';
import { metricsOf } from '@/core/metrics';

import { factsOf, type ColumnFacts } from './column-facts';
import { mapColumn, type Mapping } from './map-column';
import { exportedTypeOf, readExported } from './own-export';
import { placeRows, type PlacedRows } from './place-rows';
import {
  createSkipList,
  excerpt,
  isProblem,
  type Problem,
  type SkipGroup,
  type SkipList,
} from './problems';
import type { DecimalMark } from './quantities';
import { readCsv, type CsvFile } from './read-csv';
import { combineDays, readColumn, type Reading } from './readings';
import { choiceKey, decide, questionsAmong, type Choices, type Setting } from './settings';
import { withoutStrays } from './strays';
import { suggestNewTarget } from './suggest';
import { including, LEAVE_OUT, type Destination, type NewTarget, type Target } from './targets';
import { between, finish, inTurn, type Work } from './work';

export interface ColumnPreview {
  /** Where in `Choices` its target goes. */
  key: string;
  name: string;
  /** A target's id, a kind of new target, or `LEAVE_OUT`. Null where there is nothing to choose. */
  choice: string | null;
  target: Target | null;
  suitedNewTarget: NewTarget;
  settings: Setting[];
  count: number;
  /** One of its cells as written, and the reading that it became. */
  example: { text: string; reading: Reading | undefined };
}

export interface Preview {
  readings: Reading[];
  /** What the person must still decide before anything is imported. */
  questions: Setting[];
  /** The same, with those that have been answered. */
  asked: Setting[];
  /** The decisions that hold for the whole file. */
  settings: Setting[];
  columns: ColumnPreview[];
  /** The names of the columns that hold only words, or only zeros. */
  unusable: string[];
  rows: number;
  span: DateSpan | null;
  skipped: SkipGroup[];
  fromUtc: boolean;
}

type Content = Pick<Preview, 'readings' | 'columns' | 'unusable'>;

/** The mark that the rest of the file uses. Between commas, that is the point unless shown otherwise. */
function fileMarkOf(columns: readonly ColumnFacts[], delimiter: string): DecimalMark | null {
  const [mark, other] = new Set(columns.flatMap(({ marks }) => [...marks]));
  if (mark) return other ? null : mark;
  const hasCommas = columns.some(({ ambiguous }) => ambiguous?.quantity.mark === ',');
  return delimiter.startsWith(',') && !hasCommas ? '.' : null;
}

function* mapColumns(file: CsvFile, profile: Destination, choices: Choices): Work<Mapping[]> {
  const tables = yield* inTurn(file.tables, ({ columns }) => inTurn(columns, factsOf));
  const shared = {
    choices,
    fileUnits: file.units,
    fileMark: fileMarkOf(tables.flat(), file.delimiter),
  };
  const mappings: Mapping[] = [];
  const made = new Map<string | undefined, Target | null>();
  let destination = profile;
  for (const siblings of tables) {
    for (const column of siblings.filter(({ numbers }) => numbers.length > 0)) {
      const mapping = mapColumn(column, { ...shared, siblings, destination });
      // A second column may find the target that an earlier one is about to make. It is still new.
      const target = made.get(mapping.target?.id) ?? mapping.target;
      made.set(target?.id, target);
      destination = including(destination, mapping.target);
      mappings.push({ ...mapping, target });
      yield 1;
    }
  }
  return mappings;
}

function* readColumns(
  mappings: Mapping[],
  { moments }: PlacedRows,
  choices: Choices,
  skips: SkipList,
): Work<Content> {
  const previews = new Map<Mapping, ColumnPreview>();
  const byTarget = [...groupBy(mappings, ({ target }) => target?.id).values()];

  const readings = yield* inTurn(byTarget, function* (group) {
    const read = yield* between(
      0,
      0.7,
      inTurn(group, function* (each) {
        return withoutStrays(each, yield* readColumn(each, moments, skips), choices, skips);
      }),
    );
    const all = read.flatMap((each) => each.readings);
    const combined = yield* between(0.7, 1, combineDays(group, all, choices, skips));
    group.forEach((mapping, index) => {
      const { column, choice, target, settings } = mapping;
      const own = read[index]?.readings ?? [];
      const reading = own.find(({ value }) => value !== 0) ?? own[0];
      const cell = reading
        ? column.cells.find(({ row }) => row.number === reading.row)
        : column.middle;
      previews.set(mapping, {
        key: choiceKey('target', column.id),
        name: column.header.text,
        choice,
        target,
        suitedNewTarget: suggestNewTarget(column),
        settings: [...settings, read[index]?.setting, combined.setting].flatMap((one) => one ?? []),
        count: target ? own.length : column.numbers.length,
        example: { text: excerpt(cell?.text ?? '0'), reading },
      });
    });
    return combined.readings;
  });

  const isUsable = ({ column, choice }: Mapping) => column.middle || choice !== LEAVE_OUT;
  return {
    readings: readings.flat(),
    columns: mappings.filter(isUsable).flatMap((mapping) => previews.get(mapping) ?? []),
    unusable: mappings.filter((each) => !isUsable(each)).map(({ column }) => column.header.text),
  };
}

/** Our own export says exactly what each row is, so its "columns" are a list and not a choice. */
const exportedContent = (readings: Reading[]): Content => ({
  readings,
  unusable: [],
  columns: Array.from(
    groupBy(readings, ({ target }) => target.id),
    ([key, own]) => {
      const reading = own.find(({ exported }) => exported?.value !== null);
      return {
        key,
        name: own[0]?.column ?? '',
        choice: null,
        target: own[0]?.target ?? null,
        suitedNewTarget: 'new-number',
        settings: [],
        count: own.length,
        example: { text: '', reading },
      };
    },
  ),
});

export function spanOf(dated: readonly { date: string }[]): DateSpan | null {
  const first = dated[0]?.date;
  if (!first) return null;
  const span = { from: first, to: first };
  for (const { date } of dated) {
    if (date < span.from) span.from = date;
    if (date > span.to) span.to = date;
  }
  return span;
}

/** What importing a file into a profile would read, given the choices made so far. */
export function* previewFile(
  file: CsvFile,
  destination: Destination,
  choices: Choices,
): Work<Preview> {
  const skips = createSkipList();
  const placed = yield* between(0, 0.2, placeRows(file, choices, destination.today, skips));

  let content: Content;
  if (file.tables.every(({ names }) => exportedTypeOf(names))) {
    const work = inTurn(file.tables, (table) =>
      readExported(table, placed.moments, destination, skips),
    );
    content = exportedContent((yield* between(0.2, 1, work)).flat());
  } else {
    const mappings = yield* between(0.2, 0.4, mapColumns(file, destination, choices));
    content = yield* between(0.4, 1, readColumns(mappings, placed, choices, skips));
  }

  const { readings, columns } = content;
  const asked = questionsAmong([
    ...placed.settings,
    ...columns.flatMap(({ settings }) => settings),
  ]);
  const questions = asked.filter(({ value }) => value === null);
  if (columns.length > 0 && columns.every(({ choice }) => choice === LEAVE_OUT)) {
    const names = columns.map(({ name }) => name);
    questions.push(
      decide({}, 'columns', 'file', { columns: names, example: '', options: [], evident: null }),
    );
  }
  const wordy = file.tables.flatMap(({ layout }) => layout.textNames).map((name) => excerpt(name));
  return {
    readings,
    questions,
    asked,
    settings: placed.settings,
    columns,
    unusable: [...new Set([...wordy, ...content.unusable])],
    rows: file.tables.reduce((sum, { rows }) => sum + rows.length, 0),
    span: spanOf(readings),
    skipped: skips.groups(),
    fromUtc: placed.fromUtc,
  };
}

const NOBODY = '00000000-0000-0000-0000-000000000000';

const NOTHING: Preview = {
  readings: [],
  questions: [],
  asked: [],
  settings: [],
  columns: [],
  unusable: [],
  rows: 0,
  span: null,
  skipped: [],
  fromUtc: false,
};

/** Reads and previews a file in one go, by default for a profile with nothing of its own. */
export function previewCsv(
  text: string,
  choices: Choices = {},
  destination: Destination = {
    profileId: NOBODY,
    metrics: metricsOf(NOBODY, []),
    customTypes: [],
    today: null,
  },
): Preview & Partial<Problem> {
  const file = finish(readCsv(text));
  return isProblem(file)
    ? { ...NOTHING, ...file }
    : finish(previewFile(file, destination, choices));
}
