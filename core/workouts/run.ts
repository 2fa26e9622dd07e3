import type { Lap, PaceBand, UnitSystem } from '@/core/schemas';

import { average, highest, known, lowest, total } from './arithmetic';
import { isBlip, lapKinds, type LapKind } from './classify-laps';
import { isSameBand, offTarget, stretchOf, type Stretch } from './pace';
import { isSameSize, shapeOf, type Shape } from './shape';

/** A warm-up, a rep, a recovery, a cool-down or a split. Automatic laps inside one are joined. */
export interface Segment extends Stretch {
  kind: LapKind;
  maxHr: number | null;
  minHr: number | null;
  /** Only reps and splits are judged. */
  target: PaceBand | null;
  /** 0 is on target, above 0 slow, below 0 fast. */
  offTargetSPerKm: number | null;
}

export interface Rep extends Segment {
  recovery: Segment | null;
  /** From the rep's highest heart rate to the lowest of the recovery after it. */
  hrDrop: number | null;
}

interface Run {
  segments: Segment[];
  /** `band` is null where the plan gave the reps different targets. */
  target: { from: 'plan' | 'person'; band: PaceBand | null; hit: number; of: number } | null;
}

export interface IntervalRun extends Run {
  type: 'intervals';
  /** Whether a plan named the reps; if not, they were inferred. */
  planned: boolean;
  shape: Shape;
  reps: Rep[];
  work: Stretch;
  /** A rep is compared only with those of its length and target. Fade is later pace less earlier. */
  pacing: { reps: number; spreadSPerKm: number; fadeSPerKm: number } | null;
  recoveries: { avgHr: number | null; hrDrop: number | null };
}

export interface SteadyRun extends Run {
  type: 'steady';
  halves: [Stretch, Stretch] | null;
  /** How much less ground a heartbeat covered in the second half. */
  driftPct: number | null;
}

function segmentsOf(
  laps: readonly Lap[],
  kinds: readonly LapKind[],
  ownBand: PaceBand | null,
  units: UnitSystem,
): Segment[] {
  const groups: { kind: LapKind; planned: PaceBand | null; laps: Lap[] }[] = [];
  for (const [index, lap] of laps.entries()) {
    const kind = kinds[index] ?? 'split';
    const isPlannedStep = lap.kind === kind && (kind === 'work' || kind === 'recovery');
    if (isBlip(lap) && !isPlannedStep) continue;
    const open = groups.at(-1);
    const isNewStep = kind === 'work' && !isSameBand(open?.planned ?? null, lap.target);
    if (open?.kind === kind && kind !== 'split' && !isNewStep) open.laps.push(lap);
    else groups.push({ kind, planned: lap.target, laps: [lap] });
  }
  return groups.map(({ kind, planned, laps: own }) => {
    const stretch = stretchOf(own);
    const target = kind === 'work' || kind === 'split' ? (ownBand ?? planned) : null;
    return {
      ...stretch,
      kind,
      maxHr: highest(own.map((lap) => lap.maxHr)),
      minHr: lowest(own.map((lap) => lap.minHr)),
      target,
      offTargetSPerKm:
        target && stretch.paceSPerKm ? offTarget(stretch.paceSPerKm, target, units) : null,
    };
  });
}

function judge(segments: readonly Segment[], from: 'plan' | 'person'): Run['target'] {
  const bands = known(segments.map((segment) => segment.target));
  const misses = known(segments.map((segment) => segment.offTargetSPerKm));
  const [band] = bands;
  if (!band || misses.length === 0) return null;
  return {
    from,
    band: bands.every((other) => isSameBand(other, band)) ? band : null,
    hit: misses.filter((miss) => miss === 0).length,
    of: misses.length,
  };
}

