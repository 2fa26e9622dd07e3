import type { Draft } from '@/core/records';

type Basics = Pick<Draft<'profile'>, 'id' | 'name' | 'birthYear' | 'unitSystem' | 'createdAt'>;

export const newProfile = (basics: Basics): Draft<'profile'> => ({
  ...basics,
  pinHash: null,
  pinResetAt: null,
  hideStreaks: false,
});
