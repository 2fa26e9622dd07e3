import type { SignedIn } from '@/core/account';
import type { Api } from '@/services/api';

import { deviceName } from './device-name';

// Importing it throws without its native module, so that waits until a passkey is wanted.
const library = () => import('react-native-passkeys');

export async function addPasskey(api: Api): Promise<void> {
  const { data: options } = await api.post('/auth/passkey/register-options', {});
  const credential = await (await library()).create(options);
  await api.post('/auth/passkey/register', { credential, name: deviceName() });
}

export async function signInWithPasskey(api: Api): Promise<SignedIn> {
  const { data: options } = await api.post('/auth/passkey/sign-in-options', {});
  const credential = await (await library()).get(options);
  return (await api.post<SignedIn>('/auth/passkey/sign-in', { credential })).data;
}
