const formats = new Map<string, Intl.NumberFormat>();

/** A number as the locale writes it, with at most so many decimals. */
export function formatNumber(value: number, locale: string, maximumFractionDigits = 1): string {
  const key = `${locale}/${maximumFractionDigits}`;
  const format = formats.get(key) ?? new Intl.NumberFormat(locale, { maximumFractionDigits });
  formats.set(key, format);
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** maximumFractionDigits;
  return format.format(roundsToZero ? 0 : value);
}

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

/**
 * Reads a number as people type it: 72,4 and 72.4 are the same anywhere. The locale decides only
 * what could be either, such as 10,000.
 */
export function parseNumber(text: string, locale: string): number | null {
  const tidy = text.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  const sign = /^[-−]/.test(tidy) ? -1 : 1;
  const digits = tidy.replace(/^[-−+] ?/, '');

  const [, whole, groupMark, fraction = '0'] = GROUPED.exec(digits) ?? [];
  const isDecimal =
    PLAIN.test(digits) && (!groupMark || formatNumber(1.5, locale).includes(groupMark));
  const value = isDecimal
    ? Number(digits.replace(',', '.'))
    : whole && Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  return typeof value === 'number' && Number.isFinite(value) ? sign * value || 0 : null;
}
