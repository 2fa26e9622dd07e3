import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { get } from 'react-native-passkeys';

import { renderApp } from '@/dev/testing/__tests__/render-app';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));
jest.mock('@/services/passkeys/support', () => ({ passkeysSupported: () => true }));

const CANCELLED = Platform.select({
  ios: Object.assign(new Error('The operation couldn’t be completed.'), {
    code: 'ERR_USER_CANCELLED',
  }),
  default: Object.assign(new Error('UserCancelled'), { code: 'Passkey Get' }),
});

test("closing the phone's passkey sheet is no error, and a real failure is one", async () => {
  const { server } = await renderApp({ signedIn: false });
  const tryPasskey = async (rejection: Error) => {
    server.script.push({ route: 'POST /auth/passkey/sign-in-options', status: 200 });
    jest.mocked(get).mockRejectedValueOnce(rejection);
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in with a passkey' }));
  };

  await tryPasskey(CANCELLED);
  expect(await screen.findByText(/^No passkey was used/)).toBeVisible();
  await tryPasskey(new Error('Interrupted'));
  expect(await screen.findByText('The passkey did not work. Try again.')).toBeVisible();
});
