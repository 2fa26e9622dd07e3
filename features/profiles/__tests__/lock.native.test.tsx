import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';

import { MINUTE_MS } from '@/core/dates';
import { hashPin, newProfile } from '@/core/profiles';
import { put } from '@/core/records';
import { renderApp } from '@/dev/testing/__tests__/render-app';
import { newId } from '@/services/ids';
import { showToast, toasts } from '@/services/toasts';

const lockedProfile = (name: string, pin: string) => ({
  ...newProfile({ id: newId(), name, birthYear: null, unitSystem: 'metric', createdAt: 2 }),
  pinHash: hashPin(pin, 'salt'),
});

const enterPin = async (pin: string) =>
  fireEvent.changeText(await screen.findByLabelText('PIN'), pin);
const todayOf = (name: string) => `Switch profile: ${name}`;

function switchable() {
  const listeners = new Set<(inForeground: boolean) => void>();
  return {
    presence: {
      onConnectivity: () => () => {},
      onForeground(listener: (inForeground: boolean) => void) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    setForeground: (value: boolean) => act(() => listeners.forEach((listener) => listener(value))),
  };
}

test("a reminder's link switches behind the PIN, which a suspended app asks for again", async () => {
  const [sam, kim] = [lockedProfile('Sam', '2468'), lockedProfile('Kim', '1357')];
  const { presence, setForeground } = switchable();
  let aheadMs = 0;
  await renderApp({
    path: `/?profile=${kim.id}`,
    records: () => [put('profile', sam), put('profile', kim)],
    services: { now: () => Date.now() + aheadMs, presence },
  });
  await screen.findByRole('heading', { name: 'Kim' });

  act(() => router.navigate({ pathname: '/', params: { profile: sam.id } }));
  await screen.findByRole('heading', { name: 'Sam' });
  await enterPin('1357');
  await screen.findByText('That is not the PIN. Try again.');
  await enterPin('2468');
  await screen.findByLabelText(todayOf('Sam'));

  setForeground(false);
  expect(screen.getByTestId('privacy-veil')).toBeVisible();
  aheadMs = MINUTE_MS;
  setForeground(true);
  expect(screen.queryByLabelText(todayOf('Sam'))).toBeNull();
  await enterPin('2468');
  await screen.findByLabelText(todayOf('Sam'));

  await act(async () =>
    showToast({ text: 'Event deleted', action: { label: 'Undo', onPress: () => {} } }),
  );
  act(() => router.navigate({ pathname: '/', params: { profile: kim.id } }));
  await screen.findByRole('heading', { name: 'Kim' });
  expect(toasts.getState().toast).toBeNull();
  await enterPin('1357');
  expect(await screen.findByLabelText(todayOf('Kim'))).toBeVisible();
});

test('the app switcher shows neither an open sheet nor a toast, and the sheet comes back as it was', async () => {
  const sam = lockedProfile('Sam', '2468');
  const { presence, setForeground } = switchable();
  await renderApp({
    path: `/events/new?date=2026-03-10&profile=${sam.id}`,
    records: () => [put('profile', sam)],
    services: { presence },
  });
  await enterPin('2468');
  fireEvent.press((await screen.findAllByLabelText(/10 Mar/))[0]);
  fireEvent.press(await screen.findByLabelText('Next month'));
  act(() => showToast({ text: 'Event deleted' }));

  setForeground(false);
  expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('privacy-veil')).toBeVisible();
  expect(toasts.getState().toast).toBeNull();

  setForeground(true);
  expect(screen.queryByTestId('privacy-veil')).toBeNull();
  expect(screen.getByText('April 2026')).toBeVisible();
});
