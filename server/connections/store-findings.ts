import { isDeepStrictEqual } from 'node:util';

import { sql } from 'drizzle-orm';

import { monthOf } from '@/core/dates';
import { builtInMetric, builtInMetricId, dayEntry } from '@/core/metrics';
import { naturalId, put, remove, type Draft, type Edit } from '@/core/records';
import { workoutSchema } from '@/core/schemas';
import { ownTarget, workoutId, type WorkoutDraft } from '@/core/workouts';
import type { Transaction } from '@/server/db';
import { selectRecords, writeRecords } from '@/server/sync';
import { idIn } from '@/server/sync/record-sql';

import type { Finding, ProviderWorkout, SkipReason } from './provider';
import type { Link } from './tables';

type Owner = Pick<Link, 'accountId' | 'profileId' | 'provider' | 'connectedAt'>;

/** An edit, and the provider's record that caused it. */
type TracedEdit = Edit & { origin: string };

const traced = (origin: string, edits: Edit[]): TracedEdit[] =>
  edits.map((edit) => ({ ...edit, origin }));

const ofKind = <Kind extends Finding['kind']>(findings: Finding[], ...kinds: Kind[]) =>
  findings.filter((finding): finding is Extract<Finding, { kind: Kind }> =>
    kinds.includes(finding.kind as Kind),
  );

const isUnchanged = (held: Record<string, unknown> | undefined, draft: object) =>
  Object.entries(draft).every(([field, value]) => isDeepStrictEqual(held?.[field], value));

const workoutDraftSchema = workoutSchema.omit({ updatedAt: true, mutationId: true, deleted: true });

function workoutDraft(
  { profileId, provider }: Owner,
  workout: ProviderWorkout,
  held: WorkoutDraft | undefined,
): WorkoutDraft {
  // The day changes only with the start, and not because the person now lives in another zone.
  const date = held?.startAt === workout.startAt ? held.date : workout.date;
  return {
    ...workout,
    // A record never changes month, so a workout that is moved to another gets a new id.
    id: workoutId(profileId, provider, `${workout.externalId}/${monthOf(date)}`),
    profileId,
    source: provider,
    date,
    intervals: workout.intervals ?? held?.intervals ?? [],
  };
}

async function workoutEdits(tx: Transaction, owner: Owner, findings: Finding[]) {
  const reports = new Map(
    ofKind(findings, 'workout', 'deletedWorkout').map((found) => [
      found.kind === 'workout' ? found.workout.externalId : found.externalId,
      found,
    ]),
  );
  if (reports.size === 0) return [];
  const stored = await selectRecords(
    tx,
    'workout',
    sql`profile_id = ${owner.profileId} and source = ${owner.provider}
      and external_id = any(${sql.param([...reports.keys()])}::text[])`,
  );
  const targets = await selectRecords(
    tx,
    'workoutTarget',
    sql`profile_id = ${owner.profileId}
      and workout_id = any(${sql.param(stored.map(({ id }) => id))}::uuid[])`,
  );

  /** Removes a workout. A pace that the person set for it follows it to its successor. */
  const retire = (workout: WorkoutDraft, successor?: WorkoutDraft): Edit[] => [
    remove('workout', workout),
    ...targets
      .filter((target) => target.workoutId === workout.id)
      .flatMap(({ fastSPerKm, slowSPerKm, ...target }) => [
        remove('workoutTarget', target),
        ...(successor
          ? [put('workoutTarget', ownTarget(successor, { fastSPerKm, slowSPerKm }))]
          : []),
      ]),
  ];

  return [...reports].flatMap(([externalId, found]) => {
    const held = stored.find((workout) => workout.externalId === externalId);
    if (found.kind === 'deletedWorkout') return traced(found.origin, held ? retire(held) : []);

    const draft = workoutDraft(owner, found.workout, held);
    if (isUnchanged(held, draft)) return [];
    // A version that is about to be refused must not take the stored one with it.
    const replaces = held && held.id !== draft.id && workoutDraftSchema.safeParse(draft).success;
    return traced(found.origin, [put('workout', draft), ...(replaces ? retire(held, draft) : [])]);
  });
}

/** Edits for records that hold one value, each of which its provider reports or takes back. */
async function valueEdits<T extends 'entry' | 'measurement'>(
  tx: Transaction,
  { connectedAt }: Owner,
  type: T,
  reports: { origin: string; value: number | null; draft: Draft<T> & { id: string } }[],
) {
  if (reports.length === 0) return [];
  const stored = await selectRecords(tx, type, idIn(reports.map(({ draft }) => draft.id)));
  const byId = new Map(stored.map((row) => [row.id, row]));
  return reports.flatMap(({ origin, value, draft }) => {
    const held = byId.get(draft.id);
    if (value !== null) return traced(origin, isUnchanged(held, draft) ? [] : [put(type, draft)]);
    // An earlier connection may have been to another account, whose values a blank here leaves alone.
    return traced(origin, held && held.updatedAt >= connectedAt ? [remove(type, held)] : []);
  });
}

const entryReports = ({ profileId, provider: source }: Owner, findings: Finding[]) =>
  ofKind(findings, 'dayValue').map(({ origin, metric, date, value }) => ({
    origin,
    value,
    draft: {
      ...dayEntry({ profileId, metricId: builtInMetricId(profileId, metric), date, source }, value),
      externalId: `${metric}/${date}`,
    },
  }));

const measurementReports = ({ profileId, provider: source }: Owner, findings: Finding[]) =>
  ofKind(findings, 'measurement').map(({ origin, type, date, value, unit }) => {
    const externalId = `${type}/${date}`;
    const id = naturalId(profileId, source, 'measurement', externalId);
    const reading = { type, date, value: value ?? 0, unit, time: null, sortKey: 0 };
    return {
      origin,
      value,
      draft: { ...reading, id, profileId, source, externalId, importId: null },
    };
  });

/** Turns on metrics that are off until synced, unless the person has made a choice. */
async function metricEdits(tx: Transaction, { profileId }: Owner, findings: Finding[]) {
  const reported = ofKind(findings, 'dayValue').filter(({ value }) => value !== null);
  const off = [...new Set(reported.map(({ metric }) => metric))]
    .map((key) => builtInMetric(profileId, key))
    .filter(({ enabled }) => !enabled);
  if (off.length === 0) return [];
  const chosen = await selectRecords(tx, 'metric', idIn(off.map(({ id }) => id)));
  return off
    .filter(({ id }) => !chosen.some((metric) => metric.id === id))
    .map((metric) => put('metric', { ...metric, enabled: true }));
}

/** Writes what differs from the journal. Returns the records that were left out, by origin. */
export async function storeFindings(
  tx: Transaction,
  owner: Owner,
  findings: Finding[],
  now: number,
): Promise<Map<string, SkipReason>> {
  const edits = [
    ...(await workoutEdits(tx, owner, findings)),
    ...(await valueEdits(tx, owner, 'entry', entryReports(owner, findings))),
    ...(await valueEdits(tx, owner, 'measurement', measurementReports(owner, findings))),
  ];
  const switches = await metricEdits(tx, owner, findings);
  const results = await writeRecords(tx, owner.accountId, [...edits, ...switches], now);

  return new Map([
    ...ofKind(findings, 'skipped').map(({ origin, reason }) => [origin, reason] as const),
    ...edits
      .filter((_edit, index) => results[index]?.status === 'refused')
      .map(({ origin }) => [origin, 'unreadable'] as const),
  ]);
}
