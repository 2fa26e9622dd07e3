import type { GymSet, PaceBand } from '@/core/schemas';
import type {
  Exercise,
  GymSession,
  IntervalRun,
  Length,
  RecordKind,
  Segment,
  Session,
  Shape,
  SteadyRun,
  Stretch,
} from '@/core/workouts';

import {
  bpm,
  counted,
  difference,
  listed,
  percent,
  quoted,
  seconds,
  type Measures,
} from './wording';

type Lines = (string | null | false | 0)[];

export const stretchText = ({ distanceM, durationS, paceSPerKm, avgHr }: Stretch, say: Measures) =>
  listed([
    distanceM && say.distance(distanceM),
    seconds(durationS),
    paceSPerKm && say.pace(paceSPerKm),
    avgHr && `average ${bpm(avgHr)}`,
  ]);

export function shapeText({ sets, rest }: Shape, say: Measures): string {
  const length = ({ unit, value }: Length) => (unit === 'm' ? say.distance(value) : seconds(value));
  const reps = sets.map((set) => `${set.count} × ${length(set.length)}`).join(' + ');
  return rest ? `${reps} with rests of ${length(rest)}` : reps;
}

const bandText = ({ fastSPerKm, slowSPerKm }: PaceBand, say: Measures) =>
  [...new Set([say.pace(fastSPerKm), say.pace(slowSPerKm)])].join(' to ');

function segmentText(segment: Segment, say: Measures): string {
  const { target, offTargetSPerKm: off, maxHr } = segment;
  return listed([
    stretchText(segment, say),
    maxHr && `highest ${bpm(maxHr)}`,
    target &&
      off !== null &&
      `${difference(off, say.paceGap, ['slow', 'fast', 'on target'])} (${bandText(target, say)})`,
  ]);
}

const targetText = ({ target }: IntervalRun | SteadyRun, judged: string, say: Measures) =>
  target &&
  `Target, set by the ${target.from}: ${target.band ? bandText(target.band, say) : 'it varies'}. On target: ${target.hit} of ${counted(target.of, judged)}.`;

function intervalFacts(run: IntervalRun, say: Measures): Lines {
  const { pacing, recoveries } = run;
  const around = (kind: Segment['kind'], name: string) =>
    run.segments
      .filter((one) => one.kind === kind)
      .map((one) => `${name}: ${segmentText(one, say)}`);
  const inRecoveries = listed([
    recoveries.avgHr && `average ${bpm(recoveries.avgHr)}`,
    recoveries.hrDrop && `a mean drop of ${bpm(recoveries.hrDrop)} after a rep`,
  ]);
  return [
    `Intervals, ${run.planned ? 'as planned' : 'inferred from the laps'}: ${shapeText(run.shape, say)}`,
    targetText(run, 'rep', say),
    `The reps together: ${stretchText(run.work, say)}`,
    ...around('warmup', 'Warm-up'),
    ...run.reps.map((rep, index) =>
      listed(
        [
          `Rep ${index + 1}: ${segmentText(rep, say)}`,
          rep.recovery && `recovery ${stretchText(rep.recovery, say)}`,
          rep.hrDrop && `heart rate dropped ${bpm(rep.hrDrop)}`,
        ],
        '; ',
      ),
    ),
    ...around('cooldown', 'Cool-down'),
    pacing &&
      `Evenness over ${counted(pacing.reps, 'like rep')}: ${say.paceGap(pacing.spreadSPerKm)} from fastest to slowest. Fade: the later half was ${difference(pacing.fadeSPerKm, say.paceGap, ['slower', 'faster', 'as fast'])}.`,
    inRecoveries && `Heart rate in the recoveries: ${inRecoveries}`,
  ];
}

const steadyFacts = (run: SteadyRun, say: Measures): Lines => [
  'A steady run with no reps.',
  targetText(run, 'split', say),
  ...(run.halves ?? []).map(
    (half, index) => `${index === 0 ? 'First' : 'Second'} half: ${stretchText(half, say)}`,
  ),
  run.driftPct !== null &&
    `Heart-rate drift (how much less ground a heartbeat covered in the second half): ${percent(run.driftPct, 1)}`,
  ...run.segments.map((split, index) => `Split ${index + 1}: ${segmentText(split, say)}`),
];

function setText(set: GymSet, say: Measures): string {
  const load = set.weightKg && `${say.weight(set.weightKg)}${set.assisted ? ' of help' : ''}`;
  const effort = [
    load,
    set.reps !== null && counted(set.reps, 'rep'),
    set.distanceM && say.distance(set.distanceM),
    set.durationS && set.reps === null && seconds(set.durationS),
  ];
  return listed([listed(effort, ' × ') || 'not measured', set.warmup && '(warm-up)'], ' ');
}

const LIFT_NAMES: Record<RecordKind, string> = {
  volumeKg: 'working volume',
  heaviestKg: 'heaviest weight',
  oneRepMaxKg: 'estimated one-rep max',
  mostReps: 'most reps',
};

function exerciseText(exercise: Exercise, say: Measures): string {
  const { name, sets, bestSet, lastTime, change, records } = exercise;
  const figures = (Object.keys(LIFT_NAMES) as RecordKind[]).map((kind) => {
    const format = kind === 'mostReps' ? String : say.weight;
    const [now, then, gain] = [exercise[kind], lastTime?.[kind], change[kind]];
    const since =
      then &&
      gain !== null &&
      `(${difference(gain, format, ['more than', 'less than', 'the same as'])} last time's ${format(then)})`;
    return now && listed([LIFT_NAMES[kind], format(now), since], ' ');
  });
  return listed(
    [
      `${name ? quoted(name) : 'An unnamed exercise'}: ${sets.map((set) => setText(set, say)).join(', ')}`,
      bestSet && `best set ${setText(bestSet, say)}`,
      ...figures,
      lastTime ? `last done ${lastTime.date}` : 'not done earlier in these 90 days',
      records.length > 0 &&
        `best so far in these 90 days for ${listed(records.map((kind) => LIFT_NAMES[kind]))}`,
    ],
    '; ',
  );
}

const gymFacts = ({ workingSets, volumeKg, exercises }: GymSession, say: Measures): Lines => [
  listed([
    counted(workingSets, 'working set'),
    volumeKg && `working volume ${say.weight(volumeKg)}`,
  ]),
  ...exercises.map((exercise) => exerciseText(exercise, say)),
];

/** What was done in a workout. A line that does not apply is falsy. */
export function sessionFacts(session: Session, say: Measures): Lines {
  if (session.type === 'intervals') return intervalFacts(session, say);
  if (session.type === 'steady') return steadyFacts(session, say);
  return session.type === 'gym' ? gymFacts(session, say) : [];
}
