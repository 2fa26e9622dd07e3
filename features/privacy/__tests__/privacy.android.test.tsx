import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '@/dev/testing/__tests__/render-app';

/** What the main activity makes of Health Connect's intents. */
const url = 'sprigday://privacy';
const HEALTH_POINT = 'From Apple Health or Health Connect';

test("Health Connect's link starts the app on Privacy, without an account", async () => {
  await renderApp({ signedIn: false, path: url });
  expect(await screen.findByText(HEALTH_POINT)).toBeVisible();

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByLabelText('Email address')).toBeVisible();
});

test('it opens over a running app, which Back returns to as it was', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener').mockClear();
  await renderApp({ path: '/habits/new' });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Walk');

  await act(async () => listen.mock.calls.forEach(([, listener]) => listener({ url })));
  expect(await screen.findByText(HEALTH_POINT)).toBeVisible();

  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Walk');
});
