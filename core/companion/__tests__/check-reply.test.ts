import fc from 'fast-check';
import { expect, test } from 'vitest';

import { checkReply } from '../check-reply';

const FACTS = [
  'Thu 2026-06-11: Sleep 7 h 30 min; Mood 4/5; Steps 8214 steps; Water 1500 ml; Weight 72.4 kg',
  'Wed 2026-06-10: Sleep 6 h 48 min; HRV (RMSSD) 61 ms; "Reading" 12 pages; Caffeine 0 mg',
  'Rep 1: 1 km, 4:38/km, average 171 bpm, 4 s/km slow. Energy: mean 3.8/5 (12%). 10.02 km',
].join('\n');

const strays = (reply: string, sent = [{ text: FACTS }]) =>
  checkReply(reply, sent, ['pages']).unverified.map(({ text }) => text);

test('a run that was never logged is marked, where it stands in the reply', () => {
  const reply = 'You slept 7 h 30 min before your 8.4 km run.';
  expect(checkReply(reply, [{ text: 'Sleep 7 h 30 min' }]).unverified).toEqual([
    { at: reply.indexOf('8.4'), text: '8.4 km' },
  ]);
});

test.each([
  ...['7 h 30 min', '7h30m', '7.5 hours', '7,5 h', '7 hours and 30 minutes', '450 minutes', '7:30'],
  ...['about 7 hours', '6.8 h', '6.8–7.5 hours', 'a 10 km run', 'a 10-kilometre run', '6.2 miles'],
  ...['1,000 m', '4:38/km', '4:38 min/km', '4:38 per kilometre', 'a 4:38 rep', '4 seconds slow'],
  ...['4 s/km', '8,214 steps', '8.2k steps', '1.5 litres', '1.500 ml', '72.4 kg', '160 lb', '0 mg'],
  ...['171 BPM', '61\u00a0ms', '3.8/5', '3.8 out of 5', '12%', '12 percent', '12 pages'],
])('%j is a figure that was sent', (figure) => {
  expect(strays(`It was ${figure}, as logged.`)).toEqual([]);
});

test.each([
  ...['7 h 31 min', '9 hours', '7.4 h', '5–7 hours', '7-9 hours', '7.5 km', '61 bpm', '171 ms'],
  ...['4:39/km', '4:38/mi', '4:12', '5 s/km', '10,000 steps', '2 l', '72.5 kg', '3.9/5', '4/10'],
  ...['15%', '13 pages', '250 kcal'],
])('%j is not', (figure) => {
  expect(strays(`It was ${figure}, as logged.`)).toEqual([figure]);
});

test('dates, counts and words that begin like a unit are no figures', () => {
  const reply = 'On 2026-06-11 (11/06/2026, 11 March) you did 3 sessions: 4 hard reps in zone 2.';
  expect(strays(reply, [])).toEqual([]);
});

test('Markdown cannot part a number from its unit', () => {
  expect(checkReply('## Run\n- **8.4** km', [])).toEqual({
    text: 'Run\n• 8.4 km',
    unverified: [{ at: 6, text: '8.4 km' }],
  });
});

test('repeating an invented figure does not make it true', () => {
  const earlier = checkReply('You ran 8.4 km at 4:38/km.', [{ text: FACTS }]);
  expect(strays('Again: 8.4 km at 4:38/km.', [earlier])).toEqual(['8.4 km']);
});

test('for any reply and own unit, the marks lie in order on the text that is kept', () => {
  const piece = fc.oneof(
    fc.constantFrom(...'1 20 . , : / - – km h min s % ** to \0 \ud800'.split(' '), ' ', '\n'),
    fc.string({ maxLength: 3 }),
  );
  const replies = fc.array(piece, { maxLength: 40 }).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(replies, fc.constantFrom('(', '\\', '$/[*]', 'µg'), (reply, unit) => {
      const { text, unverified } = checkReply(reply, [], [unit]);
      expect(text).not.toMatch(/[\0\ud800-\udfff]/u);
      let end = 0;
      for (const mark of unverified) {
        expect(mark.at).toBeGreaterThanOrEqual(end);
        end = mark.at + mark.text.length;
        expect(text.slice(mark.at, end)).toBe(mark.text);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});
