import type { Vault } from '@/services/app-services';

const KEY = 'sprigday.sign-in';

/** A browser has no secure store. The content policy keeps other scripts away from this one. */
export const vault: Vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (secret) =>
    secret === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, secret),
  onChangeElsewhere(listener) {
    addEventListener('storage', ({ key }) => (key === KEY || key === null) && listener());
  },
};
