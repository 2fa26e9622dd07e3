import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, localDateOf } from '@/core/dates';
import { renderApp } from '@/dev/testing/__tests__/render-app';
import { loggedReading } from '@/dev/testing/measurements';

async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('a weight in kilograms is stepped in stones and pounds, and saved as shown', async () => {
  const yesterday = addDays(localDateOf(Date.now()), -1);
  const { stored } = await renderApp({
    path: '/body',
    records: (profileId) => [loggedReading(profileId, 'weight', yesterday, 87, 'kg')],
  });
  await screen.findByTestId('trend');
  await press('button', 'Add weight');
  await press('radio', 'st and lb');
  expect(screen.getByLabelText('Weight (st)')).toHaveDisplayValue('13');
  expect(screen.getByLabelText('Weight (lb)')).toHaveDisplayValue('9.8');

  fireEvent.changeText(screen.getByLabelText('Weight (lb)'), '13,8');
  await press('button', 'Increase Weight');
  expect(screen.getByLabelText('Weight (lb)')).toHaveDisplayValue('0');
  await press('button', 'Save');

  await waitFor(() =>
    expect(stored('measurement')).toMatchObject([
      { value: 87, unit: 'kg' },
      { value: 14, unit: 'st' },
    ]),
  );
});
