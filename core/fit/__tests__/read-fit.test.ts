import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import FitParser, { FitEncoder } from 'fit-file-parser';
import { describe, expect, test, vi } from 'vitest';

import { FitError, MAX_FIT_BYTES, readFit, readFitWorkouts } from '@/core/fit';
import { workoutSchema } from '@/core/schemas';
import { breakDown, breakDownRun } from '@/core/workouts';
import { writeFit, type FitRecording } from '@/dev/fit';

import { decode } from '../decode';

const startAt = Date.parse('2026-05-20T06:00:00Z');
const km = (durationS, avgHr?, rest = {}) => ({ durationS, distanceM: 1000, avgHr, ...rest });
const limits = [100, 120, 140, 160, 175, 190];

const planned: FitRecording = {
  startAt,
  title: 'Tuesday träck',
  device: { maker: 'garmin', product: 4315 },
  sampleEveryS: 30,
  steps: [
    { intensity: 'warmup' },
    { intensity: 'active', target: { fastSPerKm: 240, slowSPerKm: 250 } },
    { intensity: 'rest' },
  ],
  laps: [
    km(360, 130, { step: 0 }),
    ...[242, 248, 254].flatMap((time) => [
      km(time, 168, { step: 1 }),
      { durationS: 90, distanceM: 190, avgHr: 140, step: 2 },
    ]),
  ],
  zones: { limits, seconds: [15, 30, 330, 270, 600, 120, 9] },
};
const gym: FitRecording = {
  startAt,
  sport: 'training',
  subSport: 'strength_training',
  sampleEveryS: 600,
  laps: [{ durationS: 1800, distanceM: 0, avgHr: 112 }],
  sets: [
    { exercise: 'bench_press', reps: 5, weightKg: 82.5 },
    { exercise: 'unknown', reps: 12, weightKg: 0 },
  ],
};
const read = (recording: Partial<FitRecording>, options?) =>
  readFit(writeFit({ startAt, laps: [km(300)], ...recording }), options);

test('reads a planned session with its steps, targets, zones and device', async () => {
  const workout = await read(planned);
  expect(workout).toMatchObject({
    sport: 'run',
    title: 'Tuesday träck',
    date: '2026-05-20',
    startAt,
    durationS: 1374,
    distanceM: 4570,
    belowZonesS: 15,
    hrZonesS: [30, 330, 270, 600, 129],
    hrZoneFloors: [100, 120, 140, 160, 175],
    deviceName: 'Garmin Forerunner 965',
  });
  expect(breakDownRun(workout.intervals)).toMatchObject({
    planned: true,
    target: { from: 'plan', hit: 2, of: 3 },
    recoveries: { avgHr: 140, hrDrop: 28 },
  });
});

test('keeps no position', async () => {
  const bytes = writeFit(planned);
  const { records } = await new FitParser().parseAsync(new Uint8Array(bytes).buffer);
  expect(records?.[0]).toMatchObject({
    position_lat: expect.closeTo(52.47),
    position_long: expect.closeTo(13.33),
  });
  expect(JSON.stringify(await readFit(bytes))).not.toMatch(/position|52\.4|13\.3/);
});

test('takes no label from laps that belong to no plan, and no heart rate from none', async () => {
  const workout = await read({
    laps: [km(300), km(305)],
    zones: { limits, seconds: [605, 0, 0, 0, 0, 0, 0] },
  });
  expect(workout).toMatchObject({
    avgHr: null,
    hrZonesS: null,
    belowZonesS: null,
    intervals: [{ kind: null, avgHr: null }, { kind: null }],
  });
});

test.each([
  ['2026-06-09T19:30:00Z', 12, '2026-06-10'],
  ['2026-06-11T06:30:00Z', -7, '2026-06-10'],
])('a start at %s, %d hours from UTC, is on %s', async (start, hours, date) => {
  expect((await read({ startAt: new Date(start), utcOffsetS: hours * 3600 })).date).toBe(date);
});

test('splits a run of one lap by its samples, without its pauses', async () => {
  const recording = {
    asOneLap: true,
    laps: [
      km(300, 140, { pauseS: 120 }),
      km(320, 150),
      { durationS: 150, distanceM: 500, avgHr: 160 },
    ],
  };
  expect((await read(recording)).intervals).toMatchObject([
    { durationS: 300, distanceM: 1000, avgHr: 140 },
    { durationS: 320, distanceM: 1000, avgHr: 150 },
    { durationS: 150, distanceM: 500, avgHr: 160 },
  ]);
  expect((await read(recording, { splitM: 1609 })).intervals).toMatchObject([
    { distanceM: 1609 },
    { distanceM: 891 },
  ]);
});

