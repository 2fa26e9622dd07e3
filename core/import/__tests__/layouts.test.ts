import { afterEach, describe, expect, test, vi } from 'vitest';

import { MAX_VALUES, previewCsv } from '@/core/import';

import { asked, saved, skipped } from './helpers';
import { SAMPLES } from './samples';

afterEach(() => vi.unstubAllEnvs());

describe('layouts', () => {
  test('a reading gives its column and value as written', () => {
    expect(previewCsv('date,sleep_h\n2026-04-13,7.5').readings).toMatchObject([
      { date: '2026-04-13', column: 'sleep_h', value: 7.5, amount: { value: 450 } },
    ]);
  });

  test('a fat mass is not a percentage, and a day runs by the clock', () => {
    expect(saved(SAMPLES.fatAsMass)).toEqual([
      '2026-04-14 06:40 weight 180.2 lb',
      '2026-04-14 18:02 weight 181.5 lb',
      '2026-04-14 06:40 Fat mass 41.3 lb',
    ]);
    expect(saved('Date,Body fat (kg)\n2026-04-13,18')).toEqual(['2026-04-13 Fat mass 18 kg']);
  });

  test('spelled dates, "--", and muscle as both a mass and a share', () => {
    expect(saved(SAMPLES.spelledDates)).toEqual([
      '2026-04-14 21:05 weight 70.2 kg',
      '2026-04-13 00:10 weight 70.6 kg',
      '2026-04-13 00:10 body_fat 18.5 %',
      '2026-04-13 00:10 Muscle mass 52 kg',
      '2026-04-13 00:10 Muscle mass % 73.7 %',
    ]);
  });

  test('a date in a row of its own heads the times below it', () => {
    expect(saved(SAMPLES.dateAsHeading).slice(0, 3)).toEqual([
      '2026-04-14 06:55 weight 80.3 kg',
      '2026-04-14 19:10 weight 80.9 kg',
      '2026-04-13 07:01 weight 80.5 kg',
    ]);
  });

  test('such a date may have a remark beside it', () => {
    const remarked = SAMPLES.dateAsHeading.replaceAll('2026",', '2026",,at home');
    expect(saved(remarked)).toEqual(saved(SAMPLES.dateAsHeading));
  });

  test('times below a broken date are not given the date above it', () => {
    const broken = SAMPLES.dateAsHeading.replace('Apr 13', 'Apr 31');
    expect(saved(broken).join()).not.toContain('80.5');
    expect(Object.values(skipped(broken)).flat().sort()).toEqual([5, 6]);
  });

  test('a note above the table gives the unit, and a trend is not a reading', () => {
    expect(saved(SAMPLES.commentedHeader)).toEqual(['2026-04-13 12:00 weight 150.5 lb']);
  });

  test('several tables, with sleep on the day of waking and 0 as not measured', () => {
    expect(saved(SAMPLES.severalTables, { unit: 'lb' })).toEqual([
      '2026-04-13 weight 170.4 lb',
      '2026-04-13 Steps 11250 steps',
      '2026-04-14 Sleep 425 min',
    ]);
    expect(skipped(SAMPLES.severalTables)).toEqual({ notMeasured: [8], noDate: [14, 15] });
  });

  test("a family's scale asks whose rows, and its water and pulse are not the day's", () => {
    expect(previewCsv(SAMPLES.family)).toMatchObject({
      readings: [],
      questions: [{ kind: 'person', options: ['Zoë', 'Sam'] }],
    });
    expect(saved(SAMPLES.family, { person: 'Zoë' })).toEqual([
      '2026-04-13 07:00 weight 61 kg',
      '2026-04-14 07:00 weight 60.8 kg',
      '2026-04-14 07:00 body_fat 26.1 %',
    ]);
  });

  test('an id is a person only when it repeats or shares a day', () => {
    expect(asked('Id,Date,kg\n1,2026-04-13,70\n2,2026-04-14,71')).toEqual([]);
    expect(asked('Id,Date,kg\n1,2026-04-13,70\n1,2026-04-14,71\n2,2026-04-14,90')).toEqual([
      'person',
    ]);
    expect(asked('Id,Date,kg\na,2026-04-13,70\nb,2026-04-13,90')).toEqual(['person']);
  });

  test('a hand-kept sheet with a title, gaps, remarks, decimal commas and units in its cells', () => {
    expect(saved(SAMPLES.handKept)).toEqual([
      '2026-04-01 weight 72.4 kg',
      '2026-04-08 weight 71.9 kg',
      '2026-04-01 abdomen 88 cm',
    ]);
    expect(skipped(SAMPLES.handKept)).toEqual({ noDate: [6, 8] });
  });

  test('one value to a row', () => {
    expect(saved(SAMPLES.oneValuePerRow)).toEqual([
      '2026-04-13 21:30 Mood 4',
      '2026-04-13 Sleep 435 min',
    ]);
    expect(saved('date,type,value,unit\n2026-04-13,Weight,154,lb\n2026-04-13,Waist,80,cm')).toEqual(
      ['2026-04-13 weight 154 lb', '2026-04-13 waist 80 cm'],
    );
  });

  test.each([
    'Date\tWeight (kg)\r2026-04-13\t72.4\r',
    'sep=;\r\nDate;Weight (kg);\r\n2026-04-13;72,4;\r\n;;\r\n',
    'Date, Note, Weight in kg\n2026-04-12, ok, \n2026-04-13, "a, b", 72.4',
    'Name,Alex\nExported,2026-05-01\n\nDate,Weight (kg)\n2026-04-13,72.4',
    'Name,Born,Height\nAlex,1990-05-01,180\n\nDate,Weight (kg)\n2026-04-13,72.4',
    'When,Body\nDate,Weight\n,kg\n2026-04-13,72.4',
    ',Weight (kg)\n"Mon, 13 Apr 2026",7.24e1',
    'WEIGHT（KG） ,DATE\n７２.４,2026/4/13',
    'Date,WeightKg,WeightPounds\n20260413,72.40000153,159.6',
    'Date,Weight (kg)\n2026-04-12,\nDate,Weight (kg)\n2026-04-13,72.4',
  ])('reads %j like the clean file', (text) => {
    expect(saved(text)).toEqual(['2026-04-13 weight 72.4 kg']);
  });

  test('tables side by side each keep their own dates', () => {
    expect(saved('Date,kg,Date,kg\n2025-04-13,80,2026-04-13,75\n,,2026-04-14,74')).toEqual([
      '2025-04-13 weight 80 kg',
      '2026-04-13 weight 75 kg',
      '2026-04-14 weight 74 kg',
    ]);
  });

  test('rows are whole across the pieces in which a long file is split', () => {
    const rows = Array.from({ length: 4000 }, (_, index) => {
      const date = new Date(Date.UTC(2010, 0, 1 + index)).toISOString().slice(0, 10);
      return `${date},"one, ""two""\nthree",${1000 + index}`;
    });
    const { readings } = previewCsv(['Date,Note,Steps', ...rows].join('\r\n'));
    expect(readings.map(({ value }) => value)).toEqual(rows.map((_, index) => 1000 + index));
  });
});

