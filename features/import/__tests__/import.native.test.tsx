import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/__tests__/render-app';

const mockDelete = jest.fn();

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'cache/1.csv', name: 'scale.csv', size: 40 }] }),
}));
jest.mock('expo-file-system', () => ({
  File: function File() {
    const bytes = async () => Buffer.from('Date;Weight\n13.04.2024;11 st 4,5 lb');
    return { exists: true, bytes, delete: mockDelete };
  },
}));

test('a picked file is previewed and imported, and its cached copy is deleted', async () => {
  const { stored } = await renderApp({ path: '/import' });
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a CSV file' }));
  expect(await screen.findByText(/11 st 4,5 lb is read as 11 st 4.5 lb/)).toBeOnTheScreen();
  expect(mockDelete).toHaveBeenCalled();

  fireEvent.press(await screen.findByRole('button', { name: 'Import 1 reading' }));
  await waitFor(() =>
    expect(stored('measurement')).toMatchObject([
      { type: 'weight', unit: 'st', date: '2024-04-13' },
    ]),
  );
});
