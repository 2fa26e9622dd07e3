import type { Draft } from '@/core/records';

type Basics = Pick<Draft<'profile'>, 'id' | 'name' | 'birthYear' | 'unitSystem' | 'createdAt'>;

export const newProfile = (basics: Basics): Draft<'profile'> => ({
  ...basics,
  pinHash: null,
  pinResetAt: null,
  hideStreaks: false,
});

const OLDEST_AGE = 120;

/** The years in which someone alive in `year` can have been born. */
export const birthYearsIn = (year: number) => ({ earliest: year - OLDEST_AGE, latest: year });
