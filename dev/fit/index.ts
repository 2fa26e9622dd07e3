import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { getFitSportId, getFitSubSportId } from 'fit-file-parser/profile';

import type { PaceBand } from '@/core/schemas';

// Message, field and value numbers are those of the FIT profile.
const MESSAGES = {
  fileId: 0,
  session: 18,
  lap: 19,
  record: 20,
  event: 21,
  workout: 26,
  step: 27,
  activity: 34,
  timeInZone: 216,
  set: 225,
};
const INTENSITIES = { active: 0, rest: 1, warmup: 2, cooldown: 3 };
const EXERCISES = { bench_press: 0, deadlift: 8, pull_up: 21, squat: 28, unknown: 65534 };
const MAKERS = { garmin: 1, polar: 123, development: 255 };
const TIMER = { start: 0, stopAll: 4 };

interface FitLap {
  durationS: number;
  distanceM: number;
  avgHr?: number | null;
  /** The planned step that the lap belongs to, by its place in `steps`. */
  step?: number;
  /** How long the timer stood still after the lap. */
  pauseS?: number;
}

interface FitSession {
  startAt: number | Date;
  /** As the FIT profile names them: running, cycling, training… */
  sport?: string;
  subSport?: string;
  laps: readonly FitLap[];
  /** Writes the laps' samples, but a single lap over all of them. */
  asOneLap?: boolean;
  /** Upper limits and seconds, each beginning with the range below zone 1. */
  zones?: { limits: number[]; seconds?: number[] };
  sets?: readonly { exercise: keyof typeof EXERCISES; reps: number; weightKg: number }[];
}

export interface FitRecording extends FitSession {
  utcOffsetS?: number;
  title?: string;
  device?: { maker: keyof typeof MAKERS; product?: number; name?: string };
  steps?: readonly { intensity: keyof typeof INTENSITIES; target?: PaceBand }[];
  sampleEveryS?: number;
  /** The later sports of a multisport recording. */
  followedBy?: readonly FitSession[];
}

type Field = FitEncoderField | null;

const numeric =
  (baseType: FitBaseType, size: number) =>
  (number: number, value: number | null | undefined): Field =>
    typeof value === 'number' ? { number, size, baseType, value: Math.round(value) } : null;
const choice = numeric(FitBaseType.Enum, 1);
const uint8 = numeric(FitBaseType.Uint8, 1);
const uint16 = numeric(FitBaseType.Uint16, 2);
const uint32 = numeric(FitBaseType.Uint32, 4);
const sint32 = numeric(FitBaseType.Sint32, 4);
const time = (number: number, at: number) =>
  uint32(number, FitEncoder.toFitTimestamp(new Date(at)));
const raw = (number: number, baseType: FitBaseType, value: Uint8Array): Field => ({
  number,
  size: value.length,
  baseType,
  value,
});
const text = (number: number, value?: string) =>
  value ? raw(number, FitBaseType.String, FitEncoder.string(value)) : null;

type Write = (message: keyof typeof MESSAGES, ...fields: Field[]) => void;

/** Returns the time at which the session ends. */
function writeSession(
  write: Write,
  session: FitSession,
  index: number,
  sampleEveryS: number,
): number {
  const startAt = Number(session.startAt);
  let [at, timerS, distanceM, beats] = [startAt, 0, 0, 0];
  const timer = (state: keyof typeof TIMER) =>
    write('event', time(253, at), choice(0, 0), choice(1, TIMER[state]));
  const sample = (when: number, metres: number, bpm: FitLap['avgHr']) =>
    write(
      'record',
      time(253, when),
      sint32(0, 626_000_000 + metres * 107),
      sint32(1, 159_000_000),
      uint8(3, bpm),
      uint32(5, metres * 100),
    );
  const totals = (from: number, seconds: number, metres: number) => [
    time(253, at),
    time(2, from),
    uint32(7, at - from),
    uint32(8, seconds * 1000),
    uint32(9, metres * 100),
  ];

  timer('start');
  for (const lap of session.laps) {
    const from = at;
    for (let second = 0; second < lap.durationS; second += sampleEveryS) {
      sample(from + second * 1000, distanceM + (lap.distanceM * second) / lap.durationS, lap.avgHr);
    }
    at += lap.durationS * 1000;
    timerS += lap.durationS;
    distanceM += lap.distanceM;
    beats += (lap.avgHr ?? 0) * lap.durationS;
    if (lap.pauseS) {
      timer('stopAll');
      at += lap.pauseS * 1000;
      timer('start');
    }
    if (session.asOneLap) continue;
    write(
      'lap',
      ...totals(from, lap.durationS, lap.distanceM),
      uint8(15, lap.avgHr),
      choice(23, INTENSITIES.active),
      uint16(71, lap.step),
    );
  }
  sample(at, distanceM, session.laps.at(-1)?.avgHr);
  timer('stopAll');
  if (session.asOneLap) write('lap', ...totals(startAt, timerS, distanceM));

  for (const { exercise, reps, weightKg } of session.sets ?? []) {
    write(
      'set',
      time(6, startAt),
      uint8(5, 1),
      uint32(0, reps * 3000),
      uint16(3, reps),
      uint16(4, weightKg * 16),
      uint16(7, EXERCISES[exercise]),
    );
    write('set', time(6, startAt), uint8(5, 0), uint32(0, 90_000));
  }
  if (session.zones) {
    const { limits, seconds } = session.zones;
    const times = seconds && new Uint8Array(Uint32Array.from(seconds, (s) => s * 1000).buffer);
    write(
      'timeInZone',
      uint16(0, MESSAGES.session),
      uint16(1, index),
      times ? raw(2, FitBaseType.Uint32, times) : null,
      raw(6, FitBaseType.Uint8, Uint8Array.from(limits)),
    );
  }
  write(
    'session',
    uint16(254, index),
    ...totals(startAt, timerS, distanceM),
    choice(5, getFitSportId(session.sport ?? 'running')),
    choice(6, getFitSubSportId(session.subSport)),
    uint8(16, beats / timerS || null),
  );
  return at;
}

/** A FIT activity as a watch would record it, positions and all. */
export function writeFit(recording: FitRecording): Uint8Array {
  const { device = { maker: 'development' }, utcOffsetS = 0, sampleEveryS = 5 } = recording;
  const encoder = new FitEncoder();
  const write: Write = (message, ...fields) =>
    encoder.writeMessage(
      MESSAGES[message],
      fields.filter((field) => field !== null),
    );

  write(
    'fileId',
    choice(0, 4),
    uint16(1, MAKERS[device.maker]),
    uint16(2, device.product),
    time(4, Number(recording.startAt)),
    text(8, device.name),
  );
  if (recording.title) write('workout', text(8, recording.title));
  for (const [index, { intensity, target }] of (recording.steps ?? []).entries()) {
    write(
      'step',
      uint16(254, index),
      choice(7, INTENSITIES[intensity]),
      choice(3, target ? 0 : 2),
      uint32(5, target && 1e6 / target.slowSPerKm),
      uint32(6, target && 1e6 / target.fastSPerKm),
    );
  }
  const ends = [recording, ...(recording.followedBy ?? [])].map((session, index) =>
    writeSession(write, session, index, sampleEveryS),
  );
  const endAt = Math.max(...ends);
  write('activity', time(253, endAt), time(5, endAt + utcOffsetS * 1000));
  return encoder.close();
}
