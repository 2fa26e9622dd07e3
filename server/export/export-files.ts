import { sql } from 'drizzle-orm';
import Papa from 'papaparse';

import type { Account } from '@/core/account';
import {
  EXPORT_FORMAT,
  exporterOf,
  fileNameOf,
  folderNames,
  FORMULA,
  publicFields,
  type Definitions,
} from '@/core/export';
import { metricsOf } from '@/core/metrics';
import { RECORD_TYPES, rulesOf, type RecordType, type Row } from '@/core/records';
import type { Profile } from '@/core/schemas';

import type { Snapshot } from './snapshot';
import type { ArchivedFile } from './zip';

type Pages<T extends RecordType> = AsyncIterable<Row<T>[]> | Iterable<Row<T>[]>;

/** Without it, Excel reads UTF-8 as the system's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';

const csvLines = (rows: unknown[][]) =>
  `${Papa.unparse(rows, {
    escapeFormulae: FORMULA,
    // Some spreadsheets also split at these.
    quotes: (cell: unknown) => typeof cell === 'string' && /[;\t]/.test(cell),
  })}\r\n`;

function filesOf<T extends RecordType>(
  type: T,
  folder: string,
  pages: () => Pages<T>,
  definitions: Definitions,
): ArchivedFile[] {
  const { columns, toJson, toCells } = exporterOf(type, definitions);

  async function* json() {
    let before = '[\n';
    for await (const page of pages()) {
      yield before + page.map((row) => JSON.stringify(toJson(row))).join(',\n');
      before = ',\n';
    }
    yield before === '[\n' ? '[]\n' : '\n]\n';
  }

  async function* csv() {
    yield BYTE_ORDER_MARK + csvLines([[...columns]]);
    for await (const page of pages()) yield csvLines(page.map(toCells));
  }

  return [
    { path: `${folder}/csv/${fileNameOf(type)}.csv`, text: csv() },
    { path: `${folder}/json/${fileNameOf(type)}.json`, text: json() },
  ];
}

const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map((item) => [item.id, item]));

async function profileFiles(snapshot: Snapshot, profile: Profile, folder: string) {
  const own = sql`profile_id = ${profile.id}`;
  const metrics = metricsOf(profile.id, await snapshot.all('metric', own));
  const definitions = {
    metrics: byId(metrics),
    habits: byId(await snapshot.all('habit', own)),
    customTypes: byId(await snapshot.all('measurementType', own)),
  };

  function pagesOf(type: RecordType): Pages<RecordType> {
    if (type === 'profile') return [[profile]];
    // Entries also name built-in metrics that have never been stored.
    if (type === 'metric') return [metrics as Row<'metric'>[]];
    const order = rulesOf(type).dated ? sql`date, seq` : sql`seq`;
    return snapshot.pages(type, sql`${own} order by ${order}`);
  }

  return RECORD_TYPES.flatMap((type) => filesOf(type, folder, () => pagesOf(type), definitions));
}

interface Contents {
  profiles: Profile[];
  /** Null in one profile's export, which may be handed to someone else. */
  account: Account | null;
  refused: string | undefined;
  now: number;
}

const jsonFile = (path: string, value: object): ArchivedFile => ({
  path,
  text: [`${JSON.stringify(publicFields(value), null, 2)}\n`],
});

/** Every file of an export. Each is read from the snapshot a page at a time, as it is written. */
export async function* exportFiles(
  snapshot: Snapshot,
  { profiles, account, refused, now }: Contents,
): AsyncGenerator<ArchivedFile> {
  const folders = folderNames(profiles.map(({ name }) => name));
  yield jsonFile('export.json', {
    app: 'Sprigday',
    format: EXPORT_FORMAT,
    exportedAt: now,
    profiles: profiles.map(({ id, name }, index) => ({ id, name, folder: folders[index] })),
  });
  if (account) yield jsonFile('account.json', account);
  if (refused) yield { path: 'refused-changes.json', text: [refused] };
  for (const [index, profile] of profiles.entries()) {
    yield* await profileFiles(snapshot, profile, folders[index] ?? profile.id);
  }
}
