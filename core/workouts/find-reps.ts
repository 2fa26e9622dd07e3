import { isNear, middle, total } from './arithmetic';

export interface LapSize {
  durationS: number;
  distanceM: number;
}

/** Neighbouring laps, from `start` up to but not including `end`. */
export interface Block {
  start: number;
  end: number;
}

type Laps = readonly LapSize[];

/** A change of speed from one lap to the next that is a change of gear, not of terrain. */
const GEAR_CHANGE = 1.15;
const CLEARLY_FASTER = 1.1;
const SLOWEST_JOG_MPS = 1.8;
const EASY_SAMPLE_S = 300;
/** A watch's own lap is a kilometre or more, give or take a stride. */
const AUTO_LAP_M = 990;

const lapsOf = (laps: Laps, { start, end }: Block) => laps.slice(start, end);
const timeOf = (laps: Laps) => total(laps.map((lap) => lap.durationS));
const lengthOf = (laps: Laps) => total(laps.map((lap) => lap.distanceM));
const speedOf = (laps: Laps) => lengthOf(laps) / timeOf(laps) || 0;
const lapSpeed = (lap: LapSize) => lap.distanceM / lap.durationS;

/** The scrap between an automatic lap and the end of a rep is too short for a reliable speed. */
const isRemainder = (previous: LapSize, lap: LapSize) =>
  lap.durationS < 30 &&
  previous.distanceM >= AUTO_LAP_M &&
  isNear(lapSpeed(previous), lapSpeed(lap), 0.25);

/** Every block that begins with a change up (or the start) and ends with a change down (or the end). */
function findSurges(laps: Laps): Block[] {
  const surges: Block[] = [];
  let start: number | null = 0;
  for (const [index, lap] of laps.entries()) {
    const previous = laps[index - 1];
    if (!previous || isRemainder(previous, lap)) continue;
    if (lapSpeed(lap) > GEAR_CHANGE * lapSpeed(previous)) start = index;
    else if (start !== null && lapSpeed(previous) > GEAR_CHANGE * lapSpeed(lap)) {
      surges.push({ start, end: index });
      start = null;
    }
  }
  return start === null ? surges : [...surges, { start, end: laps.length }];
}

/**
 * How many laps are the rep, in a surge listed from the rep's end outward. Uphill, or after a
 * brisk warm-up, no change of gear parts the two, so the next rep serves as the pattern.
 */
function repLapCount(surge: Laps, pattern: Laps): number {
  let elapsedS = 0;
  for (const [index, lap] of surge.entries()) {
    const beyond = surge[index + 1];
    elapsedS += lap.durationS;
    if (!beyond || !isNear(lapSpeed(lap), speedOf(pattern), 0.12)) break;
    const slowsDown = lapSpeed(beyond) < 0.93 * Math.min(lapSpeed(lap), speedOf(pattern));
    const changesLength =
      isNear(elapsedS, timeOf(pattern), 0.2) && beyond.durationS > 1.3 * lap.durationS;
    const isPattern = lap.distanceM < AUTO_LAP_M && isNear(lap.durationS, timeOf(pattern), 0.2);
    if (index === 0 && isPattern && !isNear(lap.distanceM, beyond.distanceM, 0.02)) return 1;
    if (beyond.durationS >= 60 && (slowsDown || changesLength)) return index + 1;
  }
  return surge.length;
}

function trimOuterSurges(laps: Laps, surges: Block[]): Block[] {
  return surges.map((surge, index) => {
    const [before, after] = [surges[index - 1], surges[index + 1]];
    const own = lapsOf(laps, surge);
    if (after && !before) {
      return { ...surge, start: surge.end - repLapCount(own.reverse(), lapsOf(laps, after)) };
    }
    if (before && !after) {
      return { ...surge, end: surge.start + repLapCount(own, lapsOf(laps, before)) };
    }
    return surge;
  });
}

function openingJogSpeed(laps: Laps): number {
  const sample: LapSize[] = [];
  for (const lap of laps) {
    if (timeOf(sample) >= EASY_SAMPLE_S) break;
    if (lapSpeed(lap) >= SLOWEST_JOG_MPS) sample.push(lap);
  }
  return speedOf(sample);
}

const before = (laps: Laps, blocks: Block[]) => laps.slice(0, blocks[0]?.start);
const after = (laps: Laps, blocks: Block[]) => laps.slice(blocks.at(-1)?.end);

/** The runner's easy speed, from how the run opens and closes. 0 if it shows no easy running. */
const easySpeed = (laps: Laps, blocks: Block[]) =>
  Math.max(openingJogSpeed(before(laps, blocks)), openingJogSpeed(after(laps, blocks).reverse()));

/** A jog between two standstills is a surge too, but it is neither like the reps nor fast. */
function withoutJogs(laps: Laps, surges: Block[]): Block[] {
  const enclosed = surges.filter(({ start, end }) => start > 0 && end < laps.length);
  const speeds = (enclosed.length > 0 ? enclosed : surges).map((s) => speedOf(lapsOf(laps, s)));
  const typicalSpeed = middle(speeds);
  const inner = new Set(surges.slice(1, -1));
  const longestS = Math.max(...[...inner].map((surge) => timeOf(lapsOf(laps, surge))));

  const typical = surges.filter((surge) => {
    const own = lapsOf(laps, surge);
    const share = speedOf(own) / typicalSpeed;
    const limitS = Math.max(EASY_SAMPLE_S, longestS * (share < 0.94 ? 1.5 : 3));
    return share >= 0.87 && (inner.size === 0 || timeOf(own) <= limitS);
  });
  const easy = easySpeed(laps, typical);
  return surges.filter((surge) => {
    const speed = speedOf(lapsOf(laps, surge));
    if (typical.includes(surge)) return true;
    return easy > 0
      ? speed >= CLEARLY_FASTER * easy
      : inner.has(surge) && speed >= 0.75 * typicalSpeed;
  });
}

