import { convert, INCHES_PER_FOOT, LB_PER_STONE } from './conversions';

export interface Amount {
  value: number;
  unit: string;
}

export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals || 0;

/** The amount in another unit where it can be converted, and otherwise as it is. */
export function inUnit(amount: Amount, unit: string): Amount {
  const value = convert(amount.value, amount.unit, unit);
  return value === null ? amount : { value, unit };
}

/** A way to write one amount as two figures. */
export interface Compound {
  major: string;
  minor: string;
  minorPerMajor: number;
  /** How many of the minor unit make one of the unit in which the amount is held. */
  minorPerUnit: number;
}

/** For an amount held in stones. */
export const STONES_AND_POUNDS: Compound = {
  major: 'st',
  minor: 'lb',
  minorPerMajor: LB_PER_STONE,
  minorPerUnit: LB_PER_STONE,
};

/** For an amount held in inches. */
export const FEET_AND_INCHES: Compound = {
  major: 'ft',
  minor: 'in',
  minorPerMajor: INCHES_PER_FOOT,
  minorPerUnit: 1,
};

/** Rounds before it splits, so that 139.97 lb is 10 st 0 lb and never 9 st 14 lb. */
export function splitAmount(value: number, compound: Compound, decimals = 1): [number, number] {
  const total = roundTo(value * compound.minorPerUnit, decimals);
  const major = Math.trunc(total / compound.minorPerMajor);
  return [major, roundTo(total - major * compound.minorPerMajor, decimals)];
}

export const joinAmount = (major: number, minor: number, compound: Compound): number =>
  (major * compound.minorPerMajor + minor) / compound.minorPerUnit;
