import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { previewCsv } from '@/core/import';
import { builtInMetric, metricsOf } from '@/core/metrics';

import { asked, preview, saved, skipped } from './helpers';

/** A file of one column, with a value on each day from 13 April. */
const column = (name: string, ...cells: (string | number)[]) =>
  [`Date;${name}`, ...cells.map((cell, day) => `2026-04-${13 + day};${cell}`)].join('\n');

const values = (text: string, answers?, destination?) =>
  saved(text, answers, destination).map((line) => line.slice(11));

describe('units', () => {
  test.each([
    ['Weight', '13 st 7 lb', 'weight 13.5 st'],
    ['Stone;Pounds', '13;7', 'weight 13.5 st'],
    ['Pounds;Stone', '7.0;13.0', 'weight 13.5 st'],
    ['Weight (st);Weight (lb)', '13;7', 'weight 13.5 st'],
    ['Weight (st);Loss (lb)', '13;2', 'weight 13 st'],
    ['Height (ft);in', '5;10', 'height 70 in'],
    ['Weight', '13 st. 7 lb.', 'weight 13.5 st'],
    ['Weight', '13st 3½lb', 'weight 13.25 st'],
    ['Weight (st:lb)', '13:07', 'weight 13.5 st'],
    ['Weight (st lb)', '13 7', 'weight 13.5 st'],
    ['Weight (st)', '13.25', 'weight 13.25 st'],
    ['Scale weight (lb)', '181 1/2', 'weight 181.5 lb'],
    ['Gewicht morgens', '82,4 kg', 'weight 82.4 kg'],
    ['KFA in %', '24,1', 'body_fat 24.1 %'],
    ['Weight (g)', '3450', 'weight 3.45 kg'],
    ['Weight (kg)', '160 lbs', 'weight 160 lb'],
    ['Weight (kg)', '72,125', 'weight 72.125 kg'],
    ['Height', `5'10"`, 'height 70 in'],
    ['Height', '1,78', 'height 178 cm'],
    ['waist_in', '32.5', 'waist 32.5 in'],
    ['Biceps (R) cm', '34', 'arm_right 34 cm'],
    ['Sleep', '7,5', 'Sleep 450 min'],
    ['Sleep', '450', 'Sleep 450 min'],
    ['Sleep', '7:30', 'Sleep 450 min'],
    ['Sleep (hr)', '7.5', 'Sleep 450 min'],
    ['Sleep (hh:mm)', '07:30', 'Sleep 450 min'],
    ['Sleep', '7h 30m', 'Sleep 450 min'],
    ['Sleep (s)', '27000', 'Sleep 450 min'],
    ['light (s);deep (s);rem (s);awake (s)', '14400;7200;5400;900', 'Sleep 450 min'],
    ['Water (l)', '1,750', 'Water 1750 ml'],
    ['Water (ml)', '1,750', 'Water 1750 ml'],
    ['Water', '64 fl oz', 'Water 1892.706 ml'],
    ['Steps', '10.432', 'Steps 10432 steps'],
    ['Steps', '10\u00a0432', 'Steps 10432 steps'],
    ['Alcohol', '0', 'Alcohol 0 drinks'],
  ])('%s: %s', (name, cell, expected) => {
    expect(values(column(name, cell))).toEqual([expected]);
  });

  test.each([
    ['Weight', [104], 'unit'],
    ['Weight', ['80 kg', '178 lb', 90], 'unit'],
    ['Weight (kg/lb)', [104], 'unit'],
    ['Weight (st)', [12.4], 'stonePoint'],
    ['Weight', ['12.4 st'], 'stonePoint'],
    ['Sleep (h)', [450], 'unit'],
    ['Water', [8], 'unit'],
    ['Water (glasses)', [8], 'glassSize'],
    ['HRV', [48], 'hrvMethod'],
    ['Alcohol', [0, 1], 'yesOrCount'],
    ['Mood', [4, 8], 'scale'],
    ['Pain', [2, 4], 'scale'],
  ])('%s with %j asks for the %s', (name, cells, kind) => {
    expect(asked(column(name, ...cells))).toEqual([kind]);
  });

  test.each([
    ['Goal weight (kg)', 70],
    ['stress_score', 4],
    ['Sleep score', 80],
    ['Sleep time', '23:10'],
    ['Energy', 2150],
    ['Fat (g)', 60],
    ['Caffeine', 2],
    ['Alcohol', 'yes'],
    ['Heart rate (min)', 48],
  ])('%s with %s is not taken for anything', (name, cell) => {
    expect(previewCsv(column(name, cell))).toMatchObject({
      readings: [],
      questions: [{ kind: 'columns' }],
    });
  });

  test('answers decide what is saved', () => {
    expect(values(column('Water', 8), { unit: 'glass', glassSize: '200' })).toEqual([
      'Water 1600 ml',
    ]);
    expect(values(column('HRV', 48), { hrvMethod: 'hrv_sdnn' })).toEqual(['HRV (SDNN) 48 ms']);
    expect(values(column('Alcohol', 1), { yesOrCount: 'yes' })).toEqual(['Alcohol (0–1) 1']);
    expect(values(column('kg;Fat', '80;18'), { unit: 'kg' })).toContain('Fat mass 18 kg');
    expect(values(column('kg;Fat', '80;18'), { unit: '%' })).toContain('body_fat 18 %');
  });

  test('girths without a unit share one question', () => {
    const text = column('Waist;Hips;Neck', '32;38;0');
    expect(previewCsv(text).questions).toMatchObject([{ columns: ['Waist', 'Hips'] }]);
    expect(values(text, { unit: 'in' })).toEqual(['waist 32 in', 'hips 38 in']);
  });

  test('each cell that is not used is listed with its reason', () => {
    const text = column('Weight (kg)', 72, 0, '--', 724, 'about 72', '72 cm', '72;4', 71);
    expect(values(text)).toEqual(['weight 72 kg', 'weight 71 kg']);
    expect(skipped(text)).toEqual({
      notMeasured: [3],
      outOfRange: [5],
      notANumber: [6],
      wrongUnit: [7],
      extraCells: [8],
    });
  });
});

