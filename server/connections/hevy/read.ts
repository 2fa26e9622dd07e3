import { z } from 'zod';

import { addDays } from '@/core/dates';
import { fields } from '@/core/schemas';
import { nullOn, shaped } from '@/server/connections/http';
import { fieldOf, records } from '@/server/connections/mapping';
import type { Batch, Reading } from '@/server/connections/provider';

import { eventTime, mapEvent, mapMeasurements } from './mappers';

/** Measurements have no feed of changes, so each sync reads this many days again. */
const OVERLAP_DAYS = 14;

const LISTS = {
  events: { path: 'workouts/events', pageSize: 10 },
  body_measurements: { path: 'body_measurements', pageSize: 10 },
  exercise_templates: { path: 'exercise_templates', pageSize: 100 },
};

/** Each list keeps its next page, so an import that outlasts the rate limit goes on from there. */
const cursorSchema = z.object({
  /** `since` moves up to `newest` only once every page has been stored. */
  events: z.object({ since: z.number(), newest: z.number(), page: z.int() }),
  measurements: z.object({
    /** The oldest day that the next sync reads. Null until the whole history is in. */
    from: z.string().nullable(),
    /** The recent days seen. One that is gone next time has been deleted. */
    recentDates: z.array(z.string()),
    page: z.int(),
  }),
});
type Cursor = z.infer<typeof cursorSchema>;

const START: Cursor = {
  events: { since: 0, newest: 0, page: 1 },
  measurements: { from: null, recentDates: [], page: 1 },
};

const pageReply = z.looseObject({ page_count: z.int() });

function hevyPages(api: string, { send }: Reading) {
  return async function* pages(list: keyof typeof LISTS, firstPage = 1, query = {}) {
    const { path, pageSize } = LISTS[list];
    for (let page = firstPage, last = page; page <= last; page++) {
      const request = send({ url: `${api}/${path}`, params: { ...query, page, pageSize } });
      // Before November 2026, a page past the end was a 404 and an empty list had no key.
      const body = await (page > 1 ? request.catch(nullOn(404)) : request);
      if (body === null) return;
      const reply = shaped(pageReply, body);
      const items = shaped(records, reply[list] ?? []);
      last = reply.page_count;
      yield { items, nextPage: page + 1 };
    }
  };
}
type Pages = ReturnType<typeof hevyPages>;

/** Only the catalogue tells which exercises log the help received as their weight. */
async function assistedTemplateIds(pages: Pages): Promise<Set<unknown>> {
  const ids = new Set();
  for await (const { items } of pages('exercise_templates')) {
    for (const template of items) {
      if (String(fieldOf(template, 'type')).includes('assisted')) ids.add(fieldOf(template, 'id'));
    }
  }
  return ids;
}

/** A change moves its event to the front, so an event can be seen twice but never missed. */
async function* readEvents(
  pages: Pages,
  start: Cursor['events'],
  timeZone: string,
): AsyncGenerator<Batch & Pick<Cursor, 'events'>> {
  const { since } = start;
  let { newest } = start;
  let assisted: Set<unknown> | undefined;

  const query = { since: new Date(since).toISOString() };
  for await (const { items, nextPage } of pages('events', start.page, query)) {
    newest = Math.max(newest, ...items.map((event) => eventTime(event) ?? 0));
    // `since` is inclusive, so the last sync's newest event comes again.
    const onlyRepeat = items.length === 1 && eventTime(items[0]) === since;
    if (items.length === 0 || (onlyRepeat && nextPage === 2)) continue;

    const catalogue = (assisted ??= await assistedTemplateIds(pages));
    yield {
      findings: items.flatMap((event) => mapEvent(event, catalogue, timeZone)),
      events: { since, newest, page: nextPage },
    };
  }
  const events = { since: newest, newest, page: 1 };
  yield { findings: [], events };
  // What changed while an import was held up lies on the pages before the one it resumed at.
  if (start.page > 1) yield* readEvents(pages, events, timeZone);
}

async function* readMeasurements(pages: Pages, start: Cursor['measurements'], today: string) {
  const nextFrom = addDays(today, -OVERLAP_DAYS);
  const seen = new Set<string>();
  const recent = new Set(start.recentDates);

  for await (const { items, nextPage } of pages('body_measurements', start.page)) {
    const dates = items.flatMap(
      (day) => fields.localDate.safeParse(fieldOf(day, 'date')).data ?? [],
    );
    for (const date of dates) {
      seen.add(date);
      if (date >= nextFrom) recent.add(date);
    }
    yield {
      findings: items.flatMap(mapMeasurements),
      measurements: { ...start, recentDates: [...recent], page: nextPage },
    };
    if (dates.some((date) => date < (start.from ?? ''))) break;
  }

  // Only a read from the first page has seen enough to tell that a day is gone.
  const gone = start.page === 1 ? start.recentDates.filter((date) => !seen.has(date)) : [];
  const recentDates = [...recent].filter((date) => date >= nextFrom && !gone.includes(date));
  yield {
    findings: gone.flatMap((date) => mapMeasurements({ date })),
    measurements: { from: nextFrom, recentDates, page: 1 },
  };
}

export async function* readHevy(api: string, reading: Reading): AsyncGenerator<Batch> {
  const pages = hevyPages(api, reading);
  let cursor = cursorSchema.safeParse(reading.cursor).data ?? START;
  for (const list of [
    readEvents(pages, cursor.events, reading.timeZone),
    readMeasurements(pages, cursor.measurements, reading.today),
  ]) {
    for await (const { findings, ...progress } of list) {
      cursor = { ...cursor, ...progress };
      yield { findings, cursor };
    }
  }
}