describe('dates', () => {
  const weights = (...dates: string[]) =>
    `Date,kg\n${dates.map((date) => `${date},70`).join('\n')}`;
  const datesIn = (text: string, answers?) => saved(text, answers).map((line) => line.slice(0, 10));

  test('02/04/2026 is asked about, and never guessed', () => {
    expect(previewCsv(weights('02/04/2026'))).toMatchObject({
      readings: [],
      questions: [{ kind: 'dateOrder', meanings: ['2026-04-02', '2026-02-04'] }],
    });
    expect(datesIn(weights('02/04/2026'), { dateOrder: 'mdy' })).toEqual(['2026-02-04']);
  });

  test('one date that can be read only one way settles the rest', () => {
    expect(datesIn(weights('02/04/2026', '13/04/2026'))).toEqual(['2026-04-02', '2026-04-13']);
    expect(datesIn(weights('2-4-26', '2-13-26'))).toEqual(['2026-02-04', '2026-02-13']);
  });

  test('dates that contradict each other are asked about, and the losers are listed', () => {
    const text = weights('13/04/2026', '04/14/2026', '02/04/2026');
    expect(asked(text)).toEqual(['dateOrder']);
    expect(skipped(text, { dateOrder: 'dmy' })).toEqual({ badDate: [3] });
  });

  test('an offset keeps the date as written, and UTC is read in the local zone', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(saved(weights('2026-06-10T08:00:00+12:00', '2026-06-12T03:30:00.000Z'))).toEqual([
      '2026-06-10 08:00 weight 70 kg',
      '2026-06-11 20:30 weight 70 kg',
    ]);
  });

  test('a night that has only its start belongs to the day of waking', () => {
    expect(saved('Start time,Sleep (h)\n2026-04-13 23:10,7\n2026-04-15 00:30,6')).toEqual([
      '2026-04-14 Sleep 420 min',
      '2026-04-15 Sleep 360 min',
    ]);
  });

  test('impossible and future dates are skipped', () => {
    const destination = { profileId: 'p', metrics: [], customTypes: [], today: '2026-04-13' };
    expect(skipped(weights('2026-04-13', '2026-02-30', '2026-04-14'), {}, destination)).toEqual({
      badDate: [3],
      futureDate: [4],
    });
  });
});

test.each([
  ['empty', ' \n,,\n', undefined],
  ['notText', Buffer.from('Date,Weight\n', 'utf16le').toString(), undefined],
  ['noRows', 'Date,Weight\n', undefined],
  ['noHeader', '2026-04-13,70\n', 1],
  ['noDates', 'Date,Weight\n13 April,70', undefined],
  ['numericDates', 'Date,Weight\n46125,70', 2],
  ['datesAcross', ',2026-04-01,2026-04-02,2026-04-03\nWeight,70,71,72', 1],
  ['noNumbers', 'full_date,date,mood\n2026-04-13,13 April,good', undefined],
  ['extraCells', 'Date,Weight\n2026-04-13,72,4', 2],
  ['brokenQuotes', 'Date,Note,kg\n2026-04-13,"oops,70\n2026-04-14,,71\n', 2],
  ['workoutLog', 'Date,Exercise,Weight,Reps\n2026-04-13,Squat,80,5', undefined],
  ['tooManyColumns', `Date${',x'.repeat(300)}`, 1],
  ['tooManyValues', 'x\n'.repeat(MAX_VALUES + 1), undefined],
])('a file that cannot be read names the cause: %s', (problem, text, row) => {
  const result = previewCsv(text);
  expect([result.problem, result.row, result.readings]).toEqual([problem, row, []]);
});