describe('a point in stones', () => {
  test('sets off pounds or decimals, as the person says', () => {
    const text = column('Weight', '12.10', '12.7', '12.1', '12');
    const stones = (stonePoint) =>
      preview(text, { unit: 'st', stonePoint }).readings.map(({ amount }) => amount.value);
    expect(stones('pounds')).toEqual([12 + 10 / 14, 12.5, 12 + 1 / 14, 12]);
    expect(stones('decimal')).toEqual([12.1, 12.7, 12.1, 12]);
  });

  test('is not trusted where a spreadsheet may have cut .10 to .1', () => {
    const text = column('Weight (st)', 12.14, 12.12, 12.11, 12.1, 12.9);
    expect(skipped(text, { stonePoint: 'pounds' })).toEqual({
      outOfRange: [2],
      oneOrTenPounds: [5],
    });
  });
});

describe('readings far from the rest', () => {
  const text = column('Weight (lb)', 812, 183, 18.2, 182, '82.3 kg', 181, 182, 82.4, 82.1);

  test('are asked about, and left out or kept', () => {
    expect(previewCsv(text).questions).toMatchObject([
      { kind: 'strays', example: '812; 18.2; 82.4' },
    ]);
    expect(skipped(text, { strays: 'skip' })).toEqual({ stray: [2, 4, 9, 10] });
    expect(values(text, { strays: 'skip' })).toHaveLength(5);
    expect(values(text, { strays: 'keep' })).toHaveLength(9);
  });

  test('do not include a child’s growth', () => {
    const growth =
      'Date,Weight (kg)\n2022-01-01,3.4\n2022-01-29,4.3\n2022-07-01,7.9\n2026-01-01,17';
    expect(asked(growth)).toEqual([]);
  });
});

test.each([
  'Di, 04.03.2025 07:30 Uhr',
  'Dienstag, 4. März 2025 7:30',
  'mar. 4 mars 2025 07:30',
  'martes, 4 de marzo de 2025 07:30',
  'Mar 4, 2025 7:30 AM',
])('a weekday is passed over, and a month is not: %s', (date) => {
  expect(saved(`Datum;kg\n${date};82`)).toEqual(['2025-03-04 07:30 weight 82 kg']);
});