test('times the zones itself when a file has only their limits; a zone includes its lower one', async () => {
  const laps = [km(300, 99), km(310, 139, { pauseS: 600 }), km(320, 140), km(330, 195)];
  expect(await read({ laps, zones: { limits } })).toMatchObject({
    belowZonesS: 300,
    hrZonesS: [0, 310, 320, 0, 330],
  });
});

test('reads a gym session’s sets without its rests', async () => {
  expect(await read(gym)).toMatchObject({
    sport: 'strength',
    distanceM: null,
    sets: [
      { exercise: 'Bench press', reps: 5, weightKg: 82.5 },
      { exercise: null, reps: 12, weightKg: null },
    ],
  });
});

test('gives each sport of a multisport file its own laps', async () => {
  const followedBy = [
    { startAt: startAt + 600_000, sport: 'transition', laps: [km(60)] },
    { startAt: startAt + 660_000, laps: [km(290), km(295)] },
  ];
  const workouts = await readFitWorkouts(
    writeFit({ startAt, sport: 'cycling', laps: [km(600)], followedBy }),
  );
  expect(workouts.map(({ sport, intervals }) => [sport, intervals.length])).toEqual([
    ['ride', 1],
    ['run', 2],
  ]);
  expect(workouts[0]?.externalId).not.toBe(workouts[1]?.externalId);
});

describe('refuses', () => {
  const good = writeFit(planned);
  test.each([
    ['an empty file', new Uint8Array(), 'not_fit'],
    ['GPX', Buffer.from('<?xml version="1.0"?><gpx></gpx>'), 'not_fit'],
    ['an archive', gzipSync(good), 'packed'],
    ['a file cut short', good.slice(0, -40), 'damaged'],
    ['a changed byte', good.map((byte, index) => (index === 500 ? byte ^ 1 : byte)), 'damaged'],
    ['a file past the limit', new Uint8Array(MAX_FIT_BYTES + 1), 'too_large'],
    ['a recording of nothing', writeFit({ startAt, laps: [] }), 'no_workout'],
    [
      'too many laps',
      writeFit({ startAt, sampleEveryS: 300, laps: Array(1001).fill(km(300)) }),
      'too_many_laps',
    ],
  ])('%s', (_name, bytes, code) => expect(readFit(bytes)).rejects.toMatchObject({ code }));
});

test.each([
  ['planned run', planned],
  ['one-lap run', { ...planned, asOneLap: true, zones: { limits } }],
  ['gym session', gym],
])('a mutated %s gives a valid workout or a clear refusal', async (_name, recording) => {
  const original = writeFit(recording);
  const mutation = fc.noBias(
    fc.tuple(fc.integer({ min: 14, max: original.length - 3 }), fc.nat(255)),
  );
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 8 }), async (mutations) => {
      const bytes = Buffer.from(original);
      for (const [at, value] of mutations) bytes[at] = value;
      // With the checksum mended, the damage gets past the parser's first check.
      bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, -2)), bytes.length - 2);

      const result = await readFit(bytes).catch((error) => error);
      outcomes.add(result instanceof Error);
      if (result instanceof FitError) return;
      expect(result).not.toBeInstanceOf(Error);

      const id = crypto.randomUUID();
      const workout = workoutSchema.parse({
        ...result,
        id,
        profileId: id,
        mutationId: id,
        updatedAt: 1,
        deleted: false,
        source: 'file_import',
      });
      const span = { from: workout.date, to: workout.date };
      const breakdown = breakDown(workout, {
        workouts: [],
        targets: [],
        entries: [],
        events: [],
        span,
      });
      const isBroken = (value) => typeof value === 'number' && !Number.isFinite(value);
      expect(
        JSON.stringify(breakdown, (_key, value) => (isBroken(value) ? 'BROKEN' : value)),
      ).not.toContain('BROKEN');
    }),
    { seed: 5, numRuns: 300 },
  );
  expect(outcomes.size).toBe(2);
});

test('a large file is read in pieces with pauses, as if read whole, and damage still shows', async () => {
  const laps = Array.from({ length: 120 }, (_, index) => km(300 + index, 120 + (index % 50)));
  const bytes = writeFit({ startAt, laps, sampleEveryS: 1 });
  const pause = vi.fn(async () => {});
  const whole = await new FitParser().parseAsync(new Uint8Array(bytes).buffer);
  const { messages, samples } = await decode(bytes, pause);

  const { record, ...others } = whole.messages;
  expect(messages).toEqual(others);
  expect(samples.map(({ at, distanceM, bpm }) => [at, distanceM, bpm]).join('\n')).toBe(
    record.map((one) => [Number(one.timestamp), one.distance, one.heart_rate]).join('\n'),
  );
  expect(bytes.length / pause.mock.calls.length).toBeLessThan(40_000);

  for (const at of [200, bytes.length >> 1, bytes.length - 5]) {
    const damaged = bytes.with(at, bytes[at] ^ 1);
    await expect(readFit(damaged)).rejects.toMatchObject({ code: 'damaged' });
  }
});
