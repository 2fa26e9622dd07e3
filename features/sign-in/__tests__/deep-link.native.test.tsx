import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

import { renderApp } from '@/dev/testing/__tests__/render-app';
import { createApi } from '@/services/api';

test('a deep link signs in, and the token goes to the secure store', async () => {
  const { user } = await renderApp({
    signedIn: false,
    async path({ server, user: { account } }) {
      await createApi({ serverUrl: server.url }).post('/auth/email-link', { email: account.email });
      return `sprigday://verify?token=${server.linkTokenFor(account.email)}`;
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  expect(JSON.parse(await getItemAsync('sprigday.sign-in')).account.id).toBe(user.account.id);
});
