import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatNumber, parseNumber } from '@/core/units';

test.each([
  ['72,4', 'en', 72.4],
  ['72.4', 'de', 72.4],
  ['10,000', 'en', 10_000],
  ['10.000', 'de', 10_000],
  ['10,000', 'de', 10],
  ['0,250', 'en', 0.25],
  ['1.234,5', 'en', 1234.5],
  ['1,234.5', 'de', 1234.5],
  ['1,234,567', 'de', 1_234_567],
  [' 12 500 ', 'en', 12_500],
  ['.5', 'en', 0.5],
  ['7.', 'en', 7],
  ['−3', 'en', -3],
  ['0', 'en', 0],
])('%s in %s is %d', (text, locale, value) => {
  expect(parseNumber(text, locale)).toBe(value);
});

test.each(['', ' ', '-', 'abc', '1e3', '0x10', '1.2.3', '7 5', '1,23,4', '12kg', 'Infinity'])(
  '"%s" is no number',
  (text) => {
    expect(parseNumber(text, 'en')).toBeNull();
  },
);

test('a number reads back as its locale wrote it', () => {
  const locales = fc.constantFrom('en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE');
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), locales, (hundredths, locale) => {
      expect(parseNumber(formatNumber(hundredths / 100, locale, 2), locale)).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});
