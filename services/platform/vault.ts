import * as SecureStore from 'expo-secure-store';

import type { Vault } from '@/services/app-services';

const KEY = 'sprigday.sign-in';

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (secret) =>
    secret === null
      ? SecureStore.deleteItemAsync(KEY)
      : SecureStore.setItemAsync(KEY, secret, {
          keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
};
