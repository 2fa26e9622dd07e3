import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/__tests__/render-app';

test('taps on Today are saved, can be undone, and reach the server', async () => {
  const { stored } = await renderApp();
  fireEvent.press(await screen.findByLabelText('4 of 5, Good'));
  const glass = await screen.findByLabelText('Add 250 ml');
  fireEvent.press(glass);
  fireEvent.press(glass);
  await screen.findByText('500 ml');

  fireEvent.press(screen.getByLabelText('Undo the last change to Water'));
  await screen.findByText('250 ml');
  expect(screen.getByLabelText('4 of 5, Good')).toBeChecked();
  const values = () => stored('entry').map(({ value }) => value);
  await waitFor(() => expect(values().sort((a, b) => a - b)).toEqual([4, 250]));
});