test('another encoding is refused where it garbles the name of a column of readings', () => {
  const fromLatin1 = (text: string) => new TextDecoder().decode(Buffer.from(text, 'latin1'));
  expect(previewCsv(fromLatin1(column('kg;Hüfte (cm)', '82;101'))).problem).toBe('notText');
  expect(values(fromLatin1(column('kg;Notiz', '82;müde')))).toEqual(['weight 82 kg']);
});

describe('ratings', () => {
  test('another scale is fitted to ours, end to end', () => {
    expect(values(column('Mood (1-10)', 1, 4, 10))).toEqual(['Mood 1', 'Mood 2.33', 'Mood 5']);
    expect(values(column('Mood', '4/10'))).toEqual(['Mood 2.33']);
    expect(values(column('Mood', 0, 5, 10), { scale: '0:10' })).toEqual([
      'Mood 1',
      'Mood 3',
      'Mood 5',
    ]);
  });

  test('or is kept as it is, in a metric of its own', () => {
    expect(values(column('Mood (1-10)', 4), { 'Mood (1-10)': 'new-scale' })).toEqual(['Mood 2 4']);
  });

  test('stress that rises with mood is asked about, and can be turned round', () => {
    const days = Array.from({ length: 15 }, (_, day) => 1 + (day % 5));
    const together = column('Mood;Stress', ...days.map((mood) => `${mood};${mood}`));
    expect(asked(column('Mood;Stress', ...days.map((mood) => `${mood};${6 - mood}`)))).toEqual([]);
    expect(asked(together)).toEqual(['direction']);
    expect(saved(together, { direction: 'reversed' })).toContain('2026-04-13 Stress 5');
  });
});

describe('several rows on one day', () => {
  const nightAndNap = 'Date,Sleep (min)\n2026-04-13 15:00,40\n2026-04-13 07:00,400';

  test('a total is asked about', () => {
    expect(asked(nightAndNap)).toEqual(['repeats']);
    expect(values(nightAndNap, { repeats: 'add' })).toEqual(['Sleep 440 min']);
    expect(values(nightAndNap, { repeats: 'last' })).toEqual(['Sleep 40 min']);
    expect(asked('Date,Water (ml)\n2026-04-13,250\n2026-04-13,250')).toEqual(['repeats']);
  });

  test('a row written twice counts once', () => {
    const text = 'Date,kg,Sleep (min)\n2026-04-13,70,400\n2026-04-13,70,400';
    expect(values(text)).toEqual(['weight 70 kg', 'Sleep 400 min']);
    expect(skipped(text)).toEqual({ repeated: [3, 3] });
  });
});

describe('unknown columns', () => {
  test('become a new metric of the kind that suits them', () => {
    const text = column('screen_time_h;Calories (kcal);Meditated', '1,5;2100;yes');
    const suited = previewCsv(text).columns.map(({ name, suitedNewTarget }) => [
      name,
      suitedNewTarget,
    ]);
    expect(values(text, Object.fromEntries(suited))).toEqual([
      'Screen time 90 min',
      'Calories 2100 kcal',
      'Meditated 1',
    ]);
  });

  test('are asked about when 1,234 could be either', () => {
    const text = column('Points', '1,234');
    expect(preview(text, { Points: 'new-number' }).questions).toMatchObject([
      { kind: 'decimalMark' },
    ]);
    expect(values(text, { Points: 'new-number', decimalMark: '.' })).toEqual(['Points 1234']);
  });

  test("go to the profile's own metric of that name, or to one that is chosen", () => {
    const profileId = randomUUID();
    const own = {
      ...builtInMetric(profileId, 'sleep'),
      id: randomUUID(),
      name: 'Reading',
      builtIn: false,
    };
    const destination = {
      profileId,
      metrics: metricsOf(profileId, [own]),
      customTypes: [],
      today: null,
    };
    expect(values(column('reading (h)', 2), {}, destination)).toEqual(['Reading 120 min']);
    expect(values(column('Books', 45), { Books: own.id, unit: 'min' }, destination)).toEqual([
      'Reading 45 min',
    ]);
  });
});