/** Strides before the main set belong to the warm-up. */
function withoutStrides(laps: Laps, surges: Block[]): Block[] {
  const times = surges.map((surge) => timeOf(lapsOf(laps, surge)));
  const main = times.findIndex((time) => time > 30);
  const strideS = Math.max(...times.slice(0, main));
  return main > 0 && times.slice(main).every((time) => time >= 3.5 * strideS)
    ? surges.slice(main)
    : surges;
}

/** Laps cut by rote, every kilometre or round of a track: a slow one may be just a hill or a crossing. */
function areRoutine(laps: Laps, ...groups: Laps[]): boolean {
  const areEqualIn = (measure: keyof LapSize, least: number) => {
    const usual = middle(groups.flat().map((lap) => lap[measure]));
    // The last lap is whatever was left over.
    const fits = (lap: LapSize) =>
      isNear(lap[measure], usual, 0.02) || (lap === laps.at(-1) && lap[measure] < usual);
    return (
      usual >= least && groups.every((group) => group.filter(fits).length > 0.6 * group.length)
    );
  };
  return areEqualIn('distanceM', 390) || areEqualIn('durationS', 295);
}

function isTempoRun(laps: Laps, rep: Block): boolean {
  const work = lapsOf(laps, rep);
  const sides = [before(laps, [rep]), after(laps, [rep])];
  const easy = easySpeed(laps, [rep]);
  return (
    easy > 0 &&
    speedOf(work) >= 1.18 * easy &&
    timeOf(work) <= 0.7 * timeOf(laps) &&
    [work, ...sides].every((part) => timeOf(part) >= 180) &&
    (work.length > 1 || !areRoutine(laps, work, sides.flat()))
  );
}

function isIntervalSession(laps: Laps, blocks: Block[]): boolean {
  const reps = blocks.map((block) => lapsOf(laps, block));
  const rests = blocks.slice(1).map(({ start }, index) => laps.slice(blocks[index]?.end, start));
  const [work, rest] = [reps.flat(), rests.flat()];
  const easy = easySpeed(laps, blocks);

  if (areRoutine(laps, work, rest)) {
    const gap = Math.min(...work.map(lapSpeed)) / Math.max(...rest.map(lapSpeed));
    const hasRhythm = [reps, rests].every((parts) =>
      parts.every((part) => part.length === parts[0]?.length),
    );
    const standsOut =
      easy > 0 &&
      speedOf(work) >= GEAR_CHANGE * easy &&
      gap >= 1.2 &&
      (hasRhythm || reps.length > 2);
    const repeats = hasRhythm && gap >= (reps.length > 3 ? CLEARLY_FASTER : 1.2) && reps.length > 2;
    return timeOf(work) <= 0.7 * timeOf(laps) && (standsOut || repeats);
  }

  if (easy > 0 && speedOf(work) >= CLEARLY_FASTER * easy) return true;
  // With nothing easier to set them against, only their build tells reps from a run with stops.
  const areAlike = [timeOf, lengthOf].some((sizeOf) =>
    isNear(Math.min(...reps.map(sizeOf)), Math.max(...reps.map(sizeOf)), 0.1),
  );
  const hasRealRests = timeOf(rest) / rests.length >= (0.15 * timeOf(work)) / reps.length;
  return reps.length > 2 ? areAlike || hasRealRests : areAlike && hasRealRests;
}

/** A rep beside a quick recovery shows no change of gear, but it is still just like the others. */
function withLookalikes(laps: Laps, reps: Block[]): Block[] {
  if (reps.length < 3) return reps;
  const usualS = middle(reps.map((rep) => timeOf(lapsOf(laps, rep))));
  const usualSpeed = middle(reps.map((rep) => speedOf(lapsOf(laps, rep))));
  const lookalikes = laps.flatMap((lap, index) => {
    const isAlike = isNear(lap.durationS, usualS, 0.1) && isNear(lapSpeed(lap), usualSpeed, 0.08);
    const isPeak = [laps[index - 1], laps[index + 1]].every(
      (other) => other && lapSpeed(lap) > 1.06 * lapSpeed(other),
    );
    const isApart = reps.every(({ start, end }) => index < start - 1 || index > end);
    return isAlike && isPeak && isApart ? [{ start: index, end: index + 1 }] : [];
  });
  return [...reps, ...lookalikes];
}

/** The reps among laps of a real length, from the contrast with the laps around them. */
export function findReps(laps: Laps): Block[] {
  const surges = trimOuterSurges(laps, findSurges(laps));
  const reps = withoutStrides(laps, withoutJogs(laps, surges));
  const [first, second] = reps;
  if (!first) return [];
  const isSession = second ? isIntervalSession(laps, reps) : isTempoRun(laps, first);
  return isSession ? withLookalikes(laps, reps) : [];
}