function pacingOf(reps: readonly Rep[]): IntervalRun['pacing'] {
  const groups: [Rep, ...Rep[]][] = [];
  for (const rep of reps.filter(({ paceSPerKm }) => paceSPerKm !== null)) {
    const group = groups.find(
      ([like]) => isSameSize(like, rep) && isSameBand(like.target, rep.target),
    );
    if (group) group.push(rep);
    else groups.push([rep]);
  }
  const sets = groups.filter((group) => group.length > 1);
  if (sets.length === 0) return null;
  const halfOf = (set: Rep[]) => Math.floor(set.length / 2);
  const paceOver = (pick: (set: Rep[]) => Rep[]) => stretchOf(sets.flatMap(pick)).paceSPerKm ?? 0;
  const spreads = sets
    .map((set) => known(set.map((rep) => rep.paceSPerKm)))
    .map((paces) => Math.max(...paces) - Math.min(...paces));
  return {
    reps: sets.flat().length,
    spreadSPerKm: Math.max(...spreads),
    fadeSPerKm:
      paceOver((set) => set.slice(-halfOf(set))) - paceOver((set) => set.slice(0, halfOf(set))),
  };
}

function intervalFigures(segments: readonly Segment[]) {
  const reps = segments.flatMap((segment, index): Rep[] => {
    if (segment.kind !== 'work') return [];
    const next = segments[index + 1];
    const recovery = next?.kind === 'recovery' ? next : null;
    const hrDrop = segment.maxHr && recovery?.minHr ? segment.maxHr - recovery.minHr : null;
    return [{ ...segment, recovery, hrDrop }];
  });
  const recoveries = reps.map((rep) => rep.recovery);
  const drops = known(reps.map((rep) => rep.hrDrop));
  return {
    reps,
    shape: shapeOf(reps, known(recoveries.slice(0, -1))),
    work: stretchOf(reps),
    pacing: pacingOf(reps),
    recoveries: {
      avgHr: stretchOf(known(recoveries)).avgHr,
      hrDrop: drops.length > 0 ? average(drops) : null,
    },
  };
}

/** Halves by distance. The split that straddles the middle is shared between them. */
function halvesOf(splits: readonly Segment[]): SteadyRun['halves'] {
  const distances = known(splits.map((split) => split.distanceM));
  // One lap that is most of the run would only be compared with itself.
  if (distances.length < 2 || Math.max(...distances) > 0.7 * total(distances)) return null;
  let leftM = total(distances) / 2;
  const shares = splits.map((split) => {
    const share = leftM <= 0 ? 0 : Math.min(1, leftM / (split.distanceM ?? 0));
    leftM -= split.distanceM ?? 0;
    return { split, share };
  });
  const part = ({ durationS, distanceM, avgHr }: Segment, share: number) => ({
    durationS: durationS * share,
    distanceM: (distanceM ?? 0) * share,
    avgHr,
  });
  return [
    stretchOf(shares.map(({ split, share }) => part(split, share))),
    stretchOf(shares.map(({ split, share }) => part(split, 1 - share))),
  ];
}

function steadyFigures(splits: readonly Segment[]) {
  const halves = halvesOf(splits);
  const [first, second] = (halves ?? []).map(({ paceSPerKm, avgHr }) =>
    paceSPerKm && avgHr ? 1 / (paceSPerKm * avgHr) : null,
  );
  return { halves, driftPct: first && second ? (1 - second / first) * 100 : null };
}

/** A run's laps as reps or as splits. The person's own target replaces the plan's. */
export function breakDownRun(
  laps: readonly Lap[],
  ownBand: PaceBand | null = null,
  units: UnitSystem = 'metric',
): IntervalRun | SteadyRun {
  const { kinds, planned } = lapKinds(laps);
  const segments = segmentsOf(laps, kinds, ownBand, units);
  const run = { segments, target: judge(segments, ownBand ? 'person' : 'plan') };
  return kinds.includes('work')
    ? { type: 'intervals', planned, ...run, ...intervalFigures(segments) }
    : { type: 'steady', ...run, ...steadyFigures(segments) };
}
