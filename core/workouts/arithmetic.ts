export const total = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

export const average = (values: readonly number[]): number => total(values) / values.length;

/** The middle value; of two, the higher, so that it is always one that occurred. */
export const middle = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? NaN;

/** Whether two sizes differ by no more than a share of the larger. */
export const isNear = (a: number, b: number, share: number): boolean =>
  Math.abs(a - b) <= share * Math.max(a, b);

export const known = <Value>(values: readonly (Value | null | undefined)[]): Value[] =>
  values.filter((value) => value !== null && value !== undefined);

export const highest = (values: readonly (number | null)[]): number | null =>
  known(values).reduce<number | null>((best, value) => Math.max(best ?? value, value), null);

export const lowest = (values: readonly (number | null)[]): number | null =>
  known(values).reduce<number | null>((best, value) => Math.min(best ?? value, value), null);
