import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { choose, finish, importEdits, NEW_TARGETS, planImport, previewCsv } from '@/core/import';
import { metricsOf } from '@/core/metrics';
import { checkChange, isChange, stamped } from '@/core/sync';

import { SAMPLES } from './samples';

const profileId = randomUUID();
const destination = { profileId, metrics: metricsOf(profileId, []), customTypes: [], today: null };

const EXPORTED = [
  `date,metric,value,unit,emotions,source,kind,scaleMin,scaleMax,aggregation,metricKey,sortKey,id
2026-04-13,Mood,4,,calm | glad,manual,scale,1,5,avg,mood,0,0b6f6f0e-5d0c-4c1e-9a55-3f1f2a6d7c01
2026-04-13,Tea,2,cups,,manual,number,,,sum,tea,7,0b6f6f0e-5d0c-4c1e-9a55-3f1f2a6d7c02
`,
  `date,time,type,value,unit,source,typeKey,typeUnit,sortKey,id
2026-04-13,07:30,Wrist,16.5,cm,manual,wrist,cm,1,0b6f6f0e-5d0c-4c1e-9a55-3f1f2a6d7c03
`,
];

const PIECES = [
  ...'",;\t\n\r\0\ufeff\ud83d-:./%()[#0 9😀İ',
  '1e99',
  '99999999999999999999',
  '__proto__',
  'constructor',
  '1900-01-01T00:00:00Z',
  '02/04/26',
  'x'.repeat(300),
];

const mutation = fc.record({
  at: fc.nat(),
  cut: fc.oneof(fc.nat(2), fc.nat(40)),
  insert: fc.oneof(fc.constant(''), fc.constantFrom(...PIECES)),
  copies: fc.integer({ min: 1, max: 3 }),
});

const mutatedFile = fc
  .tuple(
    fc.constantFrom(...Object.values(SAMPLES), ...EXPORTED),
    fc.array(mutation, { maxLength: 6 }),
  )
  .map(([sample, mutations]) =>
    mutations.reduce((text, { at, cut, insert, copies }) => {
      const start = at % (text.length + 1);
      return text.slice(0, start) + insert.repeat(copies) + text.slice(start + cut);
    }, sample),
  );

/** Brings every column along and answers every question, each by the same arbitrary number. */
function answerAll(text: string, pick: number) {
  let result = previewCsv(text, {}, destination);
  const leftOut = result.columns.filter(({ target }) => !target).map(({ key }) => key);
  let choices = choose({}, leftOut, NEW_TARGETS[pick % NEW_TARGETS.length]);
  for (let round = 0; round < 8; round++) {
    result = previewCsv(text, choices, destination);
    if (result.questions.length === 0) break;
    for (const { keys, options } of result.questions) {
      choices = choose(choices, keys, options[pick % options.length]);
    }
  }
  return result;
}

test('a damaged file never throws, yields only valid records, and adds nothing twice', () => {
  const property = fc.property(mutatedFile, fc.nat(11), (text, pick) => {
    const { readings, questions, columns } = answerAll(text, pick);
    expect(questions).toEqual([]);

    const plan = finish(planImport(readings, profileId, []));
    const targets = columns.map(({ target }) => target);
    const request = { id: profileId, profileId, fileName: text, now: 1, replace: false, targets };
    const stamp = { updatedAt: 1, mutationId: profileId };
    const edits = finish(importEdits(readings, [], request));
    const checked = edits.map((edit) => checkChange(stamped(edit, stamp, undefined)));
    expect(checked.filter((item) => !isChange(item))).toEqual([]);

    const saved = edits.map(({ row }) => row).filter((row) => 'sortKey' in row);
    expect(saved).toHaveLength(plan.added);
    expect(finish(planImport(readings, profileId, saved)).added).toBe(0);
    expect(finish(importEdits(readings, saved, request))).toEqual([]);
  });
  fc.assert(property, { seed: 20_260_413, numRuns: 1000 });
});

test.each([
  '"',
  '"a"b,',
  ',',
  '\n',
  ' ',
  '1,',
  '(',
  '2026-04-13,',
  'Date,kg\n',
  'a,b\n2026-04-13,c\n',
])('half a megabyte of %j ends with no reading', (piece) => {
  expect(previewCsv(piece.repeat(500_000 / piece.length)).readings).toEqual([]);
});
