import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

import { renderApp } from '@/dev/testing/__tests__/render-app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

// The in-memory server has no providers, so their routes are answered here.
const mockPost = jest.fn(async (path) => ({
  data:
    path === '/connections/authorize'
      ? { url: 'https://provider.example/consent' }
      : { provider: 'strength_logger' },
}));
jest.mock('@/services/api', () => ({
  createApi(options) {
    const api = jest.requireActual('@/services/api').createApi(options);
    const get = (path, config) =>
      path === '/connections/providers'
        ? { data: { strength_logger: 'oauth' } }
        : api.get(path, config);
    return { ...api, get, post: mockPost };
  },
}));

test('consent opens in the system browser, and an answer that arrives twice is sent once', async () => {
  const answer = { state: 'app-1', code: 'a+b' };
  const url = `sprigday://connections?${new URLSearchParams(answer)}`;
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url });
  const { profile } = await renderApp({
    services: { deviceHealth: null },
    path({ user }) {
      user.account.premiumStatus = 'active';
      return '/connections';
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Hevy: Connect', disabled: false }));
  await waitFor(() => expect(mockPost).toHaveBeenCalledTimes(2));
  await act(async () => router.navigate({ pathname: '/connections', params: answer }));
  await waitFor(() => expect(screen.queryByText('Finishing the connection…')).toBeNull());

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://provider.example/consent',
    'sprigday://connections',
  );
  expect(mockPost.mock.calls).toMatchObject([
    ['/connections/authorize', { returnTo: 'app' }],
    ['/connections/complete', { ...answer, profileId: profile.id }],
  ]);
});
